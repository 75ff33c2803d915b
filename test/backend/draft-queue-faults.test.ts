import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';

import { testBackend } from '@/dev/backend/instance';
import { createFamily } from '@/dev/backend/people';
import { bucketPath, PHOTO_SIZES } from '@/lib/articles/photo-names';
import { createPhone, dropRequest, loseReply, spoilToken } from '@/test/backend/support/phone';
import { photoFilesOf, postsOf } from '@/test/support/stored';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const OPERATIONS = 200;

const seededDice = (seed) => {
  let rolls = 0;
  return () => hash('sha256', `${seed}/${rolls++}`, 'buffer').readUInt32BE() / 2 ** 32;
};

/** Upsets about a quarter of all requests, and now and then kills the app as it writes. */
const injectFaults = (phone) => {
  const [requestDice, storageDice] = [seededDice(SEED + 1), seededDice(SEED + 2)];
  const faults = [
    ['dropped request', 0.08, dropRequest],
    ['lost reply', 0.17, loseReply],
    ['refused token', 0.2, spoilToken],
    ['expired token', 0.22, (_, send) => send().finally(() => expireToken(phone))],
    ['restart in a request', 0.26, (_, send) => send().finally(phone.kill)],
  ];
  const tally = {};
  const count = (name) => (tally[name] = (tally[name] ?? 0) + 1);

  phone.onRequest = (request, send) => {
    const roll = requestDice();
    const [name, , upset] = faults.find(([, limit]) => roll < limit) ?? [];
    if (!name) return send();
    count(name);
    return upset(request, send);
  };
  phone.onStorage = (kind) => {
    if (kind !== 'write' || storageDice() >= 0.03) return;
    count('restart in a write');
    phone.kill();
  };
  return tally;
};

const expireToken = ({ rows }) => {
  const tokens = JSON.parse(rows.get('homefold.tokens'));
  rows.set('homefold.tokens', JSON.stringify({ ...tokens, expires_at: 1 }));
};

/** Picks the next thing to do, and notes in `wanted` what the server should end up with. */
const nextOperation = (phone, wanted, dice, number) => {
  // Mostly the latest articles, whose earlier changes are still on their way.
  const original = [...wanted.values()].at(-1 - Math.floor(dice() ** 3 * wanted.size));
  const roll = dice();
  if (!original || roll < 0.45) {
    const article = phone.write(`Post ${number}`, { withPhoto: dice() < 0.4 });
    wanted.set(article.id, article);
    return () => phone.app.queuePost(phone.writer, article);
  }
  if (roll > 0.85) {
    wanted.delete(original.id);
    return () => phone.app.queueDelete(phone.writer, original);
  }
  const article = { ...original, body: `Edit ${number}` };
  if (dice() < 0.45) article.photo = dice() < 0.7 ? phone.takePhoto(article.id) : null;
  wanted.set(article.id, article);
  return () => phone.app.queueEdit(phone.writer, article, original);
};

test(`${OPERATIONS} posts, edits and deletes all arrive once, whatever goes wrong`, async () => {
  const backend = await testBackend();
  const family = await createFamily(backend);
  const phone = createPhone(backend);
  onTestFinished(phone.kill);
  await phone.launch(family.editor);
  const tally = injectFaults(phone);

  /** As a person would: if the app dies first, open it and do the same again. */
  const insist = async (act) => {
    while ((await Promise.race([phone.killed, act()])) === 'killed')
      await phone.launch(family.editor);
  };
  const waitForQueue = async (length) => {
    while (phone.drafts().length > length) {
      const failed = phone.drafts().find(({ failure }) => failure);
      await insist(() => (failed ? phone.app.retryDraft(phone.writer, failed) : sleep(2)));
    }
  };

  const dice = seededDice(SEED);
  const wanted = new Map();
  for (let number = 1; number <= OPERATIONS; number += 1) {
    await insist(nextOperation(phone, wanted, dice, number));
    await waitForQueue(Math.floor(dice() * 3));
  }
  await waitForQueue(0);

  const stored = (await postsOf(family.editor)).map((row) => [row.id, row.body, row.photo_key]);
  const articles = [...wanted.values()];
  expect(stored.sort()).toEqual(
    articles.map(({ id, body, photo }) => [id, body, photo?.key ?? null]).sort(),
  );
  const files = articles.flatMap(({ photo }) =>
    photo ? PHOTO_SIZES.map((size) => bucketPath(photo.key, size)) : [],
  );
  expect(await photoFilesOf(backend, family)).toEqual(files.sort());

  phone.onStorage = () => {};
  await phone.launch(family.editor);
  await phone.app.sweepUnsentPhotos();
  expect([...phone.files.keys(), ...phone.drafts()]).toEqual([]);
  expect(Object.keys(tally)).toHaveLength(6);
});
