import { asOneLine } from '@/press/copy/clean';
import { areaOf, type Design } from '@/press/design';
import { tightBrief, type Brief } from '@/press/layout/brief';
import { leastHeight } from '@/press/layout/least-rows';
import { KEPT } from '@/press/layout/shapes';
import type { Story } from '@/press/layout/story';
import { galleyOf } from '@/press/type/lines';
import { lengthOf } from '@/press/type/measure';

/** A sliver of a photo, such as 30:1, is as large as the page lets it be and no larger. */
const largestPhoto = ({ aspect }: Story, { areas: { front }, insets, photos }: Design) => {
  const width = front.width - 2 * (insets.photo.x + (photos.mat ?? 0));
  const height = front.height * 0.9;
  return aspect > 1 ? (width * width) / aspect : height * height * aspect * KEPT;
};

/**
 * An article at its smallest, made sure to fit a page alone. Typed lines are joined if they
 * must be. Only text that no page could hold, such as 400 emoji in large print, is set smaller.
 */
export const makeFit = (story: Story, design: Design, leastPhoto: number): Brief => {
  const { body, print } = story;
  const { width, height } = areaOf(design, story.rank === 0);
  const photo = story.aspect > 0 ? Math.min(leastPhoto, largestPhoto(story, design)) : leastPhoto;
  const brief = tightBrief(story, design, photo);

  const lines = body.stops.length + (lengthOf(body) * print.body) / width;
  const plainlyFits =
    photo === leastPhoto && lines * print.body < height / 5 && story.headline.widestPiece < 20;
  if (plainlyFits || leastHeight({ ...brief, loose: true }, width) <= height) return brief;

  const smaller = { body: print.body - 1, label: Math.min(print.label, print.body - 1) };
  const next =
    body.stops.length > 1
      ? { ...story, body: galleyOf(asOneLine(body.text), design.type.body) }
      : { ...story, print: smaller };
  return makeFit(next, design, leastPhoto);
};
