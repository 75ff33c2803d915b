import { expect, test } from 'vitest';

import { draftsFor, entriesOf } from '@/lib/articles/drafts';

const [LAST_WEEK, THIS_WEEK] = ['2026-12-28', '2027-01-04'];

const article = (id, fields = {}) => ({ id, body: id, weekStart: LAST_WEEK, ...fields });

const draft = (intent, subject, fields = {}) => ({
  familyId: 'tanaka',
  intent,
  article: subject,
  photoChanged: false,
  failure: null,
  ...fields,
});

const bodiesIn = (week, published, drafts) =>
  entriesOf(published, drafts, { week, thisWeek: THIS_WEEK }).map((entry) => entry.article.body);

test('unsent posts head the current week, whenever they were written', () => {
  const drafts = [draft('post', article('older')), draft('post', article('newer'))];
  expect(bodiesIn(THIS_WEEK, [article('sent')], drafts)).toEqual(['newer', 'older', 'sent']);
  expect(bodiesIn(LAST_WEEK, [], drafts)).toEqual([]);
});

test('a post that has arrived but is still queued shows once', () => {
  expect(bodiesIn(THIS_WEEK, [article('a')], [draft('post', article('a'))])).toEqual(['a']);
});

test('edits show in place, and a delete hides its article unless it has failed', () => {
  const published = ['a', 'b', 'c'].map((id) => article(id));
  const drafts = [
    draft('edit', article('a', { body: 'edited' })),
    draft('delete', article('b')),
    draft('delete', article('c'), { failure: 'timeout' }),
  ];
  expect(bodiesIn(LAST_WEEK, published, drafts)).toEqual(['edited', 'c']);
  expect(bodiesIn(THIS_WEEK, [], drafts)).toEqual([]);
});

test("a previous family's drafts keep their words and unsent photos, and nothing else", () => {
  const photo = { key: 'photo.jpg' };
  const drafts = ['post', 'edit', 'delete'].map((id) => draft(id, article(id, { photo })));
  expect(draftsFor('suzuki', drafts)).toMatchObject([
    { failure: 'other_family', article: { body: 'post', photo } },
    { failure: 'other_family', article: { body: 'edit', photo: null } },
  ]);
});
