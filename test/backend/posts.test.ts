import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { MaxLength } from '@/constants/limits';
import { moveFamilyOn } from '@/dev/backend/clock';
import { callFunction, createFamily, familyOf, postArticle } from '@/dev/backend/people';

import {
  backend,
  deletePost,
  editPost,
  join,
  outcome,
  OUTING,
  readIssues,
  readPost,
  rename,
  sql,
  times,
} from './support/server';

const family = await createFamily(backend, { names: ['Yuki', 'Ken'] });
const {
  editor,
  members: [ken],
} = family;
const other = await createFamily(backend);

const post = (fields) => postArticle(ken, family.id, fields);

describe('posting', () => {
  it('makes one issue from 50 simultaneous first posts', async () => {
    const { id, editor, members } = await createFamily(backend, { names: ['Yuki', 'Ken'] });
    await editor.client.from('families').update({ default_design: 'classroom' }).eq('id', id);
    expect(await readIssues(editor)).toEqual([]);

    const posts = await times(50, (index) => postArticle(index % 2 ? editor : members[0], id));

    const issues = await readIssues(editor);
    expect(issues).toMatchObject([{ status: 'open', number: null, design: 'classroom' }]);
    expect(issues[0].post_ids.sort()).toEqual(posts.map((sent) => sent.id).sort());
    expect(issues[0].posts).toHaveLength(50);
  });

  it('takes a post once, however often it is sent, and never again after deletion', async () => {
    const id = randomUUID();
    const send = () =>
      post({ id }).then(
        () => 'ok',
        (error) => error.code,
      );
    expect((await times(5, send)).sort()).toEqual([...Array(4).fill('23505'), 'ok']);

    await deletePost(ken, { id, family_id: family.id });
    expect(await send()).toBe('23505');
    expect(await readPost(ken, { id })).toBeNull();
  });

  it('does not publish a send that arrives after its own deletion', async () => {
    const id = randomUUID();
    await deletePost(ken, { id, family_id: family.id });
    await expect(post({ id })).rejects.toMatchObject({ code: '23505' });
  });

  it('erases the text of a deleted post and takes it out of its issue', async () => {
    const event = await post({ ...OUTING, headline: 'Secret', body: 'Secret' });
    await deletePost(editor, event);

    const [row] = await sql('select * from posts where id = $1', event.id);
    expect(row).toMatchObject({
      deleted_at: expect.any(Date),
      headline: null,
      body: '',
      event_date: null,
      recorder_name: null,
    });
    expect((await readIssues(ken))[0].post_ids).not.toContain(event.id);
  });

  it('lets authors correct and delete in a closed issue, which keeps its week and number', async () => {
    const { id, editor } = await createFamily(backend);
    const sent = await postArticle(editor, id);
    await moveFamilyOn(backend, id, 1);
    await callFunction(editor, 'close-overdue');
    const { week_start, created_at } = await readPost(editor, sent);

    const { data } = await editPost(editor, sent, { body: 'Corrected.' });
    expect(data).toMatchObject({ body: 'Corrected.', week_start, created_at });

    await deletePost(editor, sent);
    await callFunction(editor, 'close-overdue');
    expect(await readIssues(editor)).toMatchObject([{ number: 1, post_ids: [], posts: [] }]);
  });
});

describe('forgery', () => {
  it('stamps a post with its real author and the server’s time', async () => {
    const before = new Date((await familyOf(ken)).serverTime);
    const sent = await post();
    const after = new Date((await familyOf(ken)).serverTime);

    expect(sent).toMatchObject({ author_id: ken.id, author_name: 'Ken' });
    expect(Date.parse(sent.created_at)).toBeGreaterThanOrEqual(before.getTime());
    expect(Date.parse(sent.created_at)).toBeLessThanOrEqual(after.getTime());
  });

  it.each([
    ['author_id', editor.id],
    ['author_name', 'Yuki'],
    ['recorder_name', 'Yuki'],
    ['week_start', '2020-05-04'],
    ['created_at', '2020-05-04T00:00:00Z'],
    ['updated_at', '2020-05-04T00:00:00Z'],
    ['deleted_at', '2020-05-04T00:00:00Z'],
  ])('refuses a post that sets its own %s', async (column, value) => {
    await expect(post({ [column]: value })).rejects.toMatchObject({ code: '42501' });
  });

  it('refuses a post to another family', async () => {
    expect(await outcome(postArticle(ken, other.id))).toBe('not_a_member');
  });

  it('does not let an upsert take over a post', async () => {
    const { id } = await post({ body: 'Mine.' });
    const forged = { id, family_id: family.id, type: 'status', body: 'Forged.' };
    expect((await editor.client.from('posts').upsert(forged)).error).not.toBeNull();
    expect(await readPost(ken, { id })).toMatchObject({ body: 'Mine.', author_id: ken.id });
  });
});

