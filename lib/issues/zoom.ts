// The arithmetic of zooming and turning pages. Positions are measured from the stage's centre.
// These run on the UI thread during a gesture.

export type Extent = { width: number; height: number };

export const MAX_ZOOM = 4;

/** How far ahead a flick is followed, in seconds. */
const FLICK_TIME = 0.2;
/** The share of a page's width that a drag must cover to turn it. */
const TURN_AT = 0.25;

export const within = (value: number, least: number, most: number) => {
  'worklet';
  return Math.min(Math.max(value, least), most);
};

/** How far the zoomed page may move off centre before its edge comes away from the stage's. */
export const slack = (pageLength: number, stageLength: number, zoom: number) => {
  'worklet';
  return Math.max(0, (pageLength * zoom - stageLength) / 2);
};

/** The offset that keeps the point under `focus` still while the zoom is multiplied by `growth`. */
export const offsetAbout = (focus: number, offset: number, growth: number) => {
  'worklet';
  return focus - (focus - offset) * growth;
};

/** The page that a swipe ends on. `travel` and `velocity` are in page widths, leftwards negative. */
export const pageAfterSwipe = (index: number, count: number, travel: number, velocity: number) => {
  'worklet';
  const reach = travel + velocity * FLICK_TIME;
  return Math.abs(reach) < TURN_AT ? index : within(index - Math.sign(reach), 0, count - 1);
};
