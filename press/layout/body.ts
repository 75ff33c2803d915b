import type { Brief, Voice } from '@/press/layout/brief';
import { Cost, holeCost } from '@/press/layout/costs';
import { labelWithin } from '@/press/layout/head';
import { leadingOf } from '@/press/type/lines';
import { wrap, type Notch, type Wrap } from '@/press/type/wrap';

/** An article's text and byline. */
export type Body = {
  voice: Voice;
  text: Wrap;
  width: number;
  columns: number;
  /** Lines in each column but the last, and the height of one. */
  rows: number;
  leading: number;
  /** Shorter first lines, beside the drop cap or a photo. */
  notch: Notch | undefined;
  byline: Wrap | null;
  /** 0 when the byline shares the text's last line. */
  bylineHeight: number;
  height: number;
  /** The widths left free by every line, by the last line, and by the byline. */
  free: number;
  lastFree: number;
  bylineFree: number;
  cost: number;
};

export const COLUMN_GAP = 28;
const DROP_CAP = { lines: 2, gap: 0.25 };
/** Lora's capitals, in ems. */
const CAP_HEIGHT = 0.7;

/** In ems of the text: from the tops of the first line's capitals to the last line's baseline. */
export const dropCapSize = (leading: number) =>
  ((DROP_CAP.lines - 1) * leading + CAP_HEIGHT) / CAP_HEIGHT;

/** In ems. A column is never so narrow that it cuts an everyday word. */
const Measure = { least: 7, longWord: 10, easyFrom: 12.5, easyTo: 30 };
/** A byline joins the last line only where it would otherwise leave a long blank. */
const RUN_IN_WIDTH = 440;

const leastWidthOf = ({ galley, size }: Voice) =>
  size *
  Math.max(
    Math.min(Measure.least, galley.widestParagraph / 4),
    Math.min(galley.widestPiece, Measure.longWord),
  );

const measureCost = (text: Wrap, ems: number) => {
  const turns = text.ends.length - text.galley.stops.length;
  if (ems > Measure.easyTo) return (ems - Measure.easyTo) * 0.03 * turns;
  return ems < Measure.easyFrom && turns > 2 ? (Measure.easyFrom - ems) * 0.05 * (turns - 2) : 0;
};

/** `around` is the notch that a photo makes. */
export const bodyOf = (brief: Brief, voice: Voice, width: number, columns = 1, around?: Notch) => {
  const { story, design, label, centred } = brief;
  const { galley, size, style, initial } = voice;
  const column = (width - COLUMN_GAP * (columns - 1)) / columns;
  const ems = column / size;
  const pitch = leadingOf(galley, style);
  const notch = initial
    ? {
        lines: DROP_CAP.lines,
        measure: ems - initial.widestPiece * dropCapSize(pitch) - DROP_CAP.gap,
      }
    : around;
  if (notch && notch.measure * size < leastWidthOf(voice)) return null;

  const text = wrap(galley, ems, notch);
  const count = text.ends.length;
  const rows = Math.ceil(count / columns);
  if (initial && rows < DROP_CAP.lines) return null;
  // A last column that falls short has the byline in place of its last line.
  const short = rows * columns - count;
  if (columns > 1 && rows - short < 2) return null;

  const padding = 2 * (design.byline?.padding ?? 0);
  const byline = labelWithin(story.bylines, (column - padding) / label);
  const bylineLines = byline ? byline.ends.length : 0;
  const bylineWidth = byline ? byline.widest * label + padding : 0;
  const lastFree = short > 0 ? column : column - text.widths[count - 1]! * size;
  const runsIn =
    bylineLines === 1 &&
    !centred &&
    !(galley.bidirectional && galley.stops.length > 1) &&
    !(brief.poster && count < 4) &&
    (!notch || count > notch.lines) &&
    (short > 0 || (width >= RUN_IN_WIDTH && lastFree >= bylineWidth + size));
  const bylineHeight =
    byline && !runsIn ? bylineLines * label * leadingOf(byline.galley, design.type.byline) : 0;

  const leading = size * pitch;
  const notched = notch ? Math.min(notch.lines, count) * (ems - notch.measure) : 0;
  const blank =
    (rows * columns * ems - notched - text.ink) * size * leading +
    (runsIn ? -bylineWidth * leading : (width - bylineWidth) * bylineHeight);
  // Typed lines, as in a list, leave their blank all down one side.
  const ragged = galley.stops.length > 2 ? column - (text.ink / count) * size * 1.25 : 0;
  const cost =
    voice.cost +
    blank * Cost.blank +
    measureCost(text, around ? around.measure : ems) +
    holeCost(centred ? ragged / 2 : ragged, (rows * leading) / 2) +
    (columns - 1) * Cost.extraColumn +
    (text.stranded ? Cost.strandedWord : 0) +
    (text.galley === galley ? 0 : Cost.cutWord) +
    (bylineLines > 1 ? (bylineLines - 1) * Cost.brokenLabel : 0);

  const body: Body = {
    voice,
    text,
    width,
    columns,
    rows,
    leading,
    notch,
    byline,
    bylineHeight,
    height: rows * leading + bylineHeight,
    free: column - Math.max(text.widest * size, bylineWidth),
    lastFree: runsIn ? lastFree - bylineWidth : Math.min(lastFree, width - bylineWidth),
    bylineFree: runsIn ? width : width - bylineWidth,
    cost,
  };
  return body;
};

const MOST_COLUMNS = 3;

/** The ways to set an article's text in a given width. */
export const bodiesFor = (brief: Brief, width: number) => {
  const bodies: Body[] = [];
  for (const voice of brief.voices) {
    if (width < leastWidthOf(voice)) continue;
    const { galley, size, style } = voice;
    const narrowest = size * Math.max(Measure.longWord, Math.min(14, galley.widestParagraph));
    const plain = style === brief.design.type.body && !brief.centred && !galley.bidirectional;
    const most = plain
      ? Math.min(MOST_COLUMNS, (width + COLUMN_GAP) / (narrowest + COLUMN_GAP))
      : 1;
    let columns = 1;
    let body: Body | null;
    do {
      body = bodyOf(brief, voice, width, columns);
      if (body) bodies.push(body);
    } while (body && body.rows > (brief.poster ? 7 : 2) && ++columns <= most);
  }
  return bodies;
};
