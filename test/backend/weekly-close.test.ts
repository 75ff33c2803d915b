import { expect, it } from 'vitest';

import { moveFamilyOn, runCloseJob } from '@/dev/backend/clock';
import { callFunction, createFamily, postArticle } from '@/dev/backend/people';
import { withDatabase } from '@/dev/backend/sql';
import { waitFor } from '@/dev/backend/wait';

import { backend, deletePost, readIssues, sql, times } from './support/server';

const summary = async (person) =>
  (await readIssues(person)).map(({ number, status, posts }) => [number, status, posts.length]);

/**
 * Gives a family a made-up zone in which the week ends a few seconds from now, so that a test
 * crosses a real midnight. Returns that moment.
 */
const endWeekIn = async (database, familyId, seconds) => {
  const { rows } = await database.query(
    `update families
     set time_zone = 'LCL+' || make_interval(
       secs => extract(epoch from midnight - date_trunc('week', midnight, 'UTC')))
     from (select date_trunc('second', clock_timestamp()) + make_interval(secs => $2)) as t (midnight)
     where id = $1 returning midnight`,
    [familyId, seconds],
  );
  return rows[0].midnight;
};

const someoneWaitsOn = (database) =>
  waitFor('a request to block', async () => {
    const waiting = 'select from pg_stat_activity where $1 = any (pg_blocking_pids(pid))';
    return (await sql(waiting, database.processID)).length > 0;
  });

it('closes a week only once it has ended, and starts the next with the next post', async () => {
  const { id, editor } = await createFamily(backend, { timeZone: 'Asia/Kathmandu' });
  await times(3, () => postArticle(editor, id));
  await runCloseJob(backend);
  expect(await callFunction(editor, 'close-overdue', { now: '2999-01-01' })).toEqual({ closed: 0 });

  await moveFamilyOn(backend, id, 1);
  await postArticle(editor, id);
  expect(await summary(editor)).toEqual([
    [null, 'open', 3],
    [null, 'open', 1],
  ]);

  await runCloseJob(backend);
  expect(await summary(editor)).toEqual([
    [1, 'closed', 3],
    [null, 'open', 1],
  ]);
});

it.each(['Asia/Tokyo', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Auckland'])(
  'makes an issue due at the coming Monday’s midnight in %s',
  async (timeZone) => {
    const { id, editor } = await createFamily(backend, { timeZone });
    const post = await postArticle(editor, id);
    const [{ due_at, week_start, week_end }] = await readIssues(editor);
    const local = (moment) => new Date(moment).toLocaleString('sv', { timeZone });

    expect(new Date(week_end).getUTCDay()).toBe(0);
    expect(local(Date.parse(due_at) - 1000)).toBe(`${week_end} 23:59:59`);
    expect(local(post.created_at) >= week_start).toBe(true);
    expect(Date.parse(post.created_at)).toBeLessThan(Date.parse(due_at));
  },
);

it('numbers missed weeks in date order, with no gap or repeat, under simultaneous closes', async () => {
  const families = await times(4, () => createFamily(backend));
  for (const weeksOfSilence of [1, 3, 1, 2]) {
    for (const { id, editor } of families) {
      await postArticle(editor, id);
      await moveFamilyOn(backend, id, weeksOfSilence);
    }
  }

  await times(24, (index) =>
    index % 3 ? callFunction(families[index % 4].editor, 'close-overdue') : runCloseJob(backend),
  );
  const closed = await Promise.all(families.map(({ editor }) => readIssues(editor)));
  for (const issues of closed) expect(issues.map(({ number }) => number)).toEqual([1, 2, 3, 4]);

  await runCloseJob(backend);
  expect(await Promise.all(families.map(({ editor }) => readIssues(editor)))).toEqual(closed);
});

it('closes only the caller’s own family on request', async () => {
  const [ours, theirs] = await times(2, () => createFamily(backend));
  for (const { id, editor } of [ours, theirs]) {
    await postArticle(editor, id);
    await moveFamilyOn(backend, id, 1);
  }
  expect(await callFunction(ours.editor, 'close-overdue', { familyId: theirs.id })).toEqual({
    closed: 1,
  });
  expect(await summary(theirs.editor)).toEqual([[null, 'open', 1]]);
});

it('gives no issue or number to a week whose posts were all deleted, and keeps them deleted', async () => {
  const { id, editor } = await createFamily(backend);
  const regretted = await postArticle(editor, id);
  await deletePost(editor, regretted);
  await moveFamilyOn(backend, id, 1);
  await postArticle(editor, id);
  await moveFamilyOn(backend, id, 1);

  await runCloseJob(backend);
  await expect(postArticle(editor, id, { id: regretted.id })).rejects.toMatchObject({
    code: '23505',
  });
  expect(await summary(editor)).toEqual([[1, 'closed', 1]]);
});

it('puts a post that waited for the close in the new week', async () => {
  const { id, editor } = await createFamily(backend);
  const { post, midnight } = await withDatabase(backend, async (database) => {
    // Holds the family's lock across midnight, as a slow close would.
    await database.query('begin');
    await database.query('select from families where id = $1 for update', [id]);
    const sending = postArticle(editor, id);
    await someoneWaitsOn(database);
    const midnight = await endWeekIn(database, id, 1);
    await database.query('select pg_sleep_until($1)', [midnight]);
    await database.query('commit');
    return { post: await sending, midnight };
  });

  const [issue] = await readIssues(editor);
  expect(issue.post_ids).toEqual([post.id]);
  expect(Date.parse(issue.due_at) - midnight).toBe(7 * 86_400_000);
});

it('loses no post while posts and closes race across midnight', async () => {
  const { id, editor } = await createFamily(backend);
  const sent = [await postArticle(editor, id)];
  const midnight = await withDatabase(backend, (database) => endWeekIn(database, id, 2));
  // That first post joins the ending week, so it has one however slow the machine is.
  await moveFamilyOn(backend, id, 1);
  const isLate = (post) => Date.parse(post.created_at) >= midnight;

  const racing = () => sent.filter(isLate).length < 20;
  const keep = async (doing) => {
    while (racing()) await doing();
  };
  await Promise.all([
    times(3, () => keep(async () => sent.push(await postArticle(editor, id)))),
    keep(() => callFunction(editor, 'close-overdue')),
    keep(() => runCloseJob(backend)),
  ]);
  await runCloseJob(backend);

  const ids = (posts) => posts.map((post) => post.id).sort();
  const issues = await readIssues(editor);
  expect(issues.map(({ number, post_ids }) => [number, post_ids.sort()])).toEqual([
    [1, ids(sent.filter((post) => !isLate(post)))],
    [null, ids(sent.filter(isLate))],
  ]);
});
