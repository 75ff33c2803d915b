import type { Labels } from '@/press/copy/labels';
import type { Box, Line, Mark, Picture } from '@/press/page';
import type { Style } from '@/press/type/lines';
import type { Article } from '@/types/articles';
import type { Day } from '@/types/calendar';

/** The smallest sizes of body text and of anything at all. */
export type Print = { body: number; label: number };

export const STANDARD_PRINT: Print = { body: 24, label: 20 };
export const LARGE_PRINT: Print = { body: 36, label: 28 };

/** What a page says about itself, around the articles. */
export type Folio = {
  paperName: string;
  weekStart: Day;
  number: number | null;
  articleCount: number;
  writers: string[];
  /** From 0. */
  index: number;
  pageCount: number;
  print: Print;
};

export type Inset = { x: number; top: number; bottom: number };

export const FLUSH: Inset = { x: 0, top: 0, bottom: 0 };

/** An article as the engine has set it, for a design to dress. */
export type Cell = {
  /** Null for the notice on a page with no articles. */
  article: Article | null;
  /** Its place in the whole issue, from 0. */
  rank: number;
  box: Box;
  /** What the type and the photo take of it. */
  content: Box;
  lines: Line[];
  picture: Picture | null;
  /** The room kept beside the headline. */
  badge: Box | null;
  /** A note that leads a thin page, set with room for a frame. */
  poster: boolean;
};

/** The middle of the gap between articles: a box with no height, or with no width. */
export type Seam = { box: Box; depth: number };

/** A design is these values and its artwork. It holds no layout logic. */
export type Design = {
  paper: string;
  /** Where the articles go. Both are equally wide. */
  areas: { front: Box; following: Box };
  gap: number;
  /** How many ordinary articles it likes on a page, up to 6. No page has more than one over. */
  perPage: number;
  /** The widths that it likes for the lead, in twelfths: on the front page, the next, and so round. */
  leads: number[][];

  type: Record<'kicker' | 'headline' | 'body' | 'quote' | 'byline', Style>;
  /** Headline sizes, in body sizes. */
  headlines: { least: number; usual: number; lead: number };
  dropCap?: boolean;
  labels: (article: Article) => Labels;
  /** Bylines stand at the far end of their line, or keep room on both sides for artwork. */
  byline?: { far?: boolean; padding?: number };
  /** The side of a square to keep free before the headline, in label sizes. */
  badge?: (article: Article) => number;

  photos: {
    /** The shares of the page that a photo and the lead's photo should have, on a full page. */
    usual: number;
    lead: number;
    /** What a photo beside its text costs, against one above it. See `Cost` for the scale. */
    asideCost?: number;
    radius?: number;
    /** Room around each photo for a border. */
    mat?: number;
    /** Whether a photo above the text stands above the headline too. */
    first: (article: Article, lead: boolean) => boolean;
  };
  /** Padding inside an article's box: with a photo, without one, and without one on a poster. */
  insets: { photo: Inset; note: Inset; poster: Inset };
  centredQuotes?: boolean;

  /** Prints only this many articles whole, and lists the rest as headlines. */
  digest?: {
    printed: number;
    entry: Style;
    author: Style;
    heading: (box: Box, print: Print) => Mark[];
    leader: (along: Box) => Mark[];
    seam: (along: Box) => Mark[];
  };

  /** The ground, the nameplate and the foot. */
  furnish: (folio: Folio) => Mark[];
  /** Everything that is drawn for one article, its own lines and photo included. */
  dress: (cell: Cell, print: Print) => Mark[];
  divide?: (seam: Seam) => Mark[];
};

export const areaOf = ({ areas }: Design, front: boolean) =>
  front ? areas.front : areas.following;
