import { PaperText } from '@/constants/strings/paper';
import { asOneLine, asParagraphs } from '@/press/copy/clean';
import { headlineOf } from '@/press/copy/headline';
import type { Design, Print } from '@/press/design';
import { galleyOf } from '@/press/type/lines';
import { lengthOf, type Galley } from '@/press/type/measure';
import { wrap, type Wrap } from '@/press/type/wrap';
import type { Article } from '@/types/articles';

/** An article, measured in a design's faces. */
export type Story = {
  /** Null for the notice on a page with no articles. */
  article: Article | null;
  rank: number;
  /** Each wording, unbroken. */
  kickers: Wrap[];
  headline: Galley;
  body: Galley;
  bylines: Wrap[];
  /** The photo's width over its height, or 0 without a photo. */
  aspect: number;
  print: Print;
};

/** In ems: about 130 letters. */
export const SHORT_TEXT = 62;

export const isShort = ({ body }: Story, most = SHORT_TEXT) =>
  lengthOf(body) < most && body.stops.length < 4;

/** A short note with no photo is set as a quote. */
export const isQuote = (story: Story) => story.aspect === 0 && isShort(story);

export const storyOf = (article: Article, rank: number, design: Design, print: Print): Story => {
  const { type } = design;
  const { kicker, byline } = design.labels(article);
  return {
    article,
    rank,
    kickers: kicker.map((text) => wrap(galleyOf(text, type.kicker), Infinity)),
    headline: galleyOf(asOneLine(headlineOf(article)), type.headline),
    body: galleyOf(asParagraphs(article.body), type.body),
    bylines: byline.map((text) => wrap(galleyOf(text, type.byline), Infinity)),
    aspect: article.photo ? article.photo.width / article.photo.height : 0,
    print,
  };
};

export const emptyNotice = ({ type }: Design, print: Print): Story => ({
  article: null,
  rank: 0,
  kickers: [],
  headline: galleyOf(PaperText.empty.headline, type.headline),
  body: galleyOf(PaperText.empty.body, type.body),
  bylines: [],
  aspect: 0,
  print,
});
