import { useWindowDimensions } from 'react-native';

const TALL_WINDOW = 760;
const SHORT_WINDOW = 620;
const REDUCED = 0.6;

/** A drawing shrinks on a short screen, or goes (0), to keep what follows it in view. */
export const useDrawingWidth = (fullWidth: number) => {
  const { height } = useWindowDimensions();
  if (height < SHORT_WINDOW) return 0;
  return height < TALL_WINDOW ? fullWidth * REDUCED : fullWidth;
};
