import { Face } from '@/constants/fonts';
import { PaperText } from '@/constants/strings/paper';
import {
  box,
  centreOf,
  d,
  figure,
  grown,
  placed,
  rect,
  rectPath,
  rule,
  times,
} from '@/press/art/figures';
import { numberLabel, stackedDates } from '@/press/copy/folio';
import { captionLabels } from '@/press/copy/labels';
import { FLUSH, type Cell, type Design, type Folio, type Print } from '@/press/design';
import {
  footLine,
  matterOf,
  nameplate,
  ornaments,
  runningHead,
  spanOf,
} from '@/press/designs/furniture';
import { fitText, setLabel } from '@/press/type/lines';

const INK = '#183E4F';
const RED = '#B5301A';
const CARD = '#FDF4E1';
const SAND = '#F4E6C3';

const FRAME = box(29, 29, 1022, 1470);
const LEFT = 60;
const WIDTH = 960;

const NAME = { face: Face.serifBold, color: CARD, leading: 1.1 };
const BOLD = { face: Face.sansBold, color: INK, leading: 1.14 };
const LABEL = { face: Face.sansBold, color: RED, leading: 1.5, caps: true };

/** A postmark's wavy lines. */
const cancellation = (stroke: string) => [
  figure(times(3, (i) => d`M-120 ${(i - 1) * 16}q20-16 40 0t40 0 40 0 40 0 40 0 40 0`).join(''), {
    stroke,
    weight: 3,
  }),
];

const stamp = (folio: Folio) => {
  const edge = box(786, 49, 240, 135);
  const centred = { least: folio.print.label, align: 'center' } as const;
  return [
    rect(edge, { fill: CARD }),
    // Round dashes in the band's colour are the perforations.
    figure(rectPath(edge), { stroke: INK, weight: 9, dash: [0.01, 14.99] }),
    ...fitText(numberLabel(folio), { ...NAME, color: RED }, box(797, 58, 218, 50), {
      ...centred,
      most: 46,
    }),
    ...fitText(stackedDates(folio), BOLD, box(795, 108, 222, 66), { ...centred, most: 24 }),
  ];
};

const masthead = (folio: Folio) => {
  const name = nameplate(folio, NAME, box(LEFT, 46, 700, 140), 108, 'left');
  return [
    rect({ ...FRAME, height: 173 }, { fill: INK }),
    ...(spanOf(name).right < 500 ? placed(cancellation('#7C9AA6'), [652, 116]) : []),
    ...name,
    ...stamp(folio),
  ];
};

const slimHead = (folio: Folio) => [
  rect({ ...FRAME, height: 100 }, { fill: INK }),
  ...runningHead(folio, NAME, { ...BOLD, color: CARD }, box(LEFT, 39, WIDTH, 80)),
];

const numeral = ({ badge, rank }: Cell, print: Print) =>
  badge
    ? [
        rect(badge, { fill: RED }, badge.width / 2),
        ...fitText(String(rank + 1), { ...BOLD, color: '#FFFFFF' }, badge, {
          most: badge.width * 0.64,
          least: print.label,
          align: 'center',
        }),
      ]
    : [];

export const mini: Design = {
  paper: CARD,
  areas: { front: box(LEFT, 222, WIDTH, 1220), following: box(LEFT, 150, WIDTH, 1292) },
  gap: 32,
  perPage: 4,
  leads: [[6, 7]],
  type: {
    kicker: LABEL,
    headline: BOLD,
    body: { face: Face.serif, color: INK, leading: 1.3 },
    quote: { face: Face.serifItalic, color: INK, leading: 1.28 },
    byline: LABEL,
  },
  headlines: { least: 1.15, usual: 1.35, lead: 1.8 },
  labels: captionLabels,
  badge: () => 2.1,
  photos: { usual: 0.065, lead: 0.1, asideCost: 2.5, first: () => false },
  insets: {
    photo: FLUSH,
    note: { x: 20, top: 16, bottom: 12 },
    poster: { x: 56, top: 44, bottom: 44 },
  },

  digest: {
    printed: 4,
    entry: { face: Face.serifBold, color: INK, leading: 1.16 },
    author: { ...LABEL, color: INK, leading: 1.25 },
    heading: (within, { label }) => {
      const title = setLabel(PaperText.alsoThisWeek, LABEL, label + 2, within, 'left');
      const x = spanOf(title).right + 16;
      return [...title, rule(box(x, centreOf(within)[1], within.x + within.width - x, 0), 6, INK)];
    },
    seam: (along) => [rule(along, 1.5, '#D5C7A3')],
    leader: ({ x, y, width }) => [
      figure(d`M${x + width - 10} ${y - 1}H${x + 10}`, {
        stroke: INK,
        weight: 2.5,
        dash: [0.01, 7],
        outline: box(x, y, width, 0),
      }),
    ],
  },

  furnish: (folio) => [
    rect(FRAME, { stroke: INK, weight: 6 }),
    ...(folio.index === 0 ? masthead(folio) : slimHead(folio)),
    ...footLine(
      folio,
      { face: Face.serifItalic, color: INK, leading: 1.2 },
      box(LEFT, 1450, WIDTH, 42),
      PaperText.greetings,
    ),
  ],
  dress: (cell, print) => [
    ...(cell.picture ? [] : [rect(cell.box, { fill: SAND })]),
    ...(cell.poster ? [rect(grown(cell.box, -16), { stroke: INK, weight: 2, dash: [10, 9] })] : []),
    ...ornaments(cell, (spot, scale) => placed(cancellation(RED), spot, scale)),
    ...numeral(cell, print),
    ...matterOf(cell),
  ],
  divide: (seam) => [rule(seam.box, 2, INK)],
};
