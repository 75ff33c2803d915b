import { useCallback, useSyncExternalStore } from 'react';

import type { FaceName } from '@/constants/fonts';
import { facesAreLoaded, loadFaces } from '@/lib/fonts';

/** Loads typefaces when they are first needed, and says whether all of them are ready. */
export const useFaces = (faces: readonly FaceName[]) => {
  const subscribe = useCallback(
    (notify: () => void) => {
      if (!facesAreLoaded(faces)) loadFaces(faces).then(notify, notify);
      return () => {};
    },
    [faces],
  );
  return useSyncExternalStore(subscribe, () => facesAreLoaded(faces));
};
