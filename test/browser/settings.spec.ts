import { createFamily, familyOf, postArticle } from '@/dev/backend/people';

import { expectAccessible } from '@/test/browser/support/accessibility';
import { members, row, shownInviteCode } from '@/test/browser/support/accounts';
import { issuePreview } from '@/test/browser/support/articles';
import { expect, test } from '@/test/browser/support/fixtures';
import { answerStore, familyWithIssue, radio, savedDesign } from '@/test/browser/support/issues';
import { button, field, heading, tab, text } from '@/test/browser/support/locators';

test('the editor copies, shares, shows and regenerates the invite', async ({
  backend,
  openApp,
  site,
}) => {
  const { editor, inviteCode } = await createFamily(backend);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp(editor, '/settings', { permissions });
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());

  await expect(shownInviteCode(page)).toHaveText(inviteCode);
  await expectAccessible(page);
  await button(page, 'Copy').click();
  await expect.poll(clipboard).toBe(inviteCode);

  await page.evaluate(() => delete Navigator.prototype.share);
  await button(page, 'Share invite').click();
  await expect.poll(clipboard).toContain(`${site.url}/join/${inviteCode}`);

  await button(page, 'QR code').click();
  await expect(page.getByRole('img', { name: 'QR code of the invite link' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();

  await button(page, 'Regenerate').click();
  await expectAccessible(page);
  await button(page, 'Regenerate code').click();
  await expect(shownInviteCode(page)).not.toHaveText(inviteCode);
  await expect(shownInviteCode(page)).toHaveText((await familyOf(editor)).invite.code);
});

test("a member changes their own name, and has none of the editor's controls", async ({
  backend,
  openApp,
}) => {
  const family = await createFamily(backend, { names: ['Yuki', 'Ken'] });
  await postArticle(family.members[0], family.id, { headline: 'Curry night' });
  const page = await openApp(family.members[0]);
  await tab(page, 'Settings').click();
  await expect(members(page)).toHaveText([/^Yuki.*Editor-in-chief/, /^Ken.*You/]);
  const editorsOnly = /Paper name|Default design|Share invite|Regenerate|Remove/;
  await expect(page.getByRole('button', { name: editorsOnly })).toHaveCount(0);
  await expect(page.getByText(family.inviteCode)).toHaveCount(0);

  await row(page, 'Display name').click();
  await field(page, 'Display name').fill('けん 🎉');
  await page.route('**/rest/v1/users*', (route) => route.abort(), { times: 1 });
  await field(page, 'Display name').press('Enter');
  await expect(page.getByRole('alert')).toContainText("can't be reached");
  await button(page, 'Save').click();
  await expect(members(page).last()).toContainText('けん 🎉');

  await tab(page, 'Home').click();
  await button(page, "See everyone's articles").click();
  await expect(page.getByRole('button', { name: /Curry night.*けん 🎉/ })).toBeVisible();
});

test('the privacy notice opens from Settings and from Welcome', async ({ backend, openApp }) => {
  const { editor } = await createFamily(backend);
  const page = await openApp(editor, '/settings');
  await button(page, 'Privacy notice').click();
  await expect(heading(page, 'Crash reports')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await button(page, 'Privacy notice').click();
  await expect(heading(page, 'Crash reports')).toBeVisible();
});

test('the default design restyles the open issue, and a locked one opens the pack', async ({
  backend,
  openApp,
}) => {
  const family = await familyWithIssue(backend);
  const page = await openApp(family.editor, '/settings');
  await button(page, /^Default design/).click();
  await radio(page, 'School newspaper').click();
  await expect(text(page, 'The default design is now School newspaper.')).toBeVisible();
  expect(await savedDesign(family)).toBe('classroom');

  await button(page, /^Default design/).click();
  await radio(page, /^Bulletin board/).click();
  await button(page, 'Buy').click();
  await answerStore(page, 'Grant');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tab(page, 'Home').click();
  await expect(issuePreview(page)).toContainText('Pinned up by');
});
