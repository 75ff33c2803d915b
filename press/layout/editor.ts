// Decides what each article on a page should be: its share of the page, its type and its photo.
import { STANDARD_PRINT } from '@/press/design';
import type { Brief } from '@/press/layout/brief';
import { COLUMNS, type Grid } from '@/press/layout/grid';
import { isQuote, isShort, SHORT_TEXT } from '@/press/layout/story';
import { quoteScale, quoteVoices, textVoices } from '@/press/layout/voices';
import { PAGE_AREA } from '@/press/page';
import { lengthOf, type Galley } from '@/press/type/measure';
import { ladder } from '@/press/type/wrap';

/** A page with so few articles, or with this many times the room that they want, is a poster. */
const POSTER = { articles: 2, room: 1.5, roomForQuotes: 1.1, headline: 68 };
/** In standard print: for one article, for two, and for more. */
const LARGEST_BODY = [52, 44, 38];
const SMALLEST_BODY = [38, 30];
const LARGEST_HEADLINE = 112;
const LARGEST_LABEL = 30;
/** The lead's box is at least this many times the next largest: with a photo, and without. */
const LEAD_MARGIN = { photo: 1.4, note: 0.85 };

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const roomOn = (grid: Grid) => grid.rows * grid.row * COLUMNS * grid.column;

/** Roughly, with the ragged edge and each paragraph's short last line. */
const typeArea = (galley: Galley, size: number, leading: number) =>
  (lengthOf(galley) * 1.08 + 5 * galley.stops.length) * size * size * leading;

type Sizes = { body: number; headline: number; photo: number };

const boxArea = ({ story, design, inset, label }: Brief, { body, headline, photo }: Sizes) => {
  const labels = (story.kickers.length > 0 ? 2 : 1) * 24 * label * label;
  const mat = (design.photos.mat ?? 0) + 6;
  const side = Math.sqrt(
    typeArea(story.body, body, design.type.body.leading) +
      typeArea(story.headline, headline, design.type.headline.leading * 0.85) +
      labels +
      (story.aspect > 0 ? photo + 4 * mat * Math.sqrt(photo) : 0),
  );
  return (side + 2 * inset.x + design.gap) * (side + inset.top + inset.bottom + design.gap);
};

/** What an article would like, on a page whose text has this size. Photos grow faster than type. */
const wishOf = (
  { story, design: { photos, headlines } }: Brief,
  lead: boolean,
  size: number,
): Sizes => {
  const growth = size / story.print.body;
  // In large print the text is half as large again, but the page is no wider for a headline.
  const banner = headlines.lead * Math.sqrt(STANDARD_PRINT.body / story.print.body);
  return {
    body: size * (isQuote(story) ? quoteScale(story) : 1) * (lead && story.aspect === 0 ? 1.2 : 1),
    headline: size * (lead ? Math.max(headlines.usual * 1.25, banner) : headlines.usual),
    photo: (lead ? photos.lead : photos.usual) * PAGE_AREA * growth * growth * growth,
  };
};

/** The largest size of text at which every article still gets all that it would like. */
export const bodySizeFor = (tight: Brief[], grid: Grid) => {
  const wanted = (size: number) =>
    sum(tight.map((brief, index) => boxArea(brief, wishOf(brief, index === 0, size))));
  const least = tight[0]!.story.print.body;
  const most = LARGEST_BODY[Math.min(2, tight.length - 1)]! + (least - STANDARD_PRINT.body) * 0.75;
  let size = Math.max(least, SMALLEST_BODY[tight.length - 1] ?? 0);
  while (size + 1 <= most && wanted(size + 1) <= roomOn(grid)) size++;
  return size;
};

