import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { addBackIssues } from '@/dev/backend/back-issues';
import { moveFamilyOn, runCloseJob } from '@/dev/backend/clock';
import {
  callFunction,
  createFamily,
  familyOf,
  postArticle,
  uploadPhoto,
} from '@/dev/backend/people';

import {
  backend,
  deletePost,
  editPost,
  filesOf,
  join,
  outcome,
  OUTING,
  photo,
  readIssues,
  readPost,
  service,
  sql,
  storedFiles,
  tablesMentioning,
} from './support/server';

const NAMES = ['Yuki', 'Ken', 'Mei'];

/** Runs `work` while Storage fails to remove any of a family's files. */
const withStorageFailing = async (familyId, work) => {
  await sql(`
    create schema outage;
    create function outage.fail() returns trigger language plpgsql as 'begin raise ''outage''; end';
    create trigger outage before delete on storage.objects
    for each row when (starts_with(old.name, '${familyId}')) execute function outage.fail()`);
  try {
    return await work();
  } finally {
    await sql('drop schema outage cascade');
  }
};

describe('leaving', () => {
  it('hands the editor’s role to the longest-standing member', async () => {
    const { id, editor, members } = await createFamily(backend, { names: NAMES });
    const post = await postArticle(editor, id, {}, photo);
    await callFunction(editor, 'leave-family');

    expect(await familyOf(editor)).toBeNull();
    expect(await familyOf(members[0])).toMatchObject({
      editorId: members[0].id,
      invite: { code: expect.any(String) },
      members: [
        { displayName: 'Ken', role: 'editor' },
        { displayName: 'Mei', role: 'member' },
      ],
    });
    expect(await readPost(members[1], post)).toEqual(post);
    expect(await storedFiles(id)).toEqual(filesOf(post));
  });

  it('replaces the code when a member is removed, once however often it is asked', async () => {
    const { inviteCode, editor, members } = await createFamily(backend, { names: NAMES });
    const remove = (person) =>
      outcome(callFunction(editor, 'remove-member', { userId: person.id }));
    await remove(members[0]);
    const { invite } = await familyOf(editor);

    expect(await join(members[0], inviteCode)).toBe('invalid_code');
    expect(await remove(members[0])).toBe('ok');
    expect(await remove(editor)).toBe('not_allowed');
    expect((await familyOf(editor)).invite).toEqual(invite);
  });

  it('deletes every row and file when all leave at once', async () => {
    const family = await createFamily(backend, { names: NAMES });
    // More files than one batch of removals.
    await addBackIssues(backend, family, 18, { photos: [photo], photosPerWeek: 6 });
    await uploadPhoto(family.editor, family.id, randomUUID(), photo);
    await deletePost(family.editor, await postArticle(family.editor, family.id));
    await moveFamilyOn(backend, family.id, 1);
    await callFunction(family.editor, 'close-overdue');
    await deletePost(family.editor, await postArticle(family.editor, family.id));

    await Promise.all(
      [family.editor, ...family.members].map((person) => callFunction(person, 'leave-family')),
    );
    expect(await tablesMentioning(family.id)).toEqual([]);
  });

  it.each([
    ['when tried again', (editor) => callFunction(editor, 'leave-family')],
    ['on schedule if nobody tries again', () => runCloseJob(backend)],
  ])('finishes an interrupted deletion %s', async (_, finish) => {
    const { id, editor } = await createFamily(backend);
    const post = await postArticle(editor, id, {}, photo);
    const interrupted = withStorageFailing(id, () => callFunction(editor, 'leave-family'));
    await expect(interrupted).rejects.toThrow('non-2xx');
    expect(await storedFiles(id)).toEqual(filesOf(post));

    await finish(editor);
    expect(await tablesMentioning(id)).toEqual([]);
  });
});

describe('deleting an account', () => {
  it('erases the person in every family that they were in, and nobody else’s work', async () => {
    const first = await createFamily(backend, { names: NAMES });
    const second = await createFamily(backend);
    const [ken] = first.members;
    await postArticle(ken, first.id, OUTING, photo);
    await deletePost(ken, await postArticle(ken, first.id));
    await uploadPhoto(ken, first.id, randomUUID(), photo);
    const recorded = await postArticle(
      first.editor,
      first.id,
      { ...OUTING, recorder_id: ken.id },
      photo,
    );
    await callFunction(first.editor, 'remove-member', { userId: ken.id });
    await join(ken, 'WRONG000');
    await join(ken, second.inviteCode);
    await postArticle(ken, second.id, {}, photo);

    await callFunction(ken, 'delete-account');

    expect(await tablesMentioning(ken.id)).toEqual([]);
    expect(await storedFiles(first.id)).toEqual(filesOf(recorded));
    expect(await storedFiles(second.id)).toEqual([]);
    expect(await readIssues(first.editor)).toMatchObject([
      { post_ids: [recorded.id], posts: [{ recorder_id: null, recorder_name: null }] },
    ]);
    const correction = { ...OUTING, recorder_id: null, body: 'Corrected.' };
    expect(await outcome(editPost(first.editor, recorded, correction))).toBe('ok');
    expect(await outcome(callFunction(ken, 'leave-family'))).toBe('not_signed_in');
  });

  it('leaves the editor’s family with its archive and a new editor', async () => {
    const family = await createFamily(backend, { names: NAMES });
    await addBackIssues(backend, family, 2, { articlesPerWeek: 3, photos: [photo] });
    await callFunction(family.editor, 'delete-account');

    const [ken] = family.members;
    expect(await tablesMentioning(family.editor.id)).toEqual([]);
    expect((await familyOf(ken)).editorId).toBe(ken.id);
    const counts = (await readIssues(ken)).map((issue) => [
      issue.number,
      issue.post_ids.length,
      issue.posts.length,
    ]);
    expect(counts).toEqual([
      [1, 2, 2],
      [2, 2, 2],
    ]);
  });

  it('keeps the sign-in until the files are gone, so that it can be tried again', async () => {
    const { id, editor } = await createFamily(backend);
    await postArticle(editor, id, OUTING, photo);
    const interrupted = withStorageFailing(id, () => callFunction(editor, 'delete-account'));
    await expect(interrupted).rejects.toThrow('non-2xx');
    expect(await tablesMentioning(editor.id)).toEqual([
      'auth.users',
      'private.discarded_photos',
      'storage.objects',
    ]);

    await callFunction(editor, 'delete-account');
    expect(await tablesMentioning(editor.id)).toEqual([]);
    expect(await tablesMentioning(id)).toEqual([]);
  });

  it('hands on the family of an account that the operator deletes', async () => {
    const { id, editor, members } = await createFamily(backend, { names: NAMES });
    await postArticle(editor, id, OUTING);
    expect((await service.auth.admin.deleteUser(editor.id)).error).toBeNull();

    expect(await tablesMentioning(editor.id)).toEqual([]);
    expect((await familyOf(members[0])).editorId).toBe(members[0].id);
  });
});
