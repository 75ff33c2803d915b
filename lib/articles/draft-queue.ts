// What a writer can ask of the queue. Each call resolves once the device has stored the request.
import { bylineOf, isMember } from '@/lib/articles/article-form';
import { isStranded, seenFrom } from '@/lib/articles/drafts';
import { newId } from '@/lib/articles/new-id';
import { photoForPost } from '@/lib/articles/photo-names';
import { draftStore } from '@/lib/articles/unsent-stores';
import { now } from '@/lib/calendar';
import type { Article } from '@/types/articles';
import type { Draft, Writer } from '@/types/drafts';

const enqueue = (
  { family, me }: Writer,
  intent: Draft['intent'],
  article: Article,
  photoChanged = false,
) =>
  draftStore.change(me.id, article.id, (earlier) => ({
    familyId: family.id,
    // Until a post is known to have arrived, its edit has to be able to create it.
    intent: intent === 'edit' && earlier?.intent === 'post' ? 'post' : intent,
    article,
    photoChanged: photoChanged || !!earlier?.photoChanged,
    revision: earlier ? earlier.revision + 1 : 0,
    queuedAt: earlier?.queuedAt ?? now(),
    attempts: 0,
    failure: null,
  }));

export const queuePost = (writer: Writer, article: Article) => enqueue(writer, 'post', article);

export const queueEdit = (writer: Writer, article: Article, original: Article) =>
  enqueue(writer, 'edit', article, article.photo?.key !== original.photo?.key);

export const queueDelete = (writer: Writer, article: Article) => enqueue(writer, 'delete', article);

/** Sends a stranded draft's article to the writer's present family, under a new id. */
export const queueAsNew = async (writer: Writer, article: Article) => {
  const { family, me } = writer;
  const { photo, event } = article;
  const id = newId();
  const needsRecorder = event && !isMember(family, event.recorderId);
  await queuePost(writer, {
    ...article,
    ...bylineOf(writer),
    id,
    photo: photo && photoForPost(photo, family.id, id),
    event: needsRecorder ? { ...event, recorderId: me.id, recorderName: me.displayName } : event,
  });
  await draftStore.remove(me.id, article.id);
};

export const retryDraft = ({ me }: Writer, { article }: Draft) =>
  draftStore.change(
    me.id,
    article.id,
    (stored) => stored && { ...stored, attempts: 0, failure: null },
  );

export const discardDraft = ({ family, me }: Writer, { article }: Draft) =>
  draftStore.change(me.id, article.id, (stored) => {
    if (stored?.intent !== 'post' || isStranded(seenFrom(family.id, stored))) return undefined;
    // The post or its photo may have arrived with only the reply lost, so it is withdrawn.
    const revision = stored.revision + 1;
    return { ...stored, intent: 'delete', revision, attempts: 0, failure: null };
  });
