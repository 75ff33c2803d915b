import { articleOf, formOf } from '@/lib/articles/article-form';
import { queueAsNew, queueEdit, queuePost } from '@/lib/articles/draft-queue';
import { isStranded, seenFrom } from '@/lib/articles/drafts';
import { newId } from '@/lib/articles/new-id';
import { photoForPost } from '@/lib/articles/photo-names';
import { draftStore, manuscriptStore } from '@/lib/articles/unsent-stores';
import type { Article } from '@/types/articles';
import type { Manuscript, Writer } from '@/types/drafts';

export const beginManuscript = (original: Article | null, writer: Writer): Manuscript => {
  const id = original?.id ?? newId();
  return { id, articleId: id, form: formOf(original, writer), original };
};

/** Two tabs may take up the same half-written article. Each gets a post of its own to save to. */
export const resumeManuscript = (manuscript: Manuscript, { family }: Writer): Manuscript => {
  if (manuscript.original) return manuscript;
  const { form } = manuscript;
  const articleId = newId();
  const photo = form.photo && photoForPost(form.photo, family.id, articleId);
  return { ...manuscript, articleId, form: { ...form, photo } };
};

/** Moves a manuscript into the queue, and says whether it makes a new article. */
export const saveManuscript = async (manuscript: Manuscript, writer: Writer) => {
  const { original } = manuscript;
  const article = articleOf(manuscript, writer);
  const draft = draftStore.getState().items.get(article.id);
  const stranded = !!draft && isStranded(seenFrom(writer.family.id, draft));

  if (stranded) await queueAsNew(writer, article);
  else if (original) await queueEdit(writer, article, original);
  else await queuePost(writer, article);

  // The article is safe by now, so nothing waits for this, and its failing asks for no second Save.
  void manuscriptStore.remove(writer.me.id, manuscript.id).catch(() => {});
  return { isNew: stranded || !original };
};
