import { useMutation, useQuery } from '@tanstack/react-query';

import type { Reminder, ReminderSchedule } from '@/types/reminders';

export const useReminders = (schedule: ReminderSchedule) => {
  const scheduled = useQuery({
    queryKey: ['reminders'],
    queryFn: schedule.list,
    networkMode: 'always',
  });
  const change = useMutation({
    mutationFn: async ({ reminder, on }: { reminder: Reminder; on: boolean }) =>
      on ? schedule.add(reminder) : schedule.remove(reminder),
    onSettled: () => scheduled.refetch(),
  });

  return {
    isOn: (reminder: Reminder) =>
      change.isPending && change.variables.reminder === reminder
        ? change.variables.on
        : (scheduled.data?.includes(reminder) ?? false),
    turn: (reminder: Reminder, on: boolean) => change.mutate({ reminder, on }),
    denied: change.data === false,
    error: change.error,
  };
};
