import type { Brief } from '@/press/layout/brief';
import { Cost, holeCost, missCost } from '@/press/layout/costs';
import { Gap, KEPT, type Shape } from '@/press/layout/shapes';

/** A shape at one height: the photo's size there, and the height that its text leaves over. */
export type Fit = { photoWidth: number; photoHeight: number; slack: number; underPhoto: number };

export const fitOf = ({ story, design }: Brief, shape: Shape, height: number): Fit => {
  const { form, head, body, tallest } = shape;
  const mats = 2 * (design.photos.mat ?? 0);
  const spare = height - head.height - body.height;
  let { photoWidth } = shape;
  let photoHeight = tallest;
  let slack = spare - (form === 'note' || form === 'beside' ? Gap.underHead : Gap.atPhoto);
  let underPhoto = 0;

  if (form === 'stack') {
    const room = slack - Gap.atPhoto - mats;
    if (room < tallest) photoHeight = room;
    if (room < shape.shortest) photoWidth = Math.min(photoWidth, (room * story.aspect) / KEPT);
    slack = room - photoHeight;
  } else if (form === 'beside' || form === 'banner') {
    const room = (form === 'beside' ? height : height - head.height - Gap.atPhoto) - mats;
    if (room < tallest) photoHeight = room;
    underPhoto = room - photoHeight;
  }
  return { photoWidth, photoHeight, slack, underPhoto };
};

/** In headline sizes. */
const GAP_GIVE = 0.6;

/** How much a shape's gaps and lines can open up before it shows. */
export const giveOf = ({ body, head, form }: Shape) => ({
  gaps: head.size * GAP_GIVE,
  lines: form === 'around' || body.voice.initial ? 0 : body.rows * body.leading * 0.07,
});

const photoCost = (brief: Brief, shape: Shape, { photoWidth, photoHeight, underPhoto }: Fit) => {
  const { ideal, rival } = brief.photo;
  const area = photoWidth * photoHeight;
  const stretch = photoWidth / photoHeight / brief.story.aspect;
  const crop = (1 - (stretch < 1 ? stretch : 1 / stretch)) / (1 - KEPT);
  let cost = crop * crop * Cost.fullCrop;
  if (area < ideal) cost += missCost(area, ideal);
  if (brief.lead ? area < rival : area > rival)
    cost += Cost.outshoneLead + 4 * missCost(area, rival);
  if (underPhoto > 0) {
    cost += underPhoto * photoWidth * 2 * Cost.blank + holeCost(photoWidth, underPhoto);
  }
  const sides = shape.photoWidth - photoWidth;
  if (sides > 1) {
    cost += sides * photoHeight * Cost.blank;
    cost += brief.poster ? 0.1 * holeCost(sides / 2, photoHeight) : Cost.narrowPhoto;
  }
  if (shape.form !== 'stack') cost += brief.design.photos.asideCost ?? 0;
  return shape.form === 'around' ? cost + Cost.runaround : cost;
};

/** Scores the ink of a shape at one height. */
export const costOf = (brief: Brief, shape: Shape, height: number) => {
  const { form, head, body } = shape;
  const fit = fitOf(brief, shape, height);
  const open = Math.max(0, fit.slack - head.size * GAP_GIVE);
  const joined = form === 'note' || form === 'beside';
  const side = joined && head.free < body.free ? head.free : body.free;
  const sideHeight = body.height + fit.slack + (joined ? head.height : 0);

  const holes = brief.centred
    ? 2 * Math.max(holeCost(side / 2, sideHeight), holeCost(body.width, open / 2))
    : Math.max(
        holeCost(side, sideHeight),
        holeCost(body.lastFree, body.leading + body.bylineHeight + open),
        holeCost(body.bylineFree, body.bylineHeight + open),
        holeCost(body.width, open),
      );
  return (
    head.cost +
    body.cost +
    (brief.poster && (brief.centred || form === 'stack') ? holes * 0.1 : holes) +
    (fit.slack + 2 * open) * body.width * 0.6 * Cost.blank +
    (form === 'note' ? 0 : photoCost(brief, shape, fit))
  );
};
