import { FIRST_PAUSE_MS } from '@/constants/limits';
import type { Draft } from '@/types/drafts';

/** Tries that use up no attempt can go on for ever, so their pauses stop growing here. */
const MOST_DOUBLINGS = 4;

/** A draft that has been changed starts afresh. */
const keyOf = ({ article, revision }: Draft) => `${article.id}/${revision}`;

/** The backoff between tries at each draft. */
export const createPauses = (onPauseEnd: () => void) => {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const doublings = new Map<string, number>();

  return {
    holds: (draft: Draft) => timers.has(keyOf(draft)),
    begin: (draft: Draft) => {
      const key = keyOf(draft);
      const times = doublings.get(key) ?? 0;
      const end = () => {
        timers.delete(key);
        onPauseEnd();
      };
      timers.set(key, setTimeout(end, FIRST_PAUSE_MS * 2 ** times));
      doublings.set(key, Math.min(times + 1, MOST_DOUBLINGS));
    },
    forget: (draft: Draft) => doublings.delete(keyOf(draft)),
    endAll: () => {
      timers.forEach((timer) => clearTimeout(timer));
      timers.clear();
      doublings.clear();
    },
  };
};