describe('text', () => {
  const save = {
    body: (body) => post({ body }),
    headline: (headline) => post({ headline }),
    displayName: (name) => rename(other.editor, name),
    paperName: (paper_name) =>
      editor.client.from('families').update({ paper_name }).eq('id', family.id),
  };

  it.each(Object.entries(MaxLength))('holds %s to %i code points', async (field, limit) => {
    for (const character of ['🎂', 'e\u0301', 'は\u3099']) {
      expect(await outcome(save[field](`\u3000${character.repeat(limit)} \n`))).toBe('ok');
      expect(await outcome(save[field](character.repeat(limit + 1)))).toBe('invalid_input');
    }
  });

  it.each(['body', 'displayName', 'paperName'])('refuses a blank %s', async (field) => {
    expect(await outcome(save[field](' \u00a0\n'))).toBe('invalid_input');
  });

  it('stores text cleaned but otherwise as typed', async () => {
    const body = `<b>Cafe\u0301</b>\n\n  "'; drop table posts; -- \\ 👨‍👩‍👧 שלום`;
    expect(await post({ headline: '  ', body: `\t${body} ` })).toMatchObject({
      headline: null,
      body: body.normalize('NFC'),
    });
  });

  it.each(['2027', 'true', 'null', '[1]', '{"a": 1}', '2027-01-04'])(
    'keeps %s as text',
    async (body) => {
      const { id } = await post({ body });
      const [{ posts }] = await readIssues(ken);
      expect(posts.find((sent) => sent.id === id).body).toBe(body);
    },
  );

  it('trims exactly what JavaScript trims', async () => {
    const points = Array.from({ length: 0xffff }, (_, index) => index + 1).filter((point) =>
      String.fromCharCode(point).isWellFormed(),
    );
    const trimmed = await sql(
      `select point from unnest($1::int[]) as point where private.clean_text(chr(point)) = ''`,
      points,
    );
    expect(trimmed.map(({ point }) => point)).toEqual(
      points.filter((point) => String.fromCharCode(point).trim() === ''),
    );
  });
});

describe('events', () => {
  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'take dates up to today in %s',
    async (timeZone) => {
      const { id, editor } = await createFamily(backend, { timeZone });
      const day = (ahead) =>
        new Date(Date.now() + ahead * 86_400_000).toLocaleDateString('sv', { timeZone });

      const event = await postArticle(editor, id, { ...OUTING, event_date: day(0) });
      const future = { event_date: day(1) };
      expect(await outcome(postArticle(editor, id, { ...OUTING, ...future }))).toBe(
        'future_event_date',
      );
      expect(await outcome(editPost(editor, event, future))).toBe('future_event_date');
    },
  );

  it.each([
    ['an event with no category', { ...OUTING, event_category: null }],
    ['an event with no date', { ...OUTING, event_date: null }],
    ['an event with no recorder', { ...OUTING, recorder_id: null }],
    ['a status with a category', { event_category: 'outing' }],
    ['a size with no photo', { photo_w: 10, photo_h: 10 }],
  ])('refuse %s', async (_, fields) => {
    expect(await outcome(post(fields))).toBe('invalid_input');
  });

  it('can be made from a status, and back', async () => {
    const sent = await post();
    const asEvent = await editPost(ken, sent, { ...OUTING, recorder_id: editor.id });
    expect(asEvent.data).toMatchObject({ type: 'event', recorder_name: 'Yuki' });

    const cleared = { event_category: null, event_date: null, recorder_id: null };
    const asStatus = await editPost(ken, sent, { type: 'status', ...cleared });
    expect(asStatus.data).toMatchObject({ type: 'status', recorder_name: null });
  });

  it('need a recorder who is a member when chosen', async () => {
    const stranger = { recorder_id: other.editor.id };
    expect(await outcome(post({ ...OUTING, ...stranger }))).toBe('recorder_not_member');
    const event = await post(OUTING);
    expect(await outcome(editPost(ken, event, stranger))).toBe('recorder_not_member');
    expect(await outcome(editPost(ken, event, { recorder_id: null }))).toBe('invalid_input');
  });
});

describe('bylines', () => {
  it('follow a member’s name, freeze when they leave, and follow again if they return', async () => {
    const { id, inviteCode, editor, members } = await createFamily(backend, {
      names: ['Yuki', 'Mei'],
    });
    const [mei] = members;
    const written = await postArticle(mei, id);
    const recorded = await postArticle(editor, id, { ...OUTING, recorder_id: mei.id });
    const bylines = async () => [
      (await readPost(editor, written)).author_name,
      (await readPost(editor, recorded)).recorder_name,
    ];

    await rename(mei, 'Aunt Mei');
    expect(await bylines()).toEqual(['Aunt Mei', 'Aunt Mei']);

    await callFunction(mei, 'leave-family');
    await join(mei, other.inviteCode, 'Elsewhere');
    await rename(mei, 'Private');
    const sameRecorder = { ...OUTING, recorder_id: mei.id };
    expect(await outcome(editPost(editor, recorded, { ...sameRecorder, body: 'Fixed.' }))).toBe(
      'ok',
    );
    await expect(
      postArticle(editor, id, { ...sameRecorder, id: recorded.id }),
    ).rejects.toMatchObject({ code: '23505' });
    expect(await bylines()).toEqual(['Aunt Mei', 'Aunt Mei']);

    await callFunction(mei, 'leave-family');
    await join(mei, inviteCode, 'Mei again');
    expect(await bylines()).toEqual(['Mei again', 'Mei again']);
  });
});
