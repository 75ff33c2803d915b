import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TEXT_SCALE } from '@/lib/text-scale';

/** The least that holds the viewer's full title, and its design picker under a page worth reading. */
const ROOMY = { width: 375, height: 700 };
/** How much of the viewer's height is text, which grows with the system's text size. */
const TEXT_HEIGHT = 160;

/** Where the screen is too small, at the user's text size, for the viewer's usual controls. */
export const useViewerRoom = () => {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const scale = fontScale * TEXT_SCALE;
  return {
    narrow: width / scale < ROOMY.width,
    short: height - top - bottom - TEXT_HEIGHT * (scale - 1) < ROOMY.height,
  };
};
