import { useWindowDimensions } from 'react-native';

import { TEXT_SCALE } from '@/lib/text-scale';

const LARGE_FROM = 1.3;

/** Whether the user's text is so large that things which share a row should stack. */
export const useLargeText = () => useWindowDimensions().fontScale * TEXT_SCALE >= LARGE_FROM;
