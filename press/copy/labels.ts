import { PaperText } from '@/constants/strings/paper';
import { asOneLine } from '@/press/copy/clean';
import { dayLabel, weekdayLabel } from '@/press/copy/dates';
import { headlineOf } from '@/press/copy/headline';
import type { Article, ArticleEvent } from '@/types/articles';

/** The small lines above and below an article. Each has several wordings, the longest first. */
export type Labels = { kicker: string[]; byline: string[] };

export const joined = (...parts: string[]) => parts.join(' · ');

const occasions = ({ category, date }: ArticleEvent) => {
  const name = PaperText.category[category];
  const short = dayLabel(date, { short: true });
  return [
    joined(name, `${weekdayLabel(date)}, ${dayLabel(date)}`),
    joined(name, short),
    `${name}\n${short}`,
  ] as const;
};

const recorders = ({ recorderName }: ArticleEvent) => {
  const name = asOneLine(recorderName ?? PaperText.formerMember);
  return [`${PaperText.recordedBy} ${name}`, `${PaperText.recordedBy}\n${name}`] as const;
};

type Credit = (name: string) => string;

const signed = ({ authorName, writtenOn }: Article, credit?: Credit): Labels => {
  const name = asOneLine(authorName);
  const day = weekdayLabel(writtenOn);
  const plain = [joined(name, day), `${name}\n${day}`];
  return { kicker: [], byline: credit ? [joined(credit(name), day), ...plain] : plain };
};

/** An event's category and date stand above its headline, as in a newspaper. */
export const newsLabels = (article: Article, credit?: Credit): Labels =>
  article.event
    ? { kicker: [...occasions(article.event)], byline: [...recorders(article.event)] }
    : signed(article, credit);

/** Everything stands at the foot, as under a snapshot. */
export const captionLabels = (article: Article): Labels => {
  if (!article.event) return signed(article);
  const [, occasion, broken] = occasions(article.event);
  const [credit, brokenCredit] = recorders(article.event);
  const stacked = [
    `${occasion}\n${credit}`,
    `${occasion}\n${brokenCredit}`,
    `${broken}\n${brokenCredit}`,
  ];
  return { kicker: [], byline: [joined(occasion, credit), ...stacked] };
};

/** The whole article, for a screen reader. */
export const spokenOf = (article: Article) => {
  const { kicker, byline } = newsLabels(article, PaperText.by);
  return [headlineOf(article), kicker[0], byline[0], article.body].filter(Boolean).join('. ');
};
