import { randomUUID } from 'node:crypto';

import { button, field, heading } from './locators';

export const newCredentials = () => ({
  email: `${randomUUID()}@example.com`,
  password: `pw-${randomUUID()}`,
});

/** Fills in Welcome and presses Enter, on whichever tab is showing. */
export const submitCredentials = async (page, { email, password }) => {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
};

export const submitInvite = async (page, code, name) => {
  await field(page, 'Invite code').fill(code);
  await field(page, 'Display name').fill(name);
  await button(page, 'Join newspaper').click();
};

export const familyChoice = (page) => heading(page, 'Every family has news');

/** A row of Settings, whose name goes on with its value. */
export const row = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}`) });

export const members = (page) => page.getByRole('list', { name: 'Members' }).getByRole('listitem');

export const shownInviteCode = (page) => page.getByText(/^[A-Z2-9]{8}$/).first();

export const storedText = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** Makes the stored access token look as it would after an hour or more away. */
export const ageToken = (page) =>
  page.evaluate(() => {
    const tokens = JSON.parse(localStorage['homefold.tokens']);
    localStorage['homefold.tokens'] = JSON.stringify({ ...tokens, expires_at: 1 });
  });
