import { expect, test } from 'vitest';

import { articleOf, formOf, holdsWork, problemsOf } from '@/lib/articles/article-form';

const TODAY = '2027-01-07';
const me = { id: 'yuki', displayName: 'Yuki' };
const family = { id: 'tanaka', timeZone: 'Asia/Tokyo', members: [me] };
const writer = { family, me };

const manuscript = (fields, original = null) => ({
  articleId: 'post',
  original,
  form: { ...formOf(original, writer), date: TODAY, ...fields },
});

const problems = (...parts) => problemsOf(manuscript(...parts), family, TODAY);

test('text is composed and trimmed, and loses only what the database cannot hold', () => {
  const article = articleOf(manuscript({ headline: ' ', body: ' か\u3099\0\ud83c 🎂\n' }), writer);
  expect(article).toMatchObject({ headline: null, body: 'が 🎂', event: null });
});

test('limits count characters after composing', () => {
  expect(problems({ headline: 'e\u0301'.repeat(40) }).tooLong).toBe(false);
  expect(problems({ headline: 'e'.repeat(41) }).tooLong).toBe(true);
});

test.each([
  ['2027-01-07', null],
  ['2027-01-08', 'future'],
  ['0202-01-07', 'incomplete'],
  ['2026-02-30', 'incomplete'],
  ['', 'incomplete'],
])('the event date "%s" is %s', (date, problem) => {
  expect(problems({ type: 'event', date }).date).toBe(problem);
  expect(problems({ type: 'status', date }).date).toBeNull();
});

test('a recorder who has left may be kept, but not chosen', () => {
  const event = { category: 'outing', date: TODAY, recorderId: 'ken', recorderName: 'Ken' };
  const original = { headline: null, body: 'Rafting.', photo: null, event };

  expect(problems({}, original).recorderGone).toBe(false);
  expect(articleOf(manuscript({}, original), writer).event).toEqual(event);
  expect(problems({ type: 'event', recorderId: 'ken' }).recorderGone).toBe(true);
});

test('only a form that differs from where it began holds work', () => {
  const original = { headline: null, body: 'Curry.', photo: null, event: null };

  expect(holdsWork(manuscript({ type: 'event', body: ' ' }), writer)).toBe(false);
  expect(holdsWork(manuscript({ photo: { key: 'a.jpg' } }), writer)).toBe(true);
  expect(holdsWork(manuscript({ body: 'Curry. ' }, original), writer)).toBe(false);
  expect(holdsWork(manuscript({ type: 'event' }, original), writer)).toBe(true);
});
