import sharp from 'sharp';

import { familyOf } from '@/dev/backend/people';
import { expectAccessible } from '@/test/browser/support/accessibility';
import { expect, test } from '@/test/browser/support/fixtures';
import {
  answerStore,
  downloadFrom,
  familyWithIssue,
  radio,
  savedDesign,
  sheet,
} from '@/test/browser/support/issues';
import { button, text } from '@/test/browser/support/locators';

const NOT_COMPLETED = "Purchase couldn't be completed";
const ENTITLEMENTS = '**/functions/v1/check-entitlements';

const sample = (page, name) => page.getByRole('img', { name: `Sample page: ${name}` });

test('Acceptance 8: Locked design', async ({ backend, openApp }) => {
  const family = await familyWithIssue(backend);
  const page = await openApp(family.editor, family.path);
  await radio(page, 'Photo album, locked').click();

  await expect(sheet(page, 'Style pack')).toContainText('$4.99');
  await expect(button(page, 'Buy')).toBeEnabled();
  await expect(button(page, 'Restore')).toBeEnabled();
  for (const name of ['Photo album', 'Bulletin board', 'Seasonal newsletter', 'Mini newspaper']) {
    if (name !== 'Photo album') await button(page, 'Next sample').click();
    await expect(sample(page, name)).toBeInViewport({ ratio: 0.99 });
    await expect(sample(page, name)).toContainText('Biscuit');
    expect((await sample(page, name).boundingBox()).width).toBeGreaterThan(320);
  }
  await expectAccessible(page);

  await button(page, 'Close').click();
  await expect(radio(page, 'Formal')).toBeChecked();
  expect(await savedDesign(family)).toBe('formal');
});

test('a cancelled or failed purchase changes nothing, and a bought design is applied', async ({
  backend,
  openApp,
}) => {
  const family = await familyWithIssue(backend, { names: ['Yuki', 'Ken'] });
  const member = await openApp(family.members[0], family.path);
  await radio(member, 'Mini newspaper, locked').click();
  await expect(text(member, 'Ask your editor')).toBeVisible();
  await expect(sample(member, 'Mini newspaper')).toBeInViewport({ ratio: 0.9 });
  await expect(button(member, 'Buy')).toBeHidden();

  const page = await openApp(family.editor, family.path);
  await radio(page, 'Bulletin board, locked').click();
  await button(page, 'Buy').click();
  await answerStore(page, 'Fail');
  await expect(page.getByRole('alert')).toHaveText(NOT_COMPLETED);

  await button(page, 'Buy').click();
  await answerStore(page, 'Cancel');
  await expect(button(page, 'Buy')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();

  await button(page, 'Restore').click();
  await expect(page.getByRole('alert')).toHaveText('Nothing to restore');
  expect((await familyOf(family.editor)).packs).toEqual([]);

  await button(page, 'Buy').click();
  await answerStore(page, 'Grant');
  await expect(radio(page, /^Bulletin board$/)).toBeChecked();
  await expect.poll(() => savedDesign(family)).toBe('board');

  await member.reload();
  await expect(radio(member, /^Bulletin board$/)).toBeChecked();
});

test('high quality opens the paywall, and with the plan exports 2160 px', async ({
  backend,
  openApp,
}) => {
  const { editor, path } = await familyWithIssue(backend);
  const page = await openApp(editor, path);
  await button(page, 'Share options').click();
  await radio(page, 'High quality, locked').click();
  await expect(sheet(page, 'Family plan')).toContainText(/High-quality images.*More members/);
  await expect(button(page, 'Subscribe')).toBeEnabled();
  await expectAccessible(page);
  await button(sheet(page, 'Family plan'), 'Close').click();
  await expect(radio(page, 'Standard')).toBeChecked();

  await radio(page, 'High quality, locked').click();
  await button(page, 'Subscribe').click();
  await answerStore(page, 'Grant');
  await expect(radio(page, 'High quality')).toBeChecked();
  const { bytes } = await downloadFrom(button(page, /^Share this page/));
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 2160, height: 3056 });

  const enlarged = await sharp(await sharp(bytes).resize(1080).toBuffer())
    .resize(2160)
    .toBuffer();
  const [drawn, blown] = await Promise.all([sharp(bytes).stats(), sharp(enlarged).stats()]);
  expect(drawn.sharpness).toBeGreaterThan(1.5 * blown.sharpness);
});

for (const [recovery, recover] of Object.entries({
  Restore: (page) => button(page, 'Restore').click(),
  'the next launch': (page) => page.reload(),
})) {
  test(`${recovery} recovers a purchase that the server never heard of`, async ({
    backend,
    openApp,
  }) => {
    const { editor, path } = await familyWithIssue(backend, { count: 1 });
    const page = await openApp(editor, path);
    let refusals = 0;
    await page.route(ENTITLEMENTS, (route) => route.abort().then(() => (refusals += 1)));
    await radio(page, 'Photo album, locked').click();
    await button(page, 'Buy').click();
    await answerStore(page, 'Grant');
    await expect(sheet(page, 'Style pack')).toContainText(`${NOT_COMPLETED}Your payment is safe`);
    // The purchase's own try, and then the two that the app makes unasked.
    await expect.poll(() => refusals).toBe(3);
    expect((await familyOf(editor)).packs).toEqual([]);

    await page.unroute(ENTITLEMENTS);
    await recover(page);
    await expect(radio(page, /^Photo album$/)).toBeVisible();
    expect((await familyOf(editor)).packs).toEqual(['style_pack']);
  });
}
