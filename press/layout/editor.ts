// Decides what each article on a page should be: its share of the page, its type and its photo.
import type { Design } from '@/press/design';
import type { Brief, Voice } from '@/press/layout/brief';
import { COLUMNS, type Grid } from '@/press/layout/grid';
import type { Story } from '@/press/layout/story';
import { PAGE_AREA } from '@/press/page';
import { galleyOf } from '@/press/type/lines';
import type { Galley } from '@/press/type/measure';
import { ladder } from '@/press/type/wrap';

/** A page with no more articles than this sets them as display pieces. */
const POSTER_ARTICLES = 2;
/** In ems: about 130 letters. A note this short, with no photo, is set as a quote. */
const QUOTE_LENGTH = 62;
/** By the number of articles on the page. */
const LARGEST_BODY = [0, 56, 44, 36, 34, 32, 30, 28];
const LARGEST_QUOTE = [0, 190, 130, 84, 72, 64, 60, 56];
const LARGEST_HEADLINE = 112;
const POSTER_HEADLINE = 68;

const lengthOf = ({ rights }: Galley) => rights[rights.length - 1]!;

const isQuote = ({ aspect, body }: Story) =>
  aspect === 0 && lengthOf(body) < QUOTE_LENGTH && body.stops.length < 4;

/** Roughly, with the ragged edge and each paragraph's short last line. */
const typeArea = (galley: Galley, size: number, leading: number) =>
  (lengthOf(galley) * 1.08 + 5 * galley.stops.length) * size * size * leading;

type Sizes = { body: number; headline: number; photo: number };

const areaOf = ({ story, design, inset }: Brief, { body, headline, photo }: Sizes) => {
  const labels = (story.kickers.length > 0 ? 2 : 1) * 24 * story.print.label * story.print.label;
  const mat = (design.photos.mat ?? 0) + 6;
  const side = Math.sqrt(
    typeArea(story.body, body, design.type.body.leading) +
      typeArea(story.headline, headline, design.type.headline.leading * 0.85) +
      labels +
      (story.aspect > 0 ? photo + 4 * mat * Math.sqrt(photo) : 0),
  );
  return (side + 2 * inset.x + design.gap) * (side + inset.top + inset.bottom + design.gap);
};

/** Photos grow faster than type does, as a page gets roomier. */
const wishOf = ({ story, design }: Brief, lead: boolean, size: number): Sizes => {
  const growth = size / story.print.body;
  const { photos, headlines } = design;
  const swell = isQuote(story) ? 1.25 : 1;
  return {
    body: size * swell * (lead && story.aspect === 0 ? 1.2 : 1),
    headline: size * (lead ? leadRatio(design, story) : headlines.usual),
    photo: (lead ? photos.lead : photos.usual) * PAGE_AREA * growth * growth * growth,
  };
};

/** In large print the body is half as large again, but the page is no wider for the headline. */
const leadRatio = ({ headlines }: Design, { print }: Story) =>
  Math.max(headlines.usual * 1.2, headlines.lead * Math.sqrt(24 / print.body));

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const roomOn = (grid: Grid) => grid.rows * grid.row * COLUMNS * grid.column;

/** The largest body size at which every article still gets all that it would like. */
export const bodySizeFor = (tight: Brief[], grid: Grid) => {
  const wanted = (size: number) =>
    sum(tight.map((brief, index) => areaOf(brief, wishOf(brief, index === 0, size))));
  const least = tight[0]!.story.print.body;
  const most = LARGEST_BODY[tight.length]! + Math.max(0, least - 24);
  let size = least;
  while (size < most && wanted(size + 1) <= roomOn(grid)) size++;
  return size;
};

/** J and Q would hang into the line below. */
const DROP_CAP_START = /^[A-IK-PR-Z][a-z]/;
const DROP_CAP_LENGTH = 45;

