import type { FaceName } from '@/constants/fonts';
import type { Photo } from '@/types/articles';

/** In page units. A4's shape, and 24 units print as 13 pt. */
export const PAGE_WIDTH = 1080;
export const PAGE_HEIGHT = 1528;
export const PAGE_AREA = PAGE_WIDTH * PAGE_HEIGHT;

export const pageHeightAt = (width: number) => (width * PAGE_HEIGHT) / PAGE_WIDTH;

export type Box = { x: number; y: number; width: number; height: number };

/** A clockwise turn about a point of the page. */
export type Tilt = { degrees: number; x: number; y: number };

/** The share of spare width that each alignment leaves on the left. */
export const LEAN = { left: 0, center: 0.5, right: 1 };
export type Align = keyof typeof LEAN;

export type Role = 'kicker' | 'headline' | 'body' | 'byline';

/** One line of type. The press has broken it, and nothing may wrap it again. */
export type Line = {
  kind: 'line';
  text: string;
  face: FaceName;
  size: number;
  color: string;
  /** The same text in several colours. */
  spans?: { text: string; color: string }[];
  /** Added after each letter, in ems. */
  tracking: number;
  /** The most room that the text takes. A device that draws it narrower keeps the `align` edge. */
  x: number;
  width: number;
  align: Align;
  baseline: number;
  /** Set when the paragraph holds right-to-left letters, since one line can't tell its direction. */
  direction?: 'ltr' | 'rtl';
  role?: Role;
  articleId?: string;
  tilt?: Tilt;
};

/** A photo that covers its box, cropped evenly. */
export type Picture = {
  kind: 'picture';
  photo: Photo;
  box: Box;
  radius: number;
  articleId?: string;
  tilt?: Tilt;
};

/** Artwork, as an SVG path. */
export type Figure = {
  kind: 'figure';
  path: string;
  fill?: string;
  stroke?: string;
  weight?: number;
  dash?: number[];
  opacity?: number;
  /** An SVG transform that puts a drawing in its place. */
  placing?: string;
  /** The rectangle that the path traces, if it traces one. */
  outline?: Box;
  /** Drawn over the photos. */
  raised?: boolean;
  tilt?: Tilt;
};

/** A wash of colour from top to bottom, under everything else. */
type Sky = { kind: 'sky'; box: Box; colors: [string, string] };

export type Mark = Line | Picture | Figure | Sky;

/** Where an article is, and what a screen reader says for it. */
export type Place = { id: string; box: Box; spoken: string };

export type Page = {
  paper: string;
  marks: Mark[];
  /** In reading order. */
  places: Place[];
};

export const linesOf = ({ marks }: Page) => marks.filter((mark) => mark.kind === 'line');
export const picturesOf = ({ marks }: Page) => marks.filter((mark) => mark.kind === 'picture');