/** Shares out the page. When it is crowded, every article gives up the same part of its wish. */
const grant = (tight: Brief[], room: number, size: number, leastHeadline: number) => {
  const wishes = tight.map((brief, index) => wishOf(brief, index === 0, size));
  const wanted = tight.map((brief, index) => boxArea(brief, wishes[index]!));
  const needed = tight.map((brief) =>
    boxArea(brief, { body: size, headline: leastHeadline, photo: brief.photo.least }),
  );
  const margin = tight[0]!.story.aspect > 0 ? LEAD_MARGIN.photo : LEAD_MARGIN.note;
  const raise = Math.max(0, margin * Math.max(0, ...wanted.slice(1)) - wanted[0]!);
  wanted[0]! += raise;
  wishes[0]!.photo += raise;

  const plenty = (room - sum(needed)) / (sum(wanted) - sum(needed));
  const part = (need: number, wish: number, most = 1) =>
    need + (wish - need) * Math.max(0.2, Math.min(most, plenty));
  const shares = tight.map((_, index) => part(needed[index]!, wanted[index]!));
  return {
    spare: Math.max(1, room / sum(wanted)),
    shares: shares.map((share) => (share * room) / sum(shares)),
    photos: tight.map(({ photo }, index) => part(photo.least, wishes[index]!.photo, 1.5)),
    headlines: wishes.map(({ headline }) => (part(leastHeadline, headline) + headline) / 2),
  };
};

/** Briefs for a page whose text is set at `size`. */
export const briefsAt = (tight: Brief[], grid: Grid, size: number) => {
  const { design } = tight[0]!;
  const leastHeadline = Math.round(size * design.headlines.least);
  const { spare, shares, photos, ...granted } = grant(tight, roomOn(grid), size, leastHeadline);
  const swell = Math.sqrt(spare);
  const headlines = granted.headlines.map((each, index) =>
    Math.round(Math.min(LARGEST_HEADLINE * (index === 0 ? 1 : 0.65), each * swell)),
  );
  const alone = tight.length === 1;
  const few = tight.length <= POSTER.articles;
  const allQuotes = tight.every(({ story }) => isQuote(story));
  const poster = few || spare > (allQuotes ? POSTER.roomForQuotes : POSTER.room);

  // The lines between the lead and the rest, for headlines and for photos.
  const topHeadline =
    tight.length > 1 ? Math.round(headlines[1]! * 0.75 + headlines[0]! * 0.25) : 0;
  const [leadPictured, ...pictured] = tight.map(({ story }) => story.aspect > 0);
  const rivalled = leadPictured && pictured.includes(true);
  const topPhoto = rivalled ? photos[0]! * 0.6 + photos[1]! * 0.4 : 0;

  return tight.map((smallest, index) => {
    const { story } = smallest;
    const lead = index === 0;
    const quote = isQuote(story);
    const framed = alone ? story.aspect === 0 : quote && poster && lead;
    // In a frame the quote is the display type, and its headline only introduces it.
    const introduces = framed && quote && story.article !== null;
    const ideal = Math.min(
      headlines[index]!,
      introduces ? Math.max(POSTER.headline, topHeadline + 2) : Infinity,
    );
    const displayed = alone ? isShort(story) : quote && poster;
    const label = Math.max(smallest.label, Math.min(LARGEST_LABEL, Math.round(size * 0.58)));
    const brief: Brief = {
      ...smallest,
      lead,
      poster,
      loose: few,
      centred: (framed ? isShort(story, 2 * SHORT_TEXT) : displayed) || smallest.centred,
      inset: framed ? design.insets.poster : smallest.inset,
      badge: Math.round((smallest.badge * label) / smallest.label),
      label,
      share: shares[index]!,
      headline: {
        rungs: ladder(story.headline, 4),
        least: Math.min(leastHeadline, ideal),
        ideal,
        most: lead
          ? Math.min(LARGEST_HEADLINE, Math.round(ideal * (introduces ? 1.15 : 1.4)))
          : topHeadline,
        rival: lead ? topHeadline + 2 : 0,
      },
      photo: {
        ...smallest.photo,
        ideal: photos[index]!,
        rival: lead || rivalled ? topPhoto : Infinity,
      },
    };
    brief.voices = quote ? quoteVoices(brief, size, swell) : textVoices(brief, size);
    return brief;
  });
};
