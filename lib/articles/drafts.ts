// What drafts mean for the articles that a screen shows.
import type { Article } from '@/types/articles';
import type { Day } from '@/types/calendar';
import type { Draft, Entry } from '@/types/drafts';

/** Whether the draft's photo is on this device, waiting to be uploaded. */
export const bringsPhoto = ({ intent, photoChanged }: Draft) => intent === 'post' || photoChanged;

/** A stranded draft has no post to go to. Its words can only be sent as a new article. */
export const isStranded = ({ failure }: Draft) =>
  failure === 'deleted' || failure === 'other_family';

/** A photo that was already on the server is out of reach along with its post. */
export const strand = (draft: Draft, failure: 'deleted' | 'other_family'): Draft => ({
  ...draft,
  failure,
  article: bringsPhoto(draft) ? draft.article : { ...draft.article, photo: null },
});

export const seenFrom = (familyId: string, draft: Draft) =>
  draft.familyId === familyId ? draft : strand(draft, 'other_family');

/** An account's drafts as they stand in its present family, oldest first. */
export const draftsFor = (familyId: string, drafts: Iterable<Draft>) =>
  [...drafts]
    .filter((draft) => draft.familyId === familyId || draft.intent !== 'delete')
    .map((draft) => seenFrom(familyId, draft))
    .sort((a, b) => Date.parse(a.queuedAt) - Date.parse(b.queuedAt));

/** An article that the server does not have will join the current week, whenever it was written. */
export const weekOfDraft = (draft: Draft, thisWeek: Day) =>
  draft.intent === 'post' || isStranded(draft) ? thisWeek : draft.article.weekStart;

/** The article with the parts that a writer controls taken from another. */
export const withContent = (article: Article, { headline, body, photo, event }: Article) => ({
  ...article,
  headline,
  body,
  photo,
  event,
});

/** One article with its draft laid over it. There is none while its deletion is on the way. */
export const entryOf = (published?: Article, draft?: Draft): Entry | undefined => {
  if (!draft) return published && { article: published };
  if (draft.intent === 'delete' && !draft.failure) return undefined;
  return { article: published ? withContent(published, draft.article) : draft.article, draft };
};

/** A week's articles, newest first, as they will be once the queue is empty. */
export const entriesOf = (
  published: readonly Article[],
  drafts: readonly Draft[],
  { week, thisWeek }: { week: Day; thisWeek: Day },
) => {
  const unmatched = new Map(drafts.map((draft) => [draft.article.id, draft]));
  const known = published.map((article) => {
    const draft = unmatched.get(article.id);
    unmatched.delete(article.id);
    return entryOf(article, draft);
  });
  const unknown = [...unmatched.values()]
    .filter((draft) => weekOfDraft(draft, thisWeek) === week)
    .map((draft) => entryOf(undefined, draft));
  return [...unknown.reverse(), ...known].filter((entry) => entry !== undefined);
};
