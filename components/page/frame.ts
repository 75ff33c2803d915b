import type { Box, Tilt } from '@/press/page';

/** The style that puts a view on a box of the page. */
export const frameOf = ({ x, y, width, height }: Box, scale: number, tilt?: Tilt) => ({
  position: 'absolute' as const,
  left: x * scale,
  top: y * scale,
  width: width * scale,
  height: height * scale,
  ...(tilt && {
    transformOrigin: [(tilt.x - x) * scale, (tilt.y - y) * scale, 0] as [number, number, number],
    transform: [{ rotate: `${tilt.degrees}deg` }],
  }),
});
