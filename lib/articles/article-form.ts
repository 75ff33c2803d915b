// The composer's rules: what a form starts as, what is wrong with it, and the article it makes.
import { MaxLength } from '@/constants/limits';
import { PlaceText } from '@/constants/strings/articles';
import { dayIn, isDay, now, weekOf } from '@/lib/calendar';
import { lengthOf, tidy } from '@/lib/text';
import type { Article, ArticleEvent } from '@/types/articles';
import type { Day } from '@/types/calendar';
import type { ArticleForm, Manuscript, Writer } from '@/types/drafts';
import type { Family } from '@/types/family';

export const EARLIEST_EVENT_DATE: Day = '1900-01-01';

/** Pasted text can hold a NUL or half of a surrogate pair, and Postgres stores neither. */
const storable = (text: string) => tidy(text.replace(/[\0\ud800-\udfff]/gu, ''));

export const isMember = ({ members }: Family, id: string | null) =>
  members.some((member) => member.id === id);

/** The device's guess at what the server will stamp on a new post. */
export const bylineOf = ({ family, me }: Writer) => {
  const createdAt = now();
  const writtenOn = dayIn(family.timeZone, createdAt);
  const weekStart = weekOf(writtenOn);
  return { authorId: me.id, authorName: me.displayName, createdAt, writtenOn, weekStart };
};

/** The form for changing an article, or an empty one. */
export const formOf = (article: Article | null, { family, me }: Writer): ArticleForm => ({
  type: article?.event ? 'event' : 'status',
  headline: article?.headline ?? '',
  body: article?.body ?? '',
  photo: article?.photo ?? null,
  category: article?.event?.category ?? 'birthday',
  date: article?.event?.date ?? dayIn(family.timeZone),
  recorderId: article?.event ? article.event.recorderId : me.id,
});

const eventOf = ({ form, original }: Manuscript, { members }: Family): ArticleEvent => {
  const { category, date, recorderId } = form;
  const recorder = members.find(({ id }) => id === recorderId);
  const recorderName = recorder?.displayName ?? original?.event?.recorderName ?? null;
  return { category, date, recorderId, recorderName };
};

export const articleOf = (manuscript: Manuscript, writer: Writer): Article => {
  const { articleId, form, original } = manuscript;
  return {
    ...(original ?? bylineOf(writer)),
    id: articleId,
    headline: storable(form.headline) || null,
    body: storable(form.body),
    photo: form.photo,
    event: form.type === 'event' ? eventOf(manuscript, writer.family) : null,
  };
};

const contentOf = ({ headline, body, photo, event }: Article) =>
  JSON.stringify([headline, body, photo?.key, event?.category, event?.date, event?.recorderId]);

/** Whether closing the composer without a trace would lose anything. */
export const holdsWork = (manuscript: Manuscript, writer: Writer) => {
  const article = articleOf(manuscript, writer);
  return manuscript.original
    ? contentOf(article) !== contentOf(manuscript.original)
    : !!(article.headline || article.body || article.photo);
};

export const dateProblem = (date: Day, today: Day) => {
  if (!isDay(date) || date < EARLIEST_EVENT_DATE) return 'incomplete';
  return date > today ? 'future' : null;
};

/** An article that the press can set, however unfinished or overlong the form is. */
export const previewOf = (manuscript: Manuscript, writer: Writer) => {
  const { headline, body, date } = manuscript.form;
  const today = dayIn(writer.family.timeZone);
  const upTo = (text: string, most: number) => [...storable(text)].slice(0, most).join('');
  const form = {
    ...manuscript.form,
    headline: upTo(headline, MaxLength.headline),
    body: upTo(body, MaxLength.body) || PlaceText.standInBody,
    date: dateProblem(date, today) ? today : date,
  };
  return articleOf({ ...manuscript, form }, writer);
};

export const problemsOf = ({ form, original }: Manuscript, family: Family, today: Day) => {
  const isEvent = form.type === 'event';
  // An event may keep a recorder who has left since.
  const keepsRecorder = form.recorderId === original?.event?.recorderId;
  return {
    empty: storable(form.body) === '',
    tooLong: lengthOf(form.headline) > MaxLength.headline || lengthOf(form.body) > MaxLength.body,
    date: isEvent ? dateProblem(form.date, today) : null,
    recorderGone: isEvent && !keepsRecorder && !isMember(family, form.recorderId),
  } as const;
};

export type FormProblems = ReturnType<typeof problemsOf>;
