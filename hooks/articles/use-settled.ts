import { startTransition, useEffect, useState } from 'react';

/** The value as it was when it last stayed the same for a while. Null until it first has. */
export const useSettled = <T>(value: T, delayMs: number) => {
  const [settled, setSettled] = useState<T | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(value)), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
};
