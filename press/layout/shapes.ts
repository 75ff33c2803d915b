import { bodiesFor, bodyOf, type Body } from '@/press/layout/body';
import type { Brief } from '@/press/layout/brief';
import { headsFor, type Head } from '@/press/layout/head';

/**
 * - `note`: no photo.
 * - `stack`: headline, photo and text, one above the other.
 * - `beside`: the photo on one side, the headline and text on the other.
 * - `banner`: the headline across the top, the photo beside the text.
 * - `around`: the same, with text that runs on under the photo.
 */
export type Form = 'note' | 'stack' | 'beside' | 'banner' | 'around';

/** One way to arrange an article in a given width. It fits any height from `height` up. */
export type Shape = {
  form: Form;
  head: Head;
  body: Body;
  /** The photo's width, and the heights that cropping lets it take. The mat is not counted. */
  photoWidth: number;
  shortest: number;
  tallest: number;
  height: number;
};

/** The least of a photo that is kept: 88%, and a little over for rounding. */
export const KEPT = 0.881;

export const Gap = { underHead: 6, atPhoto: 12, besidePhoto: 22 };

/** Photo widths are tried this far apart. The crop allowance covers the heights between them. */
const WIDTH_STEP = 1.17;
/** In label sizes, so that "Recorded by" and a short headline word fit. */
const NARROWEST_COLUMN = 10.5;
/** How far text may run past the foot of the photo beside it. */
const OVERHANG = 30;

/** Takes a shape, and returns the greatest height that is still of interest. */
type Take = (shape: Shape) => number;

/** Offers every shape that an article can take in a width, for heights from `floor` to `ceiling`. */
export const offerShapes = (
  brief: Brief,
  width: number,
  floor: number,
  ceiling: number,
  take: Take,
) => {
  const { aspect } = brief.story;
  const mats = 2 * (brief.design.photos.mat ?? 0);
  const heads = headsFor(brief, width);
  const bodies = bodiesFor(brief, width);
  let photoWidth = 0;
  let shortest = 0;
  let tallest = 0;

  const offer = (form: Form, head: Head, body: Body, height: number) => {
    if (height > ceiling) return;
    ceiling = take({ form, head, body, photoWidth, shortest, tallest, height });
  };
  const offerStacked = (form: Form, between: number) => {
    for (const head of heads) {
      for (const body of bodies) offer(form, head, body, head.height + between + body.height);
    }
  };
  if (aspect === 0) return offerStacked('note', Gap.underHead);

  const { least } = brief.photo;
  const sizePhoto = (across: number) => {
    photoWidth = across;
    shortest = Math.max((across / aspect) * KEPT, least / across);
    tallest = across / aspect / KEPT;
  };

  sizePhoto(width - mats);
  if (shortest <= tallest) {
    const lowest = brief.loose
      ? Math.max(Math.sqrt((least * KEPT) / aspect), least / photoWidth)
      : shortest;
    offerStacked('stack', lowest + mats + 2 * Gap.atPhoto);
  }

  const offerRunaround = ({ voice, leading }: Body, column: number) => {
    const lines = Math.ceil((shortest + mats + Gap.atPhoto) / leading);
    const photoHeight = lines * leading - Gap.atPhoto - mats;
    if (photoHeight > tallest) return;
    const body = bodyOf(brief, voice, width, 1, { lines, measure: column / voice.size });
    if (!body || body.rows < lines) return;
    shortest = tallest = photoHeight;
    for (const head of heads) offer('around', head, body, head.height + Gap.atPhoto + body.height);
    sizePhoto(photoWidth);
  };

  const narrowest = NARROWEST_COLUMN * brief.label;
  for (let across = Math.sqrt(least * aspect); ; across *= WIDTH_STEP) {
    sizePhoto(across);
    const column = width - across - mats - Gap.besidePhoto;
    if (column < narrowest || shortest + mats > ceiling) break;
    if (tallest + mats + heads[heads.length - 1]!.height + OVERHANG < floor && !brief.loose)
      continue;

    const reach = tallest + mats + OVERHANG;
    let narrowHeads: Head[] | undefined;
    for (const body of bodiesFor(brief, column)) {
      if (body.height > reach) {
        if (body.columns === 1 && !body.voice.initial) offerRunaround(body, column);
        continue;
      }
      const below = Gap.atPhoto + Math.max(body.height, shortest + mats);
      for (const head of heads) offer('banner', head, body, head.height + below);
      for (const head of (narrowHeads ??= headsFor(brief, column))) {
        const height = head.height + Gap.underHead + body.height;
        if (height <= reach) offer('beside', head, body, Math.max(height, shortest + mats));
      }
    }
  }
};
