import type { Design, Inset } from '@/press/design';
import { isQuote, type Story } from '@/press/layout/story';
import { PAGE_AREA } from '@/press/page';
import type { Style } from '@/press/type/lines';
import type { Galley } from '@/press/type/measure';
import type { Wrap } from '@/press/type/wrap';

/** One way to set an article's text. */
export type Voice = {
  galley: Galley;
  style: Style;
  size: number;
  /** A drop cap, which `galley` then lacks. */
  initial: Galley | null;
  cost: number;
};

/** What an article may be on one page, and what it should be. Areas are in square units. */
export type Brief = {
  story: Story;
  design: Design;
  lead: boolean;
  poster: boolean;
  /** Its photo may be narrower than its text. */
  loose: boolean;
  centred: boolean;
  inset: Inset;
  badge: number;
  /** The size of its kicker and byline. */
  label: number;
  /** The area that its box should have. */
  share: number;
  voices: Voice[];
  /** `rungs` are the headline on one line, on two, and so on. Without any, it has its least size. */
  headline: { rungs: Wrap[]; least: number; ideal: number; most: number; rival: number };
  /** `rival` is the area that the lead's photo should pass, and no other. */
  photo: { least: number; ideal: number; rival: number };
};

/** 3% of the page, and a little over so that no rounding takes a photo under it. */
export const LEAST_PHOTO = PAGE_AREA * 0.0302;

/** The article at its smallest. Page breaks count on this, so the search can always fall back on it. */
export const tightBrief = (story: Story, design: Design, leastPhoto: number): Brief => {
  const { print, article, aspect } = story;
  const least = Math.round(print.body * design.headlines.least);
  return {
    story,
    design,
    lead: false,
    poster: false,
    loose: false,
    centred: design.centredQuotes === true && isQuote(story),
    inset: aspect > 0 ? design.insets.photo : design.insets.note,
    badge: article && design.badge ? Math.round(design.badge(article) * print.label) : 0,
    label: print.label,
    share: 0,
    voices: [
      { galley: story.body, style: design.type.body, size: print.body, initial: null, cost: 0 },
    ],
    headline: { rungs: [], least, ideal: least, most: least, rival: 0 },
    photo: { least: leastPhoto, ideal: leastPhoto, rival: Infinity },
  };
};
