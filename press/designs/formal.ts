import { Face } from '@/constants/fonts';
import { PaperText } from '@/constants/strings/paper';
import { box, cornersOf, figure, grown, placed, rect, rule, starPath } from '@/press/art/figures';
import { dateLabels, numberLabel } from '@/press/copy/folio';
import { newsLabels } from '@/press/copy/labels';
import { FLUSH, type Cell, type Design, type Folio } from '@/press/design';
import {
  footLine,
  keyline,
  matterOf,
  nameplate,
  ornaments,
  runningHead,
  spanOf,
} from '@/press/designs/furniture';
import { setLabel } from '@/press/type/lines';

const INK = '#1C1A17';
const GREY = '#5E5A53';
const RED = '#B8331C';
const HAIRLINE = '#B9B4A9';

const LEFT = 48;
const WIDTH = 984;
const RIGHT = LEFT + WIDTH;

const NAME = { face: Face.serifBold, color: INK, leading: 1.08 };
const DATELINE = { face: Face.sansBold, color: INK, leading: 1.3, caps: true };
const FOOT = { face: Face.serifItalic, color: GREY, leading: 1.3 };

const across = (y: number, weight: number) => rule(box(LEFT, y, WIDTH, 0), weight, INK);

/** Rules either side of a short name, so that it still spans the page. */
const flanks = (gap: number) =>
  gap < 150
    ? []
    : [LEFT, RIGHT - gap + 36].flatMap((x) =>
        [-10, 0, 10].map((dy) => rule(box(x, 108 + dy, gap - 36, 0), dy === 0 ? 4 : 1.5, INK)),
      );

const masthead = (folio: Folio) => {
  const name = nameplate(folio, NAME, box(LEFT, 28, WIDTH, 146), 132, 'center');
  const size = folio.print.label;
  const row = box(LEFT, 187, WIDTH, 43);
  const number = setLabel(numberLabel(folio), DATELINE, size, row, 'left');
  const count = setLabel(PaperText.articleCount(folio.articleCount), DATELINE, size, row, 'right');
  const taken = Math.max(number[0]!.width, count[0]!.width) + 24;
  return [
    ...name,
    ...flanks(spanOf(name).left - LEFT),
    across(184, 5),
    ...number,
    ...setLabel(dateLabels(folio), DATELINE, size, grown(row, -taken, 0), 'center'),
    ...count,
    across(231, 1.5),
  ];
};

const FLEURON = [
  figure('M-150 0L-26-2.2V2.2zM150 0L26-2.2V2.2z', { fill: INK }),
  figure(starPath([0, 0], 4, 16, 5.5), { fill: RED }),
];

const frame = ({ box: outer }: Cell) => {
  const edge = grown(outer, -2, -8);
  const inner = grown(edge, -10);
  return [
    rect(edge, { stroke: INK, weight: 4 }),
    rect(inner, { stroke: INK, weight: 1.5 }),
    figure(
      cornersOf(grown(inner, -22))
        .map((corner) => starPath(corner, 4, 11, 4))
        .join(''),
      { fill: INK },
    ),
  ];
};

export const formal: Design = {
  paper: '#FBF8F1',
  areas: { front: box(LEFT, 248, WIDTH, 1208), following: box(LEFT, 140, WIDTH, 1316) },
  gap: 32,
  perPage: 6,
  leads: [[8, 7], [12], [7, 6], [12]],
  type: {
    kicker: { face: Face.sansBold, color: RED, leading: 1.45, caps: true },
    headline: { face: Face.serifBold, color: INK, leading: 1.14 },
    body: { face: Face.serif, color: INK, leading: 1.33 },
    quote: { face: Face.serifItalic, color: INK, leading: 1.28 },
    byline: { face: Face.sansBold, color: GREY, leading: 1.55, caps: true },
  },
  headlines: { least: 1.2, usual: 1.4, lead: 2.8 },
  dropCap: true,
  labels: (article) => newsLabels(article, PaperText.by),
  photos: { usual: 0.045, lead: 0.13, asideCost: 0.5, first: ({ event }, lead) => !lead && !event },
  insets: { photo: FLUSH, note: FLUSH, poster: { x: 76, top: 64, bottom: 64 } },

  furnish: (folio) => [
    ...(folio.index === 0
      ? masthead(folio)
      : [
          ...runningHead(folio, NAME, DATELINE, box(LEFT, 30, WIDTH, 80)),
          across(115, 4),
          across(122, 1.5),
        ]),
    across(1471, 1.5),
    ...footLine(folio, FOOT, box(LEFT, 1474, WIDTH, 40), PaperText.writtenBy),
  ],
  dress: (cell) => [
    ...(cell.poster ? frame(cell) : []),
    ...ornaments(cell, (spot, scale) => placed(FLEURON, spot, scale)),
    ...keyline(cell, HAIRLINE),
    ...matterOf(cell),
  ],
  divide: ({ box: seam, depth }) => [
    seam.width === 0 ? rule(seam, 1.5, HAIRLINE) : rule(seam, depth === 0 ? 2.5 : 1.5, INK),
  ],
};
