import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { SCREEN_FACES } from '@/constants/type-scale';
import { forgetWhenAccessEnds } from '@/hooks/family/forget-family';
import { restoreQueries, storeQueries } from '@/hooks/stored-queries';
import { sessionStore } from '@/lib/account/session';
import { connectionStore, watchConnection } from '@/lib/connection';
import { loadFaces } from '@/lib/fonts';
import { watchForeground } from '@/lib/foreground';

/** Loads what the first screen needs, all of it from the device, and says when that is done. */
export const useAppStart = () => {
  const [started, setStarted] = useState(false);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) =>
      connectionStore.subscribe(({ online }) => setOnline(online)),
    );
    // The app still works if one of these fails: in a system font, or after a fetch.
    void Promise.allSettled([
      loadFaces(SCREEN_FACES),
      sessionStore.persist.rehydrate(),
      restoreQueries(),
    ]).then(() => setStarted(true));
    return watchConnection();
  }, []);

  useEffect(() => {
    if (!started) return;
    const watchers = [
      storeQueries(),
      forgetWhenAccessEnds(),
      watchForeground((inForeground) => focusManager.setFocused(inForeground)),
    ];
    return () => watchers.forEach((stop) => stop());
  }, [started]);

  return started;
};
