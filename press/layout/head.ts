import type { Brief } from '@/press/layout/brief';
import { Cost, holeCost } from '@/press/layout/costs';
import { leadingOf } from '@/press/type/lines';
import { wrap, type Wrap } from '@/press/type/wrap';

/** A kicker and a headline, with a badge before them if the design has one. */
export type Head = {
  kicker: Wrap | null;
  kickerHeight: number;
  headline: Wrap;
  size: number;
  /** The room that the badge takes. */
  indent: number;
  height: number;
  /** The width that no line reaches. */
  free: number;
  cost: number;
};

const BADGE_GAP = 12;
const MOST_EASY_LINES = 2;

/** The longest wording that fits unbroken, or else the shortest, broken. `width` is in ems. */
export const labelWithin = (wordings: Wrap[], width: number) => {
  for (let i = 0; i < wordings.length; i++) if (wordings[i]!.widest <= width) return wordings[i]!;
  return wordings.length > 0 ? wrap(wordings[wordings.length - 1]!.galley, width) : null;
};

const sizeCost = ({ headline: { ideal, rival }, lead }: Brief, size: number) => {
  const miss = (size - ideal) / ideal;
  const outshone = size < rival ? Cost.outshoneLead + (8 * (rival - size)) / rival : 0;
  return miss * miss * (miss > 0 ? 3 : lead ? 14 : 9) + outshone;
};

/** The ways to head an article in a given width: each number of lines, as large as it can be. */
export const headsFor = (brief: Brief, width: number) => {
  const { story, design, badge, label, centred, headline: sizes } = brief;
  const indent = badge > 0 && !centred ? badge + BADGE_GAP : 0;
  const above = badge > 0 && centred ? badge + BADGE_GAP : 0;
  const room = width - indent;
  const kicker = labelWithin(story.kickers, room / label);
  const kickerWidth = kicker ? kicker.widest * label : 0;
  const kickerLines = kicker ? kicker.ends.length : 0;
  const kickerHeight = kicker
    ? kickerLines * label * leadingOf(kicker.galley, design.type.kicker)
    : 0;
  const leading = leadingOf(story.headline, design.type.headline);

  const headOf = (headline: Wrap, size: number): Head => {
    const lines = headline.ends.length;
    const typeHeight = lines * size * leading;
    const height = Math.max(above + kickerHeight + typeHeight, badge);
    const beside = room - headline.widest * size;
    const free = Math.min(beside, room - kickerWidth);
    const holes = centred
      ? 2 * holeCost(beside / 2, height)
      : Math.max(holeCost(beside, typeHeight), holeCost(free, height));
    const cost =
      holes +
      sizeCost(brief, size) +
      (room * typeHeight - headline.ink * size * size * leading) * Cost.blank +
      (lines > MOST_EASY_LINES ? (lines - MOST_EASY_LINES) * 0.5 : 0) +
      (headline.galley === story.headline ? 0 : 2 * Cost.cutWord) +
      (kickerLines > 1 ? Cost.brokenLabel : 0);
    return { kicker, kickerHeight, headline, size, indent, height, free, cost };
  };

  const heads: Head[] = [];
  let smallest = Infinity;
  let last = 0;
  for (const rung of sizes.rungs) {
    const size = Math.min(sizes.most, Math.floor(room / rung.widest));
    if (size < sizes.least || size < last * 1.12) continue;
    heads.push(headOf(rung, size));
    if (size > sizes.ideal * 1.15 && last < sizes.ideal * 0.9)
      heads.push(headOf(rung, sizes.ideal));
    smallest = Math.min(smallest, size);
    last = size;
  }
  if (heads.length === 0 || (sizes.ideal === sizes.least && smallest > sizes.least)) {
    heads.push(headOf(wrap(story.headline, room / sizes.least), sizes.least));
  }
  return heads;
};
