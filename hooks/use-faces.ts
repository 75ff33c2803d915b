import { useEffect, useState } from 'react';

import type { FaceName } from '@/constants/fonts';
import { facesAreLoaded, loadFaces } from '@/lib/fonts';

export type FacesState = 'loading' | 'loaded' | 'failed';

/** Loads typefaces when they are first needed. Only a browser, which downloads them, can fail to. */
export const useFaces = (faces: readonly FaceName[]): FacesState => {
  const [tried, setTried] = useState<readonly FaceName[]>();
  const loaded = facesAreLoaded(faces);
  useEffect(() => {
    const settle = () => setTried(faces);
    if (!loaded) loadFaces(faces).then(settle, settle);
  }, [faces, loaded]);

  if (loaded) return 'loaded';
  return tried === faces ? 'failed' : 'loading';
};
