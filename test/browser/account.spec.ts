import { latestCode } from '@/dev/backend/mail';
import { connect, createFamily, createPerson } from '@/dev/backend/people';
import { query } from '@/dev/backend/sql';

import { expectAccessible } from '@/test/browser/support/accessibility';
import {
  familyChoice,
  newCredentials,
  storedText,
  submitCredentials,
} from '@/test/browser/support/accounts';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, field, heading, tab } from '@/test/browser/support/locators';

/** Answers as a hosted project would, where a local one is too lenient to. */
const refuseOnce = (page, path, status, error_code) =>
  page.route(`**/auth/v1/${path}*`, (route) => route.fulfill({ status, json: { error_code } }), {
    times: 1,
  });

test('signing in keeps the e-mail after an error, and ignores its case and spaces', async ({
  backend,
  openApp,
}) => {
  const { editor } = await createFamily(backend);
  const page = await openApp();
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('Enter your e-mail address.');
  await expect(page.locator('form [autocomplete=username]')).toBeVisible();
  await expect(page.locator('form [type=password][autocomplete=current-password]')).toBeVisible();

  await submitCredentials(page, { email: editor.email, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText("don't match");
  await expect(field(page, 'E-mail')).toHaveValue(editor.email);
  await expectAccessible(page);

  await tab(page, 'Create account').click();
  await expect(field(page, 'Password')).toHaveAttribute('autocomplete', 'new-password');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('already has an account');

  await tab(page, 'Sign in').click();
  await submitCredentials(page, { ...editor, email: ` ${editor.email.toUpperCase()} ` });
  await expect(heading(page, 'Tanaka Times')).toBeVisible();
});

test('a slow sign-in gives up after 15 seconds, and an unreachable one at once', async ({
  backend,
  openApp,
}) => {
  const person = await createPerson(backend);
  const page = await openApp();
  await page.clock.install();
  await page.route('**/auth/v1/token*', () => {}, { times: 1 });
  await Promise.all([page.waitForRequest('**/auth/v1/token*'), submitCredentials(page, person)]);
  await expect(button(page, 'Sign in').getByRole('progressbar')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toHaveText(/took too long.*try again/);

  await page.route('**/auth/v1/token*', (route) => route.abort(), { times: 1 });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText("can't be reached");
  await expect(field(page, 'E-mail')).toHaveValue(person.email);

  await button(page, 'Sign in').click();
  await expect(familyChoice(page)).toBeVisible();
});

test('signing in with an e-mailed code', async ({ backend, openApp }) => {
  const { editor } = await createFamily(backend);
  const page = await openApp();
  await field(page, 'E-mail').fill(editor.email);
  await button(page, 'E-mail me a code instead').click();

  await field(page, 'Code').fill('0000000');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await expectAccessible(page);

  await refuseOnce(page, 'otp', 429, 'over_email_send_rate_limit');
  await button(page, 'Send a new code').click();
  await expect(page.getByRole('alert')).toContainText('Wait a minute');

  const code = await latestCode(backend, editor.email);
  await field(page, 'Code').fill(` ${code.slice(0, 3)} - ${code.slice(3)}`);
  await field(page, 'Code').press('Enter');
  await expect(heading(page, 'Tanaka Times')).toBeVisible();
});

test('on a project that confirms e-mail, signing up asks for the code', async ({
  backend,
  openApp,
}) => {
  // The local Auth confirms every sign-up by itself, so the account and its code are made here.
  const person = await createPerson(backend);
  await person.client.auth.signInWithOtp({ email: person.email });
  await query(backend, 'update auth.users set email_confirmed_at = null where id = $1', [
    person.id,
  ]);
  const page = await openApp();
  const answerSignUp = (json) =>
    page.route('**/auth/v1/signup*', (route) => route.fulfill({ json }), { times: 1 });

  await tab(page, 'Create account').click();
  await answerSignUp({ ...person.session.user, identities: [] });
  await submitCredentials(page, person);
  await expect(page.getByRole('alert')).toContainText('already has an account');

  await answerSignUp(person.session.user);
  await submitCredentials(page, person);
  await expect(heading(page, 'Confirm your e-mail')).toBeVisible();

  await button(page, 'Back').click();
  await refuseOnce(page, 'resend', 429, 'over_email_send_rate_limit');
  await submitCredentials(page, person);
  await field(page, 'Code').fill(await latestCode(backend, person.email));
  await button(page, 'Confirm').click();
  await expect(familyChoice(page)).toBeVisible();
});

test('a password reset signs in only once the new password is saved', async ({
  backend,
  openApp,
}) => {
  const { email, password: oldPassword } = await createPerson(backend);
  const { password } = newCredentials();
  const page = await openApp();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Forgot your password?').click();

  await field(page, 'Code').fill(await latestCode(backend, email));
  await field(page, 'New password').fill('password');
  await refuseOnce(page, 'user', 422, 'weak_password');
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toContainText('too easy to guess');
  expect(await storedText(page)).not.toContain('access_token');
  await expectAccessible(page);

  await field(page, 'New password').fill(password);
  await field(page, 'New password').press('Enter');
  await expect(familyChoice(page)).toBeVisible();

  const { auth } = connect(backend);
  expect((await auth.signInWithPassword({ email, password })).error).toBeNull();
  expect((await auth.signInWithPassword({ email, password: oldPassword })).error).not.toBeNull();
});
