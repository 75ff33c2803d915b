import { Face } from '@/constants/fonts';
import { PaperText } from '@/constants/strings/paper';
import {
  box,
  d,
  figure,
  grown,
  leanOf,
  ovalPath,
  placed,
  rect,
  rectPath,
  tilted,
  times,
} from '@/press/art/figures';
import { numberLabel, stackedDates } from '@/press/copy/folio';
import { captionLabels } from '@/press/copy/labels';
import type { Cell, Design, Folio } from '@/press/design';
import {
  footLine,
  keyline,
  matterOf,
  nameplate,
  ornaments,
  runningHead,
} from '@/press/designs/furniture';
import { diceOf } from '@/press/hash';
import { PAGE_HEIGHT, PAGE_WIDTH, type Box, type Mark } from '@/press/page';
import { fitText } from '@/press/type/lines';

const INK = '#24211D';
const BLUE = '#1C355E';
const RED = '#9C2413';
const WOOD = '#6B4226';
const WHITE = '#FFFEFA';
const NOTES = ['#FFE978', '#FFD3DB', '#D8EDFB', '#DAF2C9'];
const PINS = ['#2F8B4A', '#E9A50C', '#2478B5', '#D43A26', '#8A52B0'];
const LEANS = [-4, 3.5, -3, 2.5, 4, -3.5];

const LEFT = 54;
const WIDTH = 972;
const CORK = box(22, 22, PAGE_WIDTH - 44, 1452);

const HAND = { face: Face.hand, color: BLUE, leading: 1.06 };

/** Short round strokes, which are a quarter of the path data of as many ovals. */
const specks = (stroke: string, weight: number) => {
  const dice = diceOf(stroke);
  const speck = () => d`M${dice(26, 1050)} ${dice(26, 1470)}l${dice(0.5, 6)} ${dice(-1.5, 1.5)}`;
  return figure(times(320, speck).join(''), { stroke, weight });
};

const BOARD = [
  specks('#B3854E', 3.5),
  specks('#DAB37C', 4),
  figure(
    rectPath(box(0, 0, PAGE_WIDTH, PAGE_HEIGHT)) + d`M22 22v${CORK.height}h${CORK.width}V22z`,
    {
      fill: WOOD,
      outline: box(0, 1474, PAGE_WIDTH, 54),
    },
  ),
  rect(CORK, { stroke: '#4A2C17', weight: 3 }),
];

const pin = (x: number, y: number, fill: string) =>
  [
    figure(ovalPath(x + 3, y + 4, 13), { fill: INK, opacity: 0.28 }),
    figure(ovalPath(x, y, 13), { fill }),
    figure(ovalPath(x - 4, y - 4, 4), { fill: WHITE, opacity: 0.6 }),
  ].map((part) => ({ ...part, raised: true }));

/** A card with its shadow and its pin, and what is on it, all a little askew. */
const pinned = (card: Box, fill: string, turn: number, contents: Mark[]) =>
  tilted(
    [
      rect({ ...card, x: card.x + 5, y: card.y + 6 }, { fill: '#4A2C17', opacity: 0.3 }),
      rect(card, { fill }),
      ...contents,
      ...pin(card.x + card.width / 2, card.y + 5, PINS[turn % PINS.length]!),
    ],
    leanOf(card, LEANS[turn % LEANS.length]!),
  );

const masthead = (folio: Folio) => {
  const banner = box(LEFT + 4, 50, 706, 146);
  const note = box(790, 54, 234, 142);
  const centred = { least: folio.print.label, align: 'center' } as const;
  const style = { ...HAND, color: INK };
  return [
    ...pinned(banner, WHITE, 8, nameplate(folio, HAND, box(82, 70, 658, 120), 112, 'center')),
    ...pinned(note, NOTES[0]!, 7, [
      ...fitText(numberLabel(folio), style, box(802, 76, 210, 54), { ...centred, most: 50 }),
      ...fitText(stackedDates(folio), style, box(802, 128, 210, 62), { ...centred, most: 28 }),
    ]),
  ];
};

const slimHead = (folio: Folio) => {
  const strip = box(LEFT + 4, 44, WIDTH - 8, 88);
  const label = { face: Face.sansBold, color: INK, leading: 1.2 };
  return pinned(strip, WHITE, 8, runningHead(folio, HAND, label, grown(strip, -24, -5), 62));
};

const SQUIGGLE = [
  figure('M-130 2q13-18 26 0t26 0 26 0M52 2q13-18 26 0t26 0 26 0', { stroke: BLUE, weight: 4 }),
  figure('M0 22C-36-2-20-32 0-11 20-32 36-2 0 22z', { stroke: RED, weight: 4.5 }),
];

/** A poster's card is only as large as its words need, so that the cork shows round it. */
const cardOf = ({ box: outer, content, poster }: Cell) => {
  const room = content.y - outer.y;
  return poster && room > 200 ? grown(outer, -44, Math.min(room * 0.74, 250) - room) : outer;
};

export const board: Design = {
  paper: '#C99C62',
  areas: { front: box(LEFT, 228, WIDTH, 1220), following: box(LEFT, 164, WIDTH, 1284) },
  gap: 28,
  perPage: 5.5,
  leads: [[8, 7], [6, 7], [12]],
  type: {
    kicker: { ...HAND, color: RED },
    headline: { ...HAND, leading: 1.1 },
    body: { face: Face.sans, color: INK, leading: 1.28 },
    quote: { ...HAND, color: INK, leading: 1.16 },
    byline: { face: Face.sansBold, color: RED, leading: 1.45 },
  },
  headlines: { least: 1.35, usual: 1.6, lead: 2.6 },
  labels: captionLabels,
  byline: { far: true },
  photos: { usual: 0.045, lead: 0.125, asideCost: 2.5, first: () => true },
  insets: {
    photo: { x: 18, top: 24, bottom: 14 },
    note: { x: 22, top: 26, bottom: 14 },
    poster: { x: 84, top: 60, bottom: 56 },
  },

  furnish: (folio) => [
    ...BOARD,
    ...(folio.index === 0 ? masthead(folio) : slimHead(folio)),
    ...footLine(
      folio,
      { face: Face.sans, color: WHITE, leading: 1.2 },
      box(LEFT, 1481, WIDTH, 40),
      PaperText.pinnedBy,
    ),
  ],
  dress: (cell) =>
    pinned(cardOf(cell), cell.picture ? WHITE : NOTES[(cell.rank + 1) % NOTES.length]!, cell.rank, [
      ...ornaments(cell, (spot, scale) => placed(SQUIGGLE, spot, scale)),
      ...keyline(cell, '#DDD8CE'),
      ...matterOf(cell),
    ]),
};
