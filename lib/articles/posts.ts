// Every call here is safe to repeat, because any reply may be lost after the server has acted.
import { bringsPhoto } from '@/lib/articles/drafts';
import { PHOTO_BUCKET, unsentPhotos } from '@/lib/articles/photo-files';
import { bucketPath, PHOTO_SIZES, unsentName } from '@/lib/articles/photo-names';
import { photoColumns, textColumns } from '@/lib/articles/post-row';
import { Failure, reasonOf } from '@/lib/failure';
import { callFunction, request } from '@/lib/request';
import type { Draft } from '@/types/drafts';
import type { FailureReason } from '@/types/failures';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const tolerate = (reason: FailureReason) => (error: unknown) => {
  if (reasonOf(error) !== reason) throw error;
  return null;
};

const uploadPhoto = async (key: string, accountId: string) => {
  for (const size of PHOTO_SIZES) {
    const bytes = await unsentPhotos.read(unsentName(key, size));
    // A file leaves the device once it has been sent. The server refuses the post if it was not.
    if (!bytes) continue;
    try {
      await request(
        ({ storage }) =>
          storage
            .from(PHOTO_BUCKET)
            .upload(bucketPath(key, size), bytes, { contentType: 'image/jpeg' }),
        accountId,
      ).catch(tolerate('duplicate'));
    } catch (error) {
      // The bucket gives no reason, and there is only one for refusing a post's own author.
      throw reasonOf(error) === 'not_allowed' ? new Failure('not_a_member', error) : error;
    }
  }
};

const insertPost = ({ familyId, article }: Draft, accountId: string) => {
  const content = { ...textColumns(article), ...photoColumns(article) };
  const row = { id: article.id, family_id: familyId, ...content };
  return request((client) => client.from('posts').insert(row).select().single(), accountId);
};

const updatePost = async ({ article, photoChanged }: Draft, accountId: string) => {
  // An untouched photo is left out, in case it has been replaced from another device.
  const columns = { ...textColumns(article), ...(photoChanged && photoColumns(article)) };
  const [row] = await request(
    (client) => client.from('posts').update(columns).eq('id', article.id).select(),
    accountId,
  );
  return row ?? null;
};

/** Null when there is no such post to be seen. */
export const fetchPost = async (id: string, accountId?: string) => {
  if (!UUID.test(id)) return null;
  const [row] = await request((client) => client.from('posts').select().eq('id', id), accountId);
  return row ?? null;
};

const addressOf = ({ familyId, article }: Draft) => ({ familyId, postId: article.id });

/** Whether the draft holds words that an earlier send of it would not have carried. */
export const isCorrection = ({ intent, revision }: Draft) =>
  intent === 'edit' || (intent === 'post' && revision > 0);

const writePost = async (draft: Draft, accountId: string) => {
  if (draft.intent === 'post') {
    const row = await insertPost(draft, accountId).catch(tolerate('duplicate'));
    if (row) return row;
  }
  return isCorrection(draft)
    ? updatePost(draft, accountId)
    : fetchPost(draft.article.id, accountId);
};

/** Brings the server into line with a draft. Returns the post's row, or null if it is deleted. */
export const sendDraft = async (draft: Draft, accountId: string) => {
  if (draft.intent === 'delete') {
    await callFunction('delete-post', addressOf(draft), accountId);
    return null;
  }
  const { photo } = draft.article;
  if (photo && bringsPhoto(draft)) await uploadPhoto(photo.key, accountId);
  const row = await writePost(draft, accountId);
  // With no row, this also tells the two causes apart: it refuses someone who has been removed.
  if (draft.photoChanged || !row) {
    await callFunction('prune-photos', addressOf(draft), accountId).catch(tolerate('not_allowed'));
  }
  return row;
};
