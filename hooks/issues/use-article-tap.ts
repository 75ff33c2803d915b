import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { singleTaps } from '@/lib/issues/single-taps';

/** Opens a pressed article, unless the press turns out to be part of a gesture. */
export const useArticleTap = () => {
  const [taps] = useState(() => singleTaps((id) => router.navigate(`/articles/${id}`)));
  useEffect(() => taps.withdraw, [taps]);
  return taps;
};
