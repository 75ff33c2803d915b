import { describe, expect, it } from 'vitest';

import { INVITE_CODE_LENGTH, MemberLimit } from '@/constants/limits';
import { callFunction, createFamily, createPerson, familyOf } from '@/dev/backend/people';

import { backend, join, newcomers, outcome, sql, times } from './support/server';

const create = (person, fields) =>
  outcome(
    callFunction(person, 'create-family', {
      paperName: 'Tanaka Times',
      displayName: 'Yuki',
      timeZone: 'Asia/Tokyo',
      ...fields,
    }),
  );

const count = (outcomes) =>
  Object.fromEntries(
    Object.entries(Object.groupBy(outcomes, String)).map(([code, all]) => [code, all.length]),
  );

describe('creating a family', () => {
  it('makes its creator the editor, with a week-long invite that only they see', async () => {
    const [yuki, ken] = await newcomers(2);
    expect(await familyOf(yuki)).toBeNull();
    await create(yuki, { paperName: ' Tanaka Times ', timeZone: 'asia/tokyo' });
    const { invite, createdAt } = await familyOf(yuki);
    await join(ken, invite.code, ' Ken ');

    expect(invite.code).toMatch(new RegExp(`^[A-HJKMNP-Z2-9]{${INVITE_CODE_LENGTH}}$`));
    expect(Date.parse(invite.expiresAt) - Date.parse(createdAt)).toBe(7 * 86_400_000);
    const moment = expect.stringMatching(/^\d{4}-\d\d-\d\dT/);
    expect(await familyOf(ken)).toEqual({
      id: expect.any(String),
      paperName: 'Tanaka Times',
      editorId: yuki.id,
      timeZone: 'Asia/Tokyo',
      defaultDesign: 'formal',
      memberLimit: MemberLimit.free,
      planActive: false,
      packs: [],
      createdAt,
      serverTime: moment,
      members: [
        { id: yuki.id, displayName: 'Yuki', role: 'editor', joinedAt: moment },
        { id: ken.id, displayName: 'Ken', role: 'member', joinedAt: moment },
      ],
      invite: null,
    });
  });

  it('refuses bad input and keeps nothing of it', async () => {
    const person = await createPerson(backend);
    for (const fields of [
      { paperName: ' ' },
      { paperName: 'x'.repeat(100_000) },
      { paperName: 'a\0b' },
      { paperName: '\ud83c' },
      { displayName: 'x'.repeat(21) },
      { displayName: 7 },
      { timeZone: 'Mars/Olympus' },
      { timeZone: '+09:00' },
      { timeZone: 'localtime' },
      { timeZone: undefined },
    ]) {
      expect(await create(person, fields), Object.keys(fields)[0]).toBe('invalid_input');
    }
    expect(await outcome(callFunction(person, 'create-family', '{"not json'))).toBe(
      'invalid_input',
    );
    expect(await sql('select from users where id = $1', person.id)).toEqual([]);
  });

  it.each(['null', '{"a": 1}'])('keeps the name %s as text', async (name) => {
    const { editor } = await createFamily(backend, { paperName: name, names: [name] });
    expect(await familyOf(editor)).toMatchObject({
      paperName: name,
      members: [{ displayName: name }],
    });
  });

  it('gives an account one family, however many requests it sends at once', async () => {
    const { inviteCode } = await createFamily(backend);
    const person = await createPerson(backend);
    const outcomes = await times(6, (index) =>
      index % 2 ? create(person) : join(person, inviteCode),
    );
    expect(count(outcomes)).toEqual({ ok: 1, already_in_family: 5 });
  });
});

describe('joining', () => {
  it('stops 20 simultaneous joins at exactly six members', async () => {
    const { inviteCode, editor } = await createFamily(backend);
    const people = await newcomers(20);
    const outcomes = await Promise.all(people.map((person) => join(person, inviteCode)));

    expect(count(outcomes)).toEqual({ ok: 5, family_full: 15 });
    expect((await familyOf(editor)).members).toHaveLength(6);
  });

  it('takes a code in any case or width, with spaces and dashes', async () => {
    const { inviteCode: code } = await createFamily(backend);
    const fullWidth = code.replace(/./g, (letter) =>
      String.fromCharCode(letter.charCodeAt(0) + 0xfee0),
    );
    const [first, second] = await newcomers(2);
    expect(await join(first, ` ${code.slice(0, 4)} – ${code.slice(4)}-\n`.toLowerCase())).toBe(
      'ok',
    );
    expect(await join(second, fullWidth)).toBe('ok');
  });

  it('tells an expired code from a replaced one', async () => {
    const { id, inviteCode, editor } = await createFamily(backend);
    const person = await createPerson(backend);
    await sql('update families set invite_expires_at = now() where id = $1', id);
    expect(await join(person, inviteCode)).toBe('expired_code');

    const invite = await callFunction(editor, 'regenerate-invite');
    expect((await familyOf(editor)).invite).toEqual(invite);
    expect(await join(person, inviteCode)).toBe('invalid_code');
    expect(await join(person, invite.code)).toBe('ok');
  });

  it('allows ten wrong codes in 15 minutes, even when they come at once', async () => {
    const { inviteCode } = await createFamily(backend);
    const person = await createPerson(backend);
    const outcomes = await times(14, () => join(person, 'WRONG000'));
    expect(count(outcomes)).toEqual({ invalid_code: 10, too_many_attempts: 4 });

    const wait = (minutes) =>
      sql(
        'update private.wrong_codes set counts_until = counts_until - make_interval(mins => $2) where user_id = $1',
        person.id,
        minutes,
      );
    await wait(14);
    expect(await join(person, inviteCode)).toBe('too_many_attempts');
    await wait(1);
    expect(await join(person, inviteCode)).toBe('ok');
  });
});
