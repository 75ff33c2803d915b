import { useEffect, useState } from 'react';

/** Long enough for a frame to be painted, and a touch answered, between two turns. */
const PAUSE_MS = 40;

const queue = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

/** Each call starts the pause afresh, so it is counted from when the last page was drawn. */
const callNextSoon = () => {
  clearTimeout(timer);
  timer = setTimeout(() => [...queue][0]?.(), PAUSE_MS);
};

/** Gives `value` back when its turn has come, so that many pages are drawn one by one. */
export const useTurn = <T>(value: T | undefined) => {
  const [served, setServed] = useState<T>();
  const waiting = value !== undefined && value !== served;

  useEffect(() => {
    if (!waiting) return;
    const serve = () => setServed(value);
    queue.add(serve);
    if (queue.size === 1) callNextSoon();
    return () => {
      queue.delete(serve);
      if (queue.size > 0) callNextSoon();
    };
  }, [waiting, value]);

  return served;
};
