import type { Box, Figure, Mark, Tilt } from '@/press/page';

export type Paint = Omit<Figure, 'kind' | 'path'>;
export type Point = readonly [x: number, y: number];

/** A tenth of a unit is finer than any screen, and hides how engines differ in `Math.sin`. */
const tenth = (value: number) => Math.round(value * 10) / 10;

/** A template for SVG path data that rounds its numbers. */
export const d = (parts: TemplateStringsArray, ...values: number[]) =>
  parts.reduce((path, part, index) => path + tenth(values[index - 1]!) + part);

export const figure = (path: string, paint: Paint): Figure => ({ kind: 'figure', path, ...paint });

export const box = (x: number, y: number, width: number, height: number): Box => ({
  x,
  y,
  width,
  height,
});

/** Larger on every side, or smaller for a negative amount. */
export const grown = ({ x, y, width, height }: Box, across: number, down = across) =>
  box(x - across, y - down, width + 2 * across, height + 2 * down);

export const centreOf = ({ x, y, width, height }: Box): Point => [x + width / 2, y + height / 2];

export const cornersOf = ({ x, y, width, height }: Box): Point[] => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

export const rectPath = ({ x, y, width, height }: Box, r = 0) =>
  r === 0
    ? d`M${x} ${y}h${width}v${height}h${-width}z`
    : d`M${x + r} ${y}h${width - 2 * r}a${r} ${r} 0 0 1 ${r} ${r}v${height - 2 * r}` +
      d`a${r} ${r} 0 0 1 ${-r} ${r}h${2 * r - width}a${r} ${r} 0 0 1 ${-r} ${-r}` +
      d`v${2 * r - height}a${r} ${r} 0 0 1 ${r} ${-r}z`;

export const ovalPath = (x: number, y: number, rx: number, ry = rx) =>
  d`M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;

export const polygonPath = (points: Point[]) =>
  `M${points.map(([x, y]) => d`${x} ${y}`).join('L')}z`;

/** The point at a distance from another, a share of the way round clockwise from the top. */
export const around = ([x, y]: Point, radius: number, turn: number): Point => [
  x + radius * Math.sin(turn * 2 * Math.PI),
  y - radius * Math.cos(turn * 2 * Math.PI),
];

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

export const starPath = (centre: Point, points: number, outer: number, inner: number) =>
  polygonPath(times(2 * points, (i) => around(centre, i % 2 ? inner : outer, i / (2 * points))));

export const strokePath = ([x1, y1]: Point, [x2, y2]: Point) => d`M${x1} ${y1}L${x2} ${y2}`;

/** Five round petals, each at a distance from the centre. */
export const petalsPath = (centre: Point, distance: number, radius: number) =>
  times(5, (i) => ovalPath(...around(centre, distance, i / 5), radius)).join('');

export const rect = (outline: Box, paint: Paint, radius = 0) =>
  figure(rectPath(outline, radius), { ...paint, outline });

/** A line along a box that has no height, or no width. */
export const rule = (along: Box, weight: number, fill: string) =>
  rect(along.height === 0 ? grown(along, 0, weight / 2) : grown(along, weight / 2, 0), { fill });

/** Puts a drawing, made about its own origin, at a point of the page. */
export const placed = (drawing: Figure[], [x, y]: Point, scale = 1, degrees = 0) => {
  const placing = d`translate(${x} ${y}) rotate(${degrees})` + ` scale(${scale.toFixed(3)})`;
  return drawing.map((part) => ({ ...part, placing }));
};

export const tiltAbout = (outline: Box, degrees: number): Tilt => {
  const [x, y] = centreOf(outline);
  return { degrees, x, y };
};

/** The turn that moves a box's far corners by about `shift`, so that large cards lean less. */
export const leanOf = (outline: Box, shift: number) =>
  tiltAbout(outline, tenth((shift * 115) / Math.max(outline.width, outline.height, 260)));

export const tilted = (marks: Mark[], tilt: Tilt) => marks.map((mark) => ({ ...mark, tilt }));
