import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';

import { MemberLimit } from '@/constants/limits';
import { moveFamilyOn, runCloseJob } from '@/dev/backend/clock';
import {
  callFunction,
  createFamily,
  familyOf,
  grantProduct,
  postArticle,
} from '@/dev/backend/people';
import { DESIGN_IDS } from '@/types/issues';

import { backend, join, newcomers, outcome, readIssues, sql, times } from './support/server';

const NOTHING = { packs: [], planActive: false };

const check = (person, ...receipts) => callFunction(person, 'check-entitlements', { receipts });

const setDefault = ({ id, editor }, default_design) =>
  outcome(editor.client.from('families').update({ default_design }).eq('id', id));

const restyle = ({ id, editor }, design) =>
  outcome(editor.client.from('issues').update({ design }).eq('family_id', id));

const designs = async (person) => (await readIssues(person)).map(({ design }) => design);

describe('receipts', () => {
  it('grant nothing unless a verifier vouches for them', async () => {
    const { editor } = await createFamily(backend);
    for (const receipt of [
      '',
      'style_pack',
      'constructor:x',
      'apple:style_pack:1:',
      'fake:everything:1:',
      'fake:style_pack::',
      'fake:family_plan:1:',
      'fake:family_plan:1:soon',
    ]) {
      expect(await outcome(check(editor, receipt)), receipt).toBe('invalid_receipt');
    }
    expect(await check(editor)).toEqual(NOTHING);
  });

  it('from the fake store are refused without the local seed', async () => {
    const { editor } = await createFamily(backend);
    await sql('update private.settings set accepts_fake_receipts = default');
    onTestFinished(() => sql('update private.settings set accepts_fake_receipts = true'));

    expect(await outcome(grantProduct(editor, 'style_pack'))).toBe('invalid_receipt');
    expect(await familyOf(editor)).toMatchObject(NOTHING);
  });

  it('count for one purchaser, until that account is deleted', async () => {
    const editors = await times(2, async () => (await createFamily(backend)).editor);
    const receipt = `fake:style_pack:${randomUUID()}:`;
    const outcomes = await Promise.all(editors.map((editor) => outcome(check(editor, receipt))));
    expect(outcomes.toSorted()).toEqual(['invalid_receipt', 'ok']);

    const [owner, other] = outcomes[0] === 'ok' ? editors : editors.toReversed();
    expect(await check(owner, receipt, receipt)).toMatchObject({ packs: ['style_pack'] });
    const plan = `fake:family_plan:${randomUUID()}:${Date.now() + 3_600_000}`;
    expect(await check(other, receipt, plan)).toEqual({ packs: [], planActive: true });

    await callFunction(owner, 'delete-account');
    expect(await check(other, receipt)).toMatchObject({ packs: ['style_pack'] });
  });

  it('renew a plan, and an older one does not undo the renewal', async () => {
    const { editor } = await createFamily(backend);
    const transaction = randomUUID();
    const until = (hours) => `fake:family_plan:${transaction}:${Date.now() + hours * 3_600_000}`;
    expect((await check(editor, until(-1))).planActive).toBe(false);
    expect((await check(editor, until(1))).planActive).toBe(true);
    expect((await check(editor, until(-1))).planActive).toBe(true);
  });
});

describe('designs', () => {
  it('are locked, but for two, until the family has the pack', async () => {
    const family = await createFamily(backend);
    await postArticle(family.editor, family.id);
    await grantProduct(family.editor, 'family_plan');
    for (const design of DESIGN_IDS) {
      const expected = ['formal', 'classroom'].includes(design) ? 'ok' : 'design_locked';
      expect([await restyle(family, design), await setDefault(family, design)]).toEqual([
        expected,
        expected,
      ]);
    }

    await grantProduct(family.editor, 'style_pack');
    for (const design of DESIGN_IDS) {
      await restyle(family, design);
      expect(await designs(family.editor)).toEqual([design]);
    }
  });

  it('follow the purchaser to another family, and closed issues keep theirs', async () => {
    const first = await createFamily(backend, { names: ['Yuki', 'Ken'] });
    const second = await createFamily(backend);
    const [yuki, ken] = [first.editor, first.members[0]];
    await grantProduct(yuki, 'style_pack');
    await grantProduct(yuki, 'family_plan');
    const everything = { packs: ['style_pack'], planActive: true, memberLimit: MemberLimit.plan };
    expect(await familyOf(ken)).toMatchObject(everything);

    await setDefault(first, 'album');
    await postArticle(ken, first.id);
    await moveFamilyOn(backend, first.id, 1);
    await callFunction(ken, 'close-overdue');
    await postArticle(ken, first.id);
    await setDefault(first, 'board');
    expect(await designs(ken)).toEqual(['album', 'board']);

    await callFunction(yuki, 'leave-family');
    await join(yuki, second.inviteCode);
    expect(await familyOf(second.editor)).toMatchObject(everything);
    expect(await familyOf(ken)).toMatchObject({ ...NOTHING, defaultDesign: 'formal' });
    expect(await designs(ken)).toEqual(['album', 'formal']);
  });

  it('stay on the open issue when the pack goes, if they are free', async () => {
    const family = await createFamily(backend, { names: ['Yuki', 'Ken'] });
    await grantProduct(family.editor, 'style_pack');
    await setDefault(family, 'mini');
    await postArticle(family.editor, family.id);
    await restyle(family, 'classroom');

    await callFunction(family.editor, 'leave-family');
    expect(await designs(family.members[0])).toEqual(['classroom']);
  });
});

describe('the plan', () => {
  it('admits 20, keeps them when it lapses, and admits more only below six', async () => {
    const { id, inviteCode, editor } = await createFamily(backend);
    await grantProduct(editor, 'family_plan');
    const [latecomer, ...members] = await newcomers(MemberLimit.plan);
    await Promise.all(members.map((member) => join(member, inviteCode)));
    expect(await join(latecomer, inviteCode)).toBe('family_full');

    // Only time passes here: nothing has recomputed the entitlement yet.
    await sql('update private.purchases set expires_at = now() where user_id = $1', editor.id);
    await sql('update entitlements set plan_expires_at = now() where family_id = $1', id);
    const lapsed = await familyOf(editor);
    expect(lapsed).toMatchObject({ planActive: false, memberLimit: MemberLimit.free });
    expect(lapsed.members).toHaveLength(MemberLimit.plan);

    await runCloseJob(backend);
    const { data } = await editor.client.from('families').select('plan_active, member_limit');
    expect(data).toEqual([{ plan_active: false, member_limit: MemberLimit.free }]);

    const leave = (member) => callFunction(member, 'leave-family');
    await Promise.all(members.slice(MemberLimit.free - 1).map(leave));
    expect(await join(latecomer, inviteCode)).toBe('family_full');
    await leave(members[0]);
    expect(await join(latecomer, inviteCode)).toBe('ok');
  });
});
