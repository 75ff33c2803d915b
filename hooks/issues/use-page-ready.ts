import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Calls `onReady` once a page has its typefaces and all its photos. Returns what each photo calls
 * when it has loaded.
 */
export const usePageReady = (photoKeys: string[], hasFaces: boolean, onReady?: () => void) => {
  const loaded = useRef(new Set<string>());
  const report = () => {
    if (hasFaces && photoKeys.every((key) => loaded.current.has(key))) onReady?.();
  };
  const reportNow = useEffectEvent(report);
  useEffect(() => reportNow(), [photoKeys, hasFaces]);

  return (key: string) => {
    if (loaded.current.has(key)) return;
    loaded.current.add(key);
    report();
  };
};
