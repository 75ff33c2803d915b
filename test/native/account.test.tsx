import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { router } from 'expo-router';
import { randomUUID } from 'node:crypto';
import { BackHandler, Platform, Share } from 'react-native';

import { connect, createFamily, createPerson, familyOf } from '@/dev/backend/people';
import { backend, openApp } from '@/test/native/support/open-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
// What some phones report when their zone was set by hand.
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'GMT+09:00' }] }));

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a new account creates a paper, on a phone whose time zone has no name', async () => {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  await openApp(null);
  await press('Create account', 'tab');
  await type('E-mail', credentials.email);
  await type('Password', credentials.password);
  expect(screen.getByLabelText('Password').props).toMatchObject({
    secureTextEntry: true,
    autoComplete: 'new-password',
  });
  await press('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  await press('Create account');

  await type('Paper name', 'Tanaka Times');
  await type('Display name', 'Yuki');
  await press('Create newspaper');
  expect(await screen.findByText('No articles yet this week')).toBeOnTheScreen();

  const client = connect(backend);
  await client.auth.signInWithPassword(credentials);
  expect((await familyOf({ client })).timeZone).toMatch(/^Etc\/GMT[+-]\d+$/);
});

test('going back from the code form keeps the e-mail', async () => {
  const { email } = await createPerson(backend);
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openApp(null);
  await type('E-mail', email);
  await press('E-mail me a code instead');
  expect(await screen.findByLabelText('Code')).toHaveProp('autoComplete', 'one-time-code');

  if (Platform.OS === 'android') await act(() => listen.mock.lastCall[1]());
  else await press('Back');
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(email);
});

test('an invite link that arrives while the app is open fills in the code', async () => {
  const { inviteCode } = await createFamily(backend);
  await openApp(await createPerson(backend));
  await type('Display name', 'Ken');
  await act(() => router.navigate(`/join/${inviteCode}`));
  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(inviteCode);
  await press('Join newspaper');
  expect(await screen.findByText('No articles yet this week')).toBeOnTheScreen();
});

test('Settings sets a reminder, shares the invite, renames the paper and signs out', async () => {
  const { editor, inviteCode } = await createFamily(backend);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp(editor, '/settings');

  await fireEvent(await screen.findByLabelText('Sunday afternoon'), 'valueChange', true);
  await waitFor(async () => expect(await getAllScheduledNotificationsAsync()).toHaveLength(1));

  await press('Share invite');
  expect(share.mock.lastCall[0].message).toContain(`://join/${inviteCode}`);
  await press('Copy');
  expect(setStringAsync.mock.calls).toEqual([[inviteCode]]);

  await press(/^Paper name/);
  await type('Paper name', '田中新聞');
  await press('Save');
  await screen.findByText('The paper is renamed.');
  expect(screen.getByText('田中新聞')).toBeOnTheScreen();

  await press('Sign out');
  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  expect(await getAllScheduledNotificationsAsync()).toEqual([]);
});
