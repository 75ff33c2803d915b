import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { testBackend } from '@/dev/backend/instance';
import { callFunction, createFamily } from '@/dev/backend/people';
import { createPhone, dropRequest, loseReply, spoilToken } from '@/test/backend/support/phone';
import { photoFilesOf, postsOf } from '@/test/support/stored';

let backend, family, author, phone;

beforeEach(async () => {
  backend = await testBackend();
  family = await createFamily(backend, { names: ['Yuki', 'Aki'] });
  [author] = family.members;
  phone = createPhone(backend);
  await phone.launch(author);
});

afterEach(() => phone.kill());

const until = (condition) => vi.waitUntil(condition, { timeout: 30_000, interval: 5 });
const emptied = () => until(() => phone.drafts().length === 0);
const failedDraft = () => until(() => phone.drafts().find(({ failure }) => failure));
const bodies = async () => (await postsOf(family.editor)).map(({ body }) => body);
const mend = () => (phone.onRequest = (_, send) => send());

const post = async (body, options?) => {
  const article = phone.write(body, options);
  await phone.app.queuePost(phone.writer, article);
  return article;
};

const edit = (article, changes) =>
  phone.app.queueEdit(phone.writer, { ...article, ...changes }, article);

/** Lets the next request reach the server, and holds its reply until `release` is called. */
const holdReply = () => {
  const [arrival, release] = [Promise.withResolvers(), Promise.withResolvers()];
  phone.onRequest = async (_, send) => {
    mend();
    const reply = await send();
    arrival.resolve();
    return release.promise.then(() => reply);
  };
  return { arrived: arrival.promise, release: release.resolve };
};

test('an edit made while its post is in flight follows it', async () => {
  const { arrived, release } = holdReply();
  const article = await post('First');
  await arrived;
  await edit(article, { body: 'Second' });
  release();

  await emptied();
  expect(await bodies()).toEqual(['Second']);
});

test('a delete made while its photo is in flight leaves nothing', async () => {
  const { arrived, release } = holdReply();
  const article = await post('First', { withPhoto: true });
  await arrived;
  await phone.app.queueDelete(phone.writer, article);
  release();

  await emptied();
  expect(await bodies()).toEqual([]);
  expect(await photoFilesOf(backend, family)).toEqual([]);
  await until(() => phone.files.size === 0);
});

test('a post whose replies were all lost can be edited or discarded', async () => {
  phone.onRequest = loseReply;
  const kept = await post('Kept');
  await post('Dropped');
  await until(() => phone.drafts().every(({ failure }) => failure));
  expect(phone.drafts()[0]).toMatchObject({ attempts: 5, failure: 'unreachable' });
  expect(await bodies()).toEqual(['Kept', 'Dropped']);

  mend();
  const dropped = phone.drafts().find(({ article }) => article.id !== kept.id);
  await phone.app.discardDraft(phone.writer, dropped);
  await edit(kept, { body: 'Kept and corrected' });
  await emptied();
  expect(await bodies()).toEqual(['Kept and corrected']);
});

test('losing the connection uses no attempt', async () => {
  phone.onRequest = () => dropRequest().finally(() => phone.setOnline(false));
  await post('From the tunnel');
  for (let tunnel = 0; tunnel < 7; tunnel += 1) {
    phone.setOnline(true);
    await until(() => !phone.app.isOnline());
  }
  expect(phone.drafts()).toMatchObject([{ attempts: 0, failure: null }]);
});

test('a token that is turned down uses no attempt', async () => {
  phone.onRequest = vi.fn(spoilToken);
  await post('Patient', { withPhoto: true });
  await until(() => phone.onRequest.mock.calls.length > 12);
  expect(phone.drafts()).toMatchObject([{ attempts: 0, failure: null }]);

  mend();
  await emptied();
  expect(await bodies()).toEqual(['Patient']);
});

test("one person's drafts are neither seen nor sent by the next", async () => {
  phone.setOnline(false);
  await post('From Aki', { withPhoto: true });

  await phone.launch(family.editor);
  expect(phone.drafts()).toEqual([]);
  await phone.app.sweepUnsentPhotos();
  await post('From Yuki');
  await emptied();
  expect(await bodies()).toEqual(['From Yuki']);

  await phone.launch(author);
  await emptied();
  expect((await postsOf(author))[1]).toMatchObject({ author_name: 'Aki', photo_w: 40 });
});

test('a send that is under way stops when someone else signs in', async () => {
  const { arrived, release } = holdReply();
  await post('From Aki', { withPhoto: true });
  await arrived;
  await phone.app.supabase().auth.signInWithPassword(family.editor);
  const attemptEnded = new Promise((resolve) => phone.app.courierStore.subscribe(resolve));
  release();

  await attemptEnded;
  expect(await bodies()).toEqual([]);
  expect(phone.drafts()).toMatchObject([{ attempts: 0 }]);
});

test("a removed member's draft fails at once, and goes to their next family only if asked", async () => {
  await callFunction(family.editor, 'remove-member', { userId: author.id });
  await post('Too late', { withPhoto: true });
  expect(await failedDraft()).toMatchObject({ attempts: 1, failure: 'not_a_member' });

  const next = await createFamily(backend);
  await callFunction(author, 'join-family', { code: next.inviteCode, displayName: 'Aki' });
  await phone.launch(author);
  const { failure, article } = await failedDraft();
  expect(failure).toBe('other_family');
  expect(await postsOf(next.editor)).toEqual([]);

  await phone.app.queueAsNew(phone.writer, article);
  await emptied();
  expect(await postsOf(next.editor)).toMatchObject([{ body: 'Too late', photo_w: 40 }]);
});

test("a removed member's edit is not mistaken for a deleted article", async () => {
  const article = await post('First');
  await emptied();
  await callFunction(family.editor, 'remove-member', { userId: author.id });
  await edit(article, { body: 'Second' });

  expect(await failedDraft()).toMatchObject({ failure: 'not_a_member' });
});

test('a save that the phone cannot store is refused, and other drafts are unharmed', async () => {
  phone.setOnline(false);
  await post('Stored');
  phone.onStorage = (kind) => {
    if (kind === 'write') throw new Error('The disk is full.');
  };

  await expect(post('Not stored')).rejects.toThrow('The disk is full.');
  expect(phone.drafts()).toMatchObject([{ article: { body: 'Stored' } }]);
});

test('rows that are damaged or from a later release are left alone, with their photos', async () => {
  const prefix = `homefold.unsent.${author.id}.draft.`;
  const later = JSON.stringify({ version: 2, item: { picture: phone.takePhoto('post').key } });
  phone.rows.set(`${prefix}later`, later).set(`${prefix}damaged`, '{"vers');

  await phone.launch(author);
  await phone.app.sweepUnsentPhotos();
  await post('Unhindered');
  await emptied();
  expect(await bodies()).toEqual(['Unhindered']);
  expect(phone.rows.get(`${prefix}later`)).toBe(later);
  expect(phone.files.size).toBe(2);
});

test("erasing an account's unsent work leaves none of it", async () => {
  phone.setOnline(false);
  await post('Private', { withPhoto: true });
  await phone.app.eraseUnsentWork(author.id);

  expect([...phone.rows.values()].join()).not.toContain('Private');
  expect(phone.files.size).toBe(0);
});
