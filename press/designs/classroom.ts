import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { Face } from '@/constants/fonts';
import { PaperText } from '@/constants/strings/paper';
import { CATEGORY_DOODLES, Felt, FLOWER, HEART, PENCIL, STAR, SUN } from '@/press/art/doodles';
import {
  box,
  centreOf,
  d,
  figure,
  grown,
  placed,
  polygonPath,
  rect,
  starPath,
  tiltAbout,
  tilted,
  times,
  type Point,
} from '@/press/art/figures';
import { dateLabels, numberLabel } from '@/press/copy/folio';
import { newsLabels } from '@/press/copy/labels';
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
import { LEAN, PAGE_HEIGHT, PAGE_WIDTH, type Box, type Line } from '@/press/page';
import { fitText, inkOf, setLabel } from '@/press/type/lines';

/** A pen's line, its pale highlighter, and a shade dark enough to write with. */
const PENS = [
  { line: Felt.red, tint: '#FDE2DA', writing: '#BA3018' },
  { line: Felt.blue, tint: '#DCEDFA', writing: '#166899' },
  { line: Felt.green, tint: '#DEF1DF', writing: '#22713A', dash: [16, 13] },
  { line: Felt.yellow, tint: '#FFF0B8', writing: '#8A5A00', dash: [0.1, 12] },
  { line: Felt.purple, tint: '#ECE1F6', writing: '#7B45A5' },
];
const penAt = (index: number) => PENS[index % PENS.length]!;

const LEFT = 44;
const WIDTH = 992;
const SQUARE = 36;
const BOLD = { face: Face.roundBold, color: Felt.ink, leading: 1.1 };

const GRID_PAPER = figure(
  times(30, (i) => d`M${(i + 0.5) * SQUARE} 0V${PAGE_HEIGHT}`).join('') +
    times(42, (i) => d`M0 ${(i + 0.7) * SQUARE}H${PAGE_WIDTH}`).join(''),
  { stroke: '#DFE8EE', weight: 1.5 },
);

const bunting = (count: number, sag: number) => {
  const pitch = PAGE_WIDTH / count;
  const hang = (x: number, drop = 0): Point => [
    x,
    8 + drop + 4 * sag * (x / PAGE_WIDTH) * (1 - x / PAGE_WIDTH),
  ];
  const flag = (i: number) =>
    polygonPath([
      hang((i + 0.16) * pitch),
      hang((i + 0.84) * pitch),
      hang((i + 0.5) * pitch, pitch * 0.62),
    ]);
  const outline = { stroke: Felt.ink, weight: 2.5 };
  return [
    ...PENS.map(({ line }, pen) =>
      figure(times(count / PENS.length, (i) => flag(i * PENS.length + pen)).join(''), {
        ...outline,
        fill: line,
      }),
    ),
    figure(d`M0 8Q540 ${8 + 2 * sag} 1080 8`, outline),
  ];
};

const LETTER_PENS = [0, 1, 2, 4].map((index) => penAt(index).writing);
/** Scripts whose letters join, or change shape beside each other, can't change colour mid-word. */
const JOINED_SCRIPT = /[\u0590-\u1dff\ufb1d-\ufdff]/;

const inManyPens = (line: Line): Line => {
  const parts = JOINED_SCRIPT.test(line.text)
    ? line.text.split(/( )/)
    : [...splitGraphemes(line.text)];
  let turn = 0;
  const colorOf = (text: string) =>
    LETTER_PENS[(text === ' ' ? turn : turn++) % LETTER_PENS.length]!;
  return { ...line, spans: parts.map((text) => ({ text, color: colorOf(text) })) };
};

/** Kerning draws Fredoka about this much narrower than it measures. */
const KERNED = 0.035;

const highlight = ({ x, width, align, baseline, size }: Line, fill: string) => {
  const left = x + width * KERNED * LEAN[align];
  const stroke = box(left, baseline - size * 0.24, width * (1 - KERNED), size * 0.42);
  return rect(grown(stroke, 5, 0), { fill }, size * 0.12);
};

const numberBadge = (folio: Folio) => {
  const face = box(886, 94, 124, 100);
  const style = { ...BOLD, color: Felt.white };
  const words = fitText(numberLabel(folio).replace(' ', '\n'), style, grown(face, -8, 0), {
    most: 44,
    least: folio.print.label,
    align: 'center',
  });
  const burst = figure(starPath(centreOf(face), 14, 86, 71), {
    fill: penAt(0).writing,
    stroke: Felt.ink,
    weight: 3,
    outline: face,
  });
  return tilted([burst, ...words], tiltAbout(face, 7));
};