const textVoices = ({ story, design }: Brief, lead: boolean, size: number, count: number) => {
  const { body, aspect, print } = story;
  const style = design.type.body;
  const plain: Voice = { galley: body, style, size, initial: null, cost: 0 };
  const resized = (times: number, cost: number) => ({
    ...plain,
    size: Math.round(size * times),
    cost,
  });
  const free = count <= POSTER_ARTICLES;

  const voices = [plain, resized(1.15, lead || free ? 0.1 : 0.9)];
  if (free || (lead && aspect === 0)) voices.push(resized(1.32, 0.3));
  if (free) voices.push(resized(0.92, 0.3), resized(0.8, 1.2), resized(0.68, 3));
  // A few words under a photo can be a caption in display type.
  if (aspect > 0 && lengthOf(body) < QUOTE_LENGTH / (free ? 1 : 2)) {
    const caption = { style: design.type.quote, galley: galleyOf(body.text, design.type.quote) };
    voices.push({ ...resized(1.5, 0.8), ...caption });
    if (free || lead) voices.push({ ...resized(2.1, 1), ...caption });
  }

  const sized = voices.filter((voice) => voice.size >= print.body);
  const opening = body.rights[body.stops[0]! - 1]!;
  if (!lead || !design.dropCap || opening < DROP_CAP_LENGTH || !DROP_CAP_START.test(body.text)) {
    return sized;
  }
  const parts = {
    initial: galleyOf(body.text[0]!, design.type.headline),
    galley: galleyOf(body.text.slice(1), style),
  };
  return [
    ...sized.map((voice) => (voice.style === style ? { ...voice, ...parts } : voice)),
    { ...plain, cost: 0.8 },
  ];
};

const QUOTE_STEP = 1.13;

const quoteVoices = ({ story, design }: Brief, size: number, count: number) => {
  const style = design.type.quote;
  const galley = galleyOf(story.body.text, style);
  // The notice on an empty page must not shout down its own headline.
  const most = story.article ? Math.max(size, LARGEST_QUOTE[count]!) : size;
  const voices: Voice[] = [];
  for (let next = size; next <= most; next = Math.round(next * QUOTE_STEP)) {
    voices.push({ galley, style, size: next, initial: null, cost: next === size ? 0.2 : 0 });
  }
  return voices;
};

/** Briefs for a page whose text is set at `size`. On a crowded page, all give up part of their wish. */
export const briefsAt = (tight: Brief[], grid: Grid, size: number) => {
  const { design } = tight[0]!;
  const count = tight.length;
  const poster = count <= POSTER_ARTICLES;
  const leastHeadline = Math.round(size * design.headlines.least);
  const wishes = tight.map((brief, index) => wishOf(brief, index === 0, size));
  const wanted = tight.map((brief, index) => areaOf(brief, wishes[index]!));
  const needed = tight.map((brief) =>
    areaOf(brief, { body: size, headline: leastHeadline, photo: brief.photo.least }),
  );
  const plenty = (roomOn(grid) - sum(needed)) / (sum(wanted) - sum(needed));
  const granted = (need: number, wish: number, most = 1) =>
    need + (wish - need) * Math.max(0.15, Math.min(most, plenty));

  const shares = tight.map((_, index) => granted(needed[index]!, wanted[index]!));
  const photos = tight.map(({ photo }, index) => granted(photo.least, wishes[index]!.photo, 1.5));
  const headlines = wishes.map(({ headline }) =>
    Math.min(LARGEST_HEADLINE, Math.round((granted(leastHeadline, headline) + headline) / 2)),
  );
  // The line between the lead and the rest, for headlines and for photos.
  const topHeadline = count > 1 ? Math.round(headlines[1]! * 0.65 + headlines[0]! * 0.35) : 0;
  const rivalled =
    tight[0]!.story.aspect > 0 && tight.some(({ story }, i) => i > 0 && story.aspect > 0);
  const topPhoto = rivalled ? photos[0]! * 0.7 + photos[1]! * 0.3 : 0;

  return tight.map((brief, index): Brief => {
    const { story } = brief;
    const lead = index === 0;
    const quote = isQuote(story);
    const framed = poster && quote;
    // On a poster the quote is the display type, and its headline only introduces it.
    const ideal = Math.min(headlines[index]!, framed && story.article ? POSTER_HEADLINE : Infinity);
    return {
      ...brief,
      lead,
      poster,
      loose: poster,
      centred: framed || brief.centred,
      inset: framed ? design.insets.poster : brief.inset,
      badge: Math.round(brief.badge * (poster ? 1.6 : 1)),
      share: (shares[index]! * roomOn(grid)) / sum(shares),
      voices: quote ? quoteVoices(brief, size, count) : textVoices(brief, lead, size, count),
      headline: {
        rungs: ladder(story.headline, 4),
        least: Math.min(leastHeadline, ideal),
        ideal,
        most: lead ? Math.min(LARGEST_HEADLINE, Math.round(ideal * 1.35)) : topHeadline,
        rival: lead ? topHeadline + 2 : 0,
      },
      photo: {
        ...brief.photo,
        ideal: photos[index]!,
        rival: lead || rivalled ? topPhoto : Infinity,
      },
    };
  });
};
