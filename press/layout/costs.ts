// What each fault costs a page. The search finds the page whose faults cost least.
import { PAGE_AREA } from '@/press/page';

const PERCENT = PAGE_AREA / 100;

export const Cost = {
  /** For each square unit inside an article's box that has no ink. */
  blank: 0.3 / PERCENT,
  /** For losing all that a photo may lose. */
  fullCrop: 0.5,
  /** For a photo narrower than the text below it, away from a poster. */
  narrowPhoto: 3,
  /** For text that runs round a photo, which is tidier beside it or below it. */
  runaround: 0.5,
  /** For a headline or a photo on the wrong side of the line between the lead and the rest. */
  outshoneLead: 2.5,
  strandedWord: 0.8,
  cutWord: 1.5,
  /** For a kicker or byline on two lines. */
  brokenLabel: 0.35,
  extraColumn: 0.3,
  /** For reading down one stack of articles and then back up to the top of another. */
  twoStacks: 3,
  /** For a lead of another width than this page's turn. */
  sameAgain: 2.2,
} as const;

/** Narrower than this either way, a blank reads as spacing. */
const HOLE_SIDE = 52;
/** A hole runs on into half the gap around the article. */
const HOLE_SPILL = 14;
const HARMLESS_HOLE = 0.7;

/** One large hole is worse than two small ones. */
export const holeCost = (width: number, height: number) => {
  if (width < HOLE_SIDE || height < HOLE_SIDE) return 0;
  const excess = ((width + HOLE_SPILL) * (height + HOLE_SPILL)) / PERCENT - HARMLESS_HOLE;
  return excess > 0 ? excess * excess : 0;
};

/** For an area that misses its target. */
export const missCost = (area: number, target: number) =>
  ((area - target) * (area - target)) / (target * PERCENT);
