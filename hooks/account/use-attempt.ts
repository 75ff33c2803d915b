import { useMutation } from '@tanstack/react-query';

import { signInMessages } from '@/lib/account/sign-in-failure';
import { Feel } from '@/lib/haptics';

/** Runs one of a sign-in form's actions at a time, and has the messages for the last that failed. */
export const useAttempt = <Name extends string>(actions: Record<Name, () => Promise<unknown>>) => {
  const { mutate, reset, isPending, variables, error } = useMutation({
    mutationFn: (name: Name) => actions[name](),
    onError: Feel.refused,
  });

  const clearMessages = () => {
    if (error) reset();
  };

  return {
    start: (name: Name) => {
      if (!isPending) mutate(name);
    },
    running: isPending ? variables : null,
    messages: signInMessages(error),
    clearMessages,
    /** Wraps a field's setter, so that a message goes once the person starts to put it right. */
    correcting: (setText: (text: string) => void) => (text: string) => {
      setText(text);
      clearMessages();
    },
  };
};
