import { Face } from '@/constants/fonts';
import { PaperText } from '@/constants/strings/paper';
import {
  box,
  cornersOf,
  d,
  figure,
  grown,
  leanOf,
  placed,
  rect,
  rule,
  tilted,
  times,
} from '@/press/art/figures';
import { captionLabels } from '@/press/copy/labels';
import { FLUSH, type Cell, type Design } from '@/press/design';
import { footLine, ornaments, runningHead } from '@/press/designs/furniture';
import { PAGE_HEIGHT, type Box, type Picture } from '@/press/page';

const INK = '#2B221C';
const SEPIA = '#6A5430';
const GOLD = '#B79A5B';

const LEFT = 84;
const WIDTH = 950;
const BORDER = 13;
const CORNER = 40;

const NAME = { face: Face.serifItalic, color: INK, leading: 1.12 };
const CAPTION = { face: Face.sansBold, color: SEPIA, leading: 1.45, caps: true };

const SPINE = [
  rect(box(0, 0, 42, PAGE_HEIGHT), { fill: '#35514A' }),
  // Finely dashed threads are the cloth's weave.
  figure(times(7, (i) => d`M${3 + i * 6} ${(i % 2) * 3}V${PAGE_HEIGHT}`).join(''), {
    stroke: '#46655D',
    weight: 2,
    dash: [1, 5],
  }),
  rect(box(42, 0, 6, PAGE_HEIGHT), { fill: INK, opacity: 0.14 }),
  figure(d`M30 0V${PAGE_HEIGHT}`, { stroke: '#D9C998', weight: 2, dash: [8, 8] }),
];

const leaves = (side: number) =>
  times(
    4,
    (i) =>
      d`M${side * (26 + i * 30)} 0q${side * 8} -20 ${side * 28} -18q${side * -6} 18 ${side * -28} 18` +
      d`q${side * 8} 20 ${side * 28} 18q${side * -6} -18 ${side * -28} -18z`,
  ).join('');

const SPRIG = [
  figure('M-150 0H-16M16 0H150', { stroke: GOLD, weight: 2 }),
  figure(`${leaves(-1)}${leaves(1)}M0-8L8 0 0 8-8 0z`, { fill: GOLD }),
];

const photoCorners = (print: Box) =>
  cornersOf(grown(print, 4))
    .map(
      ([x, y], i) =>
        d`M${x} ${y}h${i % 3 === 0 ? CORNER : -CORNER}L${x} ${y + (i < 2 ? CORNER : -CORNER)}z`,
    )
    .join('');

const mounted = (picture: Picture, rank: number) => {
  const print = grown(picture.box, BORDER);
  return tilted(
    [
      rect({ ...print, x: print.x + 2, y: print.y + 3 }, { fill: SEPIA, opacity: 0.22 }),
      rect(print, { fill: '#FFFFFF' }),
      picture,
      figure(photoCorners(print), { fill: '#3A302A', raised: true }),
    ],
    leanOf(print, [-5, 3.5, -3, 4.5][rank % 4]!),
  );
};

/** An article with no photo is a card slipped between the prints. */
const card = ({ box: outer }: Cell) => [
  rect(grown(outer, -3), { fill: '#FBF7EE', stroke: GOLD, weight: 2 }),
  rect(grown(outer, -9), { stroke: GOLD, weight: 1.5 }),
];

export const album: Design = {
  paper: '#F1E8D8',
  areas: { front: box(LEFT, 176, WIDTH, 1286), following: box(LEFT, 136, WIDTH, 1326) },
  gap: 26,
  perPage: 5,
  leads: [[12], [8, 7]],
  type: {
    kicker: CAPTION,
    headline: { face: Face.serifBold, color: INK, leading: 1.18 },
    body: { face: Face.serif, color: INK, leading: 1.33 },
    quote: { face: Face.serifItalic, color: INK, leading: 1.28 },
    byline: CAPTION,
  },
  headlines: { least: 1.15, usual: 1.25, lead: 1.7 },
  labels: captionLabels,
  photos: { usual: 0.085, lead: 0.17, asideCost: 1, mat: BORDER + 5, first: () => true },
  insets: {
    photo: FLUSH,
    note: { x: 28, top: 22, bottom: 18 },
    poster: { x: 64, top: 52, bottom: 52 },
  },
  centredQuotes: true,

  furnish: (folio) => {
    const height = folio.index === 0 ? 118 : 78;
    return [
      ...SPINE,
      ...runningHead(folio, NAME, CAPTION, box(LEFT + 4, 34, WIDTH - 4, height), height * 0.76),
      rule(box(LEFT + 4, height + 38, WIDTH - 4, 0), 2, GOLD),
      ...footLine(
        folio,
        { ...NAME, color: SEPIA },
        box(LEFT + 4, 1472, WIDTH - 4, 40),
        PaperText.keptBy,
      ),
    ];
  },
  dress: (cell) => [
    ...(cell.picture ? mounted(cell.picture, cell.rank) : card(cell)),
    ...ornaments(cell, (spot, scale) => placed(SPRIG, spot, scale)),
    ...cell.lines,
  ],
};
