import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';

import { PhotoLimits } from '@/constants/limits';
import { runCloseJob } from '@/dev/backend/clock';
import { callFunction, createFamily, postArticle, uploadPhoto } from '@/dev/backend/people';

import {
  backend,
  deletePost,
  editPost,
  filesOf,
  outcome,
  photo,
  service,
  sql,
  storedFiles,
} from './support/server';

let familyId, editor, ken;

beforeEach(async () => {
  const family = await createFamily(backend, { names: ['Yuki', 'Ken'] });
  [familyId, editor, ken] = [family.id, family.editor, family.members[0]];
});

const sign = (person, key) => person.client.storage.from('photos').createSignedUrl(key, 60);

const sweepWholeBucket = async () => {
  const midway = `select from private.settings where last_swept_id > lpad('', 32, '0')::uuid`;
  await sql('update private.settings set last_swept_id = default');
  do await service.rpc('tidy_up').throwOnError();
  while ((await sql(midway)).length > 0);
};

it('serves a photo by signed link, and by no other address', async () => {
  const { photo_key } = await postArticle(ken, familyId, {}, photo);
  const { signedUrl } = (await sign(editor, photo_key)).data;
  expect(Buffer.from(await (await fetch(signedUrl)).arrayBuffer())).toEqual(photo.full);

  const { publicUrl } = editor.client.storage.from('photos').getPublicUrl(photo_key).data;
  expect((await fetch(publicUrl)).ok).toBe(false);
  expect((await fetch(signedUrl.split('?')[0])).ok).toBe(false);
});

it('refuses a photo key that is not a pair of files in the post’s own folder', async () => {
  const theirs = await postArticle(editor, familyId, {}, photo);
  const mine = await postArticle(ken, familyId, {}, photo);
  const use = (photo_key) => outcome(editPost(ken, mine, { photo_key }));

  expect(await use(theirs.photo_key)).toBe('invalid_input');
  expect(await use(mine.photo_key.replace(familyId, randomUUID()))).toBe('invalid_input');
  expect(await use(mine.photo_key.replace('.jpg', '-small.jpg'))).toBe('invalid_input');
  expect(await use(`${familyId}/${mine.id}/../../${theirs.photo_key}`)).toBe('invalid_input');
  expect(await use(`${familyId}/${mine.id}/${randomUUID()}.jpg`)).toBe('photo_missing');

  const borrowed = { photo_key: theirs.photo_key, photo_w: 40, photo_h: 30 };
  expect(await outcome(postArticle(ken, familyId, borrowed))).toBe('invalid_input');

  const half = await uploadPhoto(ken, familyId, mine.id, photo);
  await service.storage.from('photos').remove(filesOf(half).slice(0, 1));
  expect(await use(half.photo_key)).toBe('photo_missing');
});

it('refuses a photo size that the app never makes', async () => {
  const send = (size) => outcome(postArticle(ken, familyId, size, photo));
  const longest = PhotoLimits.longestEdge.full;
  expect(await send({ photo_w: longest })).toBe('ok');
  expect(await send({ photo_w: longest + 1 })).toBe('invalid_input');
  expect(await send({ photo_h: 0 })).toBe('invalid_input');
});

it('prunes a replaced photo, then a removed one', async () => {
  const post = await postArticle(ken, familyId, {}, photo);
  const prune = () => callFunction(ken, 'prune-photos', { familyId, postId: post.id });

  const replacement = await uploadPhoto(ken, familyId, post.id, photo);
  await editPost(ken, post, replacement);
  await prune();
  expect(await storedFiles(familyId)).toEqual(filesOf(replacement));

  await editPost(ken, post, { photo_key: null, photo_w: null, photo_h: null });
  await prune();
  expect(await storedFiles(familyId)).toEqual([]);
});

it('hides a deleted post’s photo at once, and removes it when the deletion is tried again', async () => {
  const post = await postArticle(ken, familyId, {}, photo);
  await service
    .rpc('delete_post', { p_user_id: editor.id, p_family_id: familyId, p_post_id: post.id })
    .throwOnError();
  expect(await storedFiles(familyId)).toEqual(filesOf(post));
  expect((await sign(editor, post.photo_key)).data).toBeNull();

  await deletePost(editor, post);
  expect(await storedFiles(familyId)).toEqual([]);
});

it('lets only the uploader clear the files of a post that never arrived, even once removed', async () => {
  const unsent = { id: randomUUID(), family_id: familyId };
  const uploaded = await uploadPhoto(ken, familyId, unsent.id, photo);

  await deletePost(editor, unsent);
  expect(await storedFiles(familyId)).toEqual(filesOf(uploaded));

  await callFunction(editor, 'remove-member', { userId: ken.id });
  await deletePost(ken, unsent);
  expect(await storedFiles(familyId)).toEqual([]);
});

it('sweeps day-old files that no post refers to, and lets a late draft upload them again', async () => {
  const post = await postArticle(ken, familyId, {}, photo);
  const lateId = randomUUID();
  const late = await uploadPhoto(ken, familyId, lateId, photo);
  await uploadPhoto(ken, familyId, post.id, photo);
  await sql(
    `update storage.objects set created_at = now() - interval '25 hours' where starts_with(name, $1)`,
    familyId,
  );
  const onItsWay = await uploadPhoto(ken, familyId, randomUUID(), photo);

  // A file that the sweep has listed but not yet removed is as good as gone.
  await sweepWholeBucket();
  const sendLate = () => outcome(postArticle(ken, familyId, { id: lateId, ...late }));
  expect(await sendLate()).toBe('photo_missing');

  await runCloseJob(backend);
  expect(await storedFiles(familyId)).toEqual([...filesOf(post), ...filesOf(onItsWay)].sort());

  for (const name of filesOf(late)) {
    await ken.client.storage.from('photos').upload(name, photo.full, { contentType: 'image/jpeg' });
  }
  expect(await sendLate()).toBe('ok');
});
