import { acrossTabs } from '@/lib/articles/tabs';

/** Returns a function that runs work one piece at a time, in the order that it was given. */
export const takeTurns = (name: string) => {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(work: () => Promise<T>) => {
    const result = last.then(() => acrossTabs(name, work));
    last = result.catch(() => {});
    return result;
  };
};
