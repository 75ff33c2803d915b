import { connect, createFamily, createPerson, familyOf, postArticle } from '@/dev/backend/people';

import { expectAccessible } from '@/test/browser/support/accessibility';
import { ageToken, storedText, submitCredentials } from '@/test/browser/support/accounts';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, field, heading, text } from '@/test/browser/support/locators';

const bodiesSeenBy = async ({ client }) =>
  (await client.from('posts').select('body')).data.map(({ body }) => body);

const deleteAccount = async (page) => {
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
};

test("signing out ends this device's sign-in and no other", async ({ backend, openApp }) => {
  const { editor } = await createFamily(backend);
  const otherDevice = connect(backend);
  await otherDevice.auth.signInWithPassword(editor);
  const page = await openApp(editor, '/settings');

  await Promise.all([page.waitForResponse('**/auth/v1/logout*'), button(page, 'Sign out').click()]);
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(text(page, 'has expired')).toBeHidden();
  expect((await editor.client.auth.refreshSession()).error).not.toBeNull();
  expect((await otherDevice.auth.refreshSession()).error).toBeNull();
});

test('signing out needs no server, even with an expired token, and clears the cache', async ({
  backend,
  openApp,
}) => {
  const { editor } = await createFamily(backend);
  const page = await openApp(editor, '/settings');
  await expect.poll(() => storedText(page)).toContain('Tanaka Times');
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await ageToken(page);
  await page.reload();

  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(/Tanaka Times|access_token/);

  await page.unrouteAll();
  await submitCredentials(page, editor);
  await expect(heading(page, 'Tanaka Times')).toBeVisible();
});

test('an expired sign-in returns to Welcome, and its drafts go out afterwards', async ({
  backend,
  openApp,
}) => {
  const { editor } = await createFamily(backend);
  const page = await openApp(editor);
  await button(page, 'Send article').click();
  await field(page, 'What happened?').fill('Written on the train.');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(text(page, 'Waiting to send')).toBeVisible();

  await editor.client.auth.signOut();
  await ageToken(page);
  await page.context().setOffline(false);
  await expect(text(page, 'Your sign-in has expired. Sign in again')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Your sign-in has expired. Sign in again')).toBeVisible();

  await editor.client.auth.signInWithPassword(editor);
  expect(await bodiesSeenBy(editor)).toEqual([]);
  await submitCredentials(page, editor);
  await expect.poll(() => bodiesSeenBy(editor)).toEqual(['Written on the train.']);
});

test('a sign-in that was revoked early returns to Welcome too', async ({ backend, openApp }) => {
  const { editor } = await createFamily(backend);
  const page = await openApp(editor, '/settings');
  await button(page, 'Regenerate').click();
  await editor.client.auth.signOut();
  await button(page, 'Regenerate code').click();
  await expect(text(page, 'Your sign-in has expired. Sign in again')).toBeVisible();
});

test("a member's deleted account takes their articles with it", async ({ backend, openApp }) => {
  const family = await createFamily(backend, { names: ['Yuki', 'Ken'] });
  const [ken] = family.members;
  await postArticle(ken, family.id, { body: 'From Ken.' });
  await postArticle(family.editor, family.id, { body: 'From Yuki.' });
  const page = await openApp(ken, '/write');
  await field(page, 'What happened?').fill('Half written');
  await expect.poll(() => storedText(page)).toContain('Half written');

  await page.goto('/settings');
  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('all your articles and photos');
  await expectAccessible(page);
  await deleteAccount(page);

  expect(await bodiesSeenBy(family.editor)).toEqual(['From Yuki.']);
  await expect.poll(() => storedText(page)).not.toMatch(new RegExp(`Half written|${ken.id}`));
  await submitCredentials(page, ken);
  await expect(page.getByRole('alert')).toContainText("don't match");
});

test('an account with no family can be deleted from Family choice', async ({
  backend,
  openApp,
}) => {
  const person = await createPerson(backend);
  const page = await openApp(person);
  await button(page, 'Delete account').click();
  await deleteAccount(page);
  expect((await connect(backend).auth.signInWithPassword(person)).error).not.toBeNull();
});

test('a crash shows its own screen, and trying again gets past a bad cache', async ({
  backend,
  openApp,
}) => {
  const { editor } = await createFamily(backend);
  const broken = { ...(await familyOf(editor)), members: null };
  const page = await openApp(editor, '/privacy');
  await page.route('**/rpc/my_family*', (route) => route.fulfill({ json: broken }));
  await page.goto('/');
  await expect(heading(page, 'The press has jammed')).toBeVisible();
  await expectAccessible(page);
  expect(await page.evaluate(() => '__SENTRY__' in globalThis)).toBe(false);

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(heading(page, 'Tanaka Times')).toBeVisible();
});
