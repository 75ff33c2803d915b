import { useEffect, useEffectEvent, useRef } from 'react';

import type { FacesState } from '@/hooks/use-faces';

export type PagePart = 'photo' | 'typeface';

export type PageListeners = {
  /** Every typeface and photo has loaded. */
  onReady?: () => void;
  onMissing?: (part: PagePart) => void;
};

/** Tells the listeners how a page's loading ends. Returns what each photo calls when it has loaded. */
export const usePageReady = (photoKeys: string[], faces: FacesState, listeners: PageListeners) => {
  const loaded = useRef(new Set<string>());
  const report = () => {
    if (faces === 'failed') listeners.onMissing?.('typeface');
    if (faces === 'loaded' && photoKeys.every((key) => loaded.current.has(key))) {
      listeners.onReady?.();
    }
  };
  const reportNow = useEffectEvent(report);
  useEffect(() => reportNow(), [photoKeys, faces]);

  return (key: string) => {
    if (loaded.current.has(key)) return;
    loaded.current.add(key);
    report();
  };
};