const masthead = (folio: Folio) => {
  const name = nameplate(folio, BOLD, box(LEFT + 12, 78, 790, 120), 112, 'left');
  return [
    ...bunting(15, 22),
    ...name.map((line) => highlight(line, '#FFE98A')),
    ...name.map(inManyPens),
    ...setLabel(
      dateLabels(folio),
      BOLD,
      Math.max(26, folio.print.label),
      box(LEFT + 12, 202, 700, 34),
      'left',
    ),
    ...numberBadge(folio),
  ];
};

const slimHead = (folio: Folio) => [
  ...bunting(30, 4),
  ...runningHead(folio, BOLD, BOLD, box(LEFT + 4, 42, WIDTH - 8, 78)).map((line) =>
    line.align === 'left' ? inManyPens(line) : line,
  ),
];

/** A rounded frame whose sides bow a little, as if drawn freehand. */
const freehand = ({ x, y, width, height }: Box, seed: string) => {
  const dice = diceOf(seed);
  const bow = () => dice(-5, 5);
  const [right, bottom, r] = [x + width, y + height, 18];
  return (
    d`M${x + r} ${y}Q${x + width / 2} ${y + bow()} ${right - r} ${y}q${r} 0 ${r} ${r}` +
    d`Q${right + bow()} ${y + height / 2} ${right} ${bottom - r}q0 ${r} ${-r} ${r}` +
    d`Q${x + width / 2} ${bottom + bow()} ${x + r} ${bottom}q${-r} 0 ${-r} ${-r}` +
    d`Q${x + bow()} ${y + height / 2} ${x} ${y + r}q0 ${-r} ${r} ${-r}z`
  );
};

const DOODLE_ROWS = [
  [STAR, SUN, HEART],
  [FLOWER, PENCIL, STAR],
];

const doodles = (cell: Cell) =>
  ornaments(cell, ([x, y], scale, row) =>
    DOODLE_ROWS[row]!.flatMap((doodle, i) =>
      placed(
        doodle,
        [x + (i - 1) * 104 * scale, y],
        (i === 1 ? 0.8 : 0.52) * scale,
        (i - 1) * 14 - row * 10,
      ),
    ),
  );

const dress = (cell: Cell) => {
  const { article, badge, rank } = cell;
  const pen = penAt(rank);
  const marker = (line: Line) => {
    if (line.role === 'headline') return [highlight(line, pen.tint)];
    const pill = grown(inkOf(line), 12, line.size * 0.24);
    return line.role === 'byline' ? [rect(pill, { fill: pen.tint }, pill.height / 2)] : [];
  };
  const lines = cell.lines.map((line) =>
    line.role === 'kicker' ? { ...line, color: pen.writing } : line,
  );
  return [
    figure(freehand(cell.box, `frame ${rank}`), {
      fill: Felt.white,
      stroke: pen.line,
      weight: 5,
      dash: pen.dash,
      outline: cell.box,
    }),
    ...(badge && article?.event
      ? placed(CATEGORY_DOODLES[article.event.category], centreOf(badge), badge.width / 100, -5)
      : []),
    ...doodles(cell),
    ...keyline(cell, pen.tint),
    ...lines.flatMap(marker),
    ...matterOf({ ...cell, lines }),
  ];
};

export const classroom: Design = {
  paper: '#FFFDF3',
  areas: { front: box(LEFT, 250, WIDTH, 1214), following: box(LEFT, 134, WIDTH, 1330) },
  gap: 22,
  perPage: 5.5,
  leads: [[12], [7, 6], [12], [8]],
  type: {
    kicker: { ...BOLD, leading: 1.3, caps: true },
    headline: { ...BOLD, leading: 1.16 },
    body: { face: Face.round, color: Felt.ink, leading: 1.3 },
    quote: { face: Face.round, color: Felt.ink, leading: 1.24 },
    byline: { ...BOLD, leading: 1.85 },
  },
  headlines: { least: 1.2, usual: 1.45, lead: 2.4 },
  labels: (article) => newsLabels(article, PaperText.reporter),
  byline: { padding: 12 },
  badge: ({ event }) => (event ? 2.6 : 0),
  photos: { usual: 0.045, lead: 0.12, radius: 12, first: ({ event }) => !event },
  insets: {
    photo: { x: 20, top: 18, bottom: 14 },
    note: { x: 22, top: 16, bottom: 12 },
    poster: { x: 56, top: 48, bottom: 48 },
  },

  furnish: (folio) => [
    GRID_PAPER,
    ...(folio.index === 0 ? masthead(folio) : slimHead(folio)),
    ...footLine(folio, BOLD, box(LEFT + 4, 1474, WIDTH - 8, 40), PaperText.reportedBy),
  ],
  dress,
};
