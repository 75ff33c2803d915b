import * as Haptics from 'expo-haptics';

// Nothing waits on a buzz, and a device without one is no error.
const buzz = (play: () => Promise<void>) => () => void play().catch(() => {});

export const Feel = {
  chose: buzz(() => Haptics.selectionAsync()),
  finished: buzz(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  refused: buzz(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
