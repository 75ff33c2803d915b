// Stands in for the phone's notification scheduler.
const scheduled = new Map();

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { WEEKLY: 'weekly' };

export const setNotificationChannelAsync = jest.fn(async () => null);
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const getAllScheduledNotificationsAsync = async () => [...scheduled.values()];
export const scheduleNotificationAsync = async (request) =>
  void scheduled.set(request.identifier, request);
export const cancelScheduledNotificationAsync = async (identifier) =>
  void scheduled.delete(identifier);
