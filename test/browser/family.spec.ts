import {
  callFunction,
  createFamily,
  createPerson,
  familyOf,
  postArticle,
} from '@/dev/backend/people';
import { query } from '@/dev/backend/sql';

import { expectAccessible } from '@/test/browser/support/accessibility';
import {
  familyChoice,
  members,
  newCredentials,
  shownInviteCode,
  storedText,
  submitCredentials,
  submitInvite,
} from '@/test/browser/support/accounts';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, field, heading, tab, text } from '@/test/browser/support/locators';

const REMOVED = 'Your editor removed you';

test('Acceptance 1: Create a newspaper', async ({ openApp }) => {
  const page = await openApp(null, '/', { timezoneId: 'Asia/Tokyo' });
  await tab(page, 'Create account').click();
  await submitCredentials(page, newCredentials());

  await field(page, 'Paper name').fill('T'.repeat(31));
  await button(page, 'Create newspaper').click();
  await expect(page.getByRole('alert')).toHaveText([/1 character too long/, /Enter the name/]);
  await expectAccessible(page);

  await field(page, 'Paper name').fill(' Tanaka Times ');
  await field(page, 'Display name').fill('Yuki');
  await button(page, 'Create newspaper').click();
  await expect(heading(page, 'Tanaka Times')).toBeVisible();
  await expect(text(page, 'No articles yet this week')).toBeVisible();

  await tab(page, 'Settings').click();
  await expect(text(page, 'Sunday at midnight, Tokyo time')).toBeVisible();
});

test('Acceptance 2: Join with a code', async ({ backend, openApp }) => {
  const { editor } = await createFamily(backend);
  const editorsPage = await openApp(editor, '/settings');
  const code = await shownInviteCode(editorsPage).textContent();

  const page = await openApp(await createPerson(backend));
  await tab(page, 'Join with code').click();
  await submitInvite(page, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase(), 'Ken');
  await expect(heading(page, 'Tanaka Times')).toBeVisible();

  await tab(editorsPage, 'Home').click();
  await tab(editorsPage, 'Settings').click();
  await expect(members(editorsPage)).toHaveText([/^Yuki/, /^Ken/]);
});

test('Acceptance 10: Member limit', async ({ backend, openApp }) => {
  const names = ['Yuki', 'Ken', 'Hana', 'Sota', 'Emi', 'Jiro'];
  const { editor, inviteCode } = await createFamily(backend, { names });
  const page = await openApp(await createPerson(backend));
  await tab(page, 'Join with code').click();
  await submitInvite(page, inviteCode, 'Nana');
  await expect(page.getByRole('alert')).toHaveText('Family is full, ask your editor.');
  await expect(text(page, 'family plan')).toBeHidden();

  const editorsPage = await openApp(editor, '/settings');
  await expect(members(editorsPage)).toHaveCount(6);
  await expect(editorsPage.getByRole('dialog')).toBeHidden();
  await editorsPage.getByRole('button', { name: 'Family is full' }).click();
  await expect(button(editorsPage, 'Subscribe')).toBeVisible();
});

test('invalid and expired codes each say so, and a new code works', async ({
  backend,
  openApp,
}) => {
  const { id, editor, inviteCode } = await createFamily(backend);
  await query(backend, 'update families set invite_expires_at = now() where id = $1', [id]);
  const page = await openApp(await createPerson(backend));
  await tab(page, 'Join with code').click();

  await submitInvite(page, 'ABC', 'Ken');
  await expect(page.getByRole('alert')).toContainText('has 8 letters and digits');
  await submitInvite(page, inviteCode, 'Ken');
  await expect(page.getByRole('alert')).toContainText('That code has expired.');
  await expectAccessible(page);

  const editorsPage = await openApp(editor, '/settings');
  await expect(text(editorsPage, 'This code has expired')).toBeVisible();
  await button(editorsPage, 'Regenerate').click();
  await expect(text(editorsPage, 'Valid until')).toBeVisible();

  await submitInvite(page, inviteCode, 'Ken');
  await expect(page.getByRole('alert')).toContainText('That code is invalid.');
  await submitInvite(page, await shownInviteCode(editorsPage).textContent(), 'Ken');
  await expect(heading(page, 'Tanaka Times')).toBeVisible();
});

test('an invite link waits through a restart and sign-up', async ({ backend, openApp }) => {
  const { editor, inviteCode } = await createFamily(backend);
  const page = await openApp(null, `/join/${inviteCode.toLowerCase()}`);
  await expect(text(page, "You're invited")).toBeVisible();

  await page.goto('/');
  await submitCredentials(page, newCredentials());
  await expect(field(page, 'Invite code')).toHaveValue(inviteCode);
  await field(page, 'Display name').fill('Ken');
  await field(page, 'Display name').press('Enter');
  await expect(heading(page, 'Tanaka Times')).toBeVisible();
  expect(await storedText(page)).not.toContain(inviteCode);

  await page.goto(`/join/${inviteCode}`);
  await expect(text(page, 'You already write for Tanaka Times.')).toBeVisible();

  // A family that only this device still believes in must not cost him a new invite.
  await page.goto('about:blank');
  await callFunction(editor, 'remove-member', { userId: (await familyOf(editor)).members[1].id });
  const { code } = (await familyOf(editor)).invite;
  await page.goto(`/join/${code}`);
  await expect(field(page, 'Invite code')).toHaveValue(code);
});

test('someone who is removed is told why, even if the app was closed', async ({
  backend,
  openApp,
}) => {
  const family = await createFamily(backend, { names: ['Yuki', 'Ken'] });
  await postArticle(family.editor, family.id, { body: 'A family secret.' });
  const kensPage = await openApp(family.members[0]);
  await expect.poll(() => storedText(kensPage)).toContain('A family secret.');
  await kensPage.goto('about:blank');

  const page = await openApp(family.editor, '/settings');
  await button(page, 'Remove Ken').click();
  await expectAccessible(page);
  await button(page, 'Remove from family').click();
  await expect(members(page)).toHaveCount(1);
  await expect(shownInviteCode(page)).not.toHaveText(family.inviteCode);

  await kensPage.goto('/');
  await expect(text(kensPage, REMOVED)).toBeVisible();
  await expect.poll(() => storedText(kensPage)).not.toContain('A family secret.');
});

test('an editor who leaves hands on the role, and the last to leave deletes the paper', async ({
  backend,
  openApp,
}) => {
  const family = await createFamily(backend, { names: ['Yuki', 'Ken', 'Hana'] });
  const [ken, hana] = family.members;
  const page = await openApp(family.editor, '/settings');
  await button(page, 'Leave family').click();
  await expect(page.getByRole('dialog')).toContainText('Ken becomes the editor.');
  await expectAccessible(page);
  await button(page, 'Leave this family').click();
  await expect(familyChoice(page)).toBeVisible();
  await expect(text(page, REMOVED)).toBeHidden();

  const kensPage = await openApp(ken, '/settings');
  await expect(members(kensPage)).toHaveText([/^Ken.*Editor-in-chief/, /^Hana/]);
  await expect(shownInviteCode(kensPage)).toHaveText((await familyOf(ken)).invite.code);

  // The warning must be right though his screen has not been refreshed since she went.
  await callFunction(hana, 'leave-family');
  await button(kensPage, 'Leave family').click();
  await expect(kensPage.getByRole('dialog')).toContainText('its whole archive will be deleted');
  await button(kensPage, 'Leave and delete the paper').click();
  await expect(familyChoice(kensPage)).toBeVisible();
  expect(await query(backend, 'select from families where id = $1', [family.id])).toEqual([]);
});
