import { startTransition, useEffect, useState } from 'react';

/** Long enough for a frame to be painted, and a touch answered, between two turns. */
const PAUSE_MS = 32;

/** Counts up to `count` while `running`, so that a row of pages is drawn one by one. */
export const useTurns = (count: number, running = true) => {
  const [turns, setTurns] = useState(0);
  useEffect(() => {
    if (!running || turns >= count) return;
    const timer = setTimeout(() => startTransition(() => setTurns(turns + 1)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [running, turns, count]);
  return turns;
};
