import { callFunction, createFamily, postArticle } from '@/dev/backend/people';
import { photoPair } from '@/dev/backend/photos';
import { expectAccessible } from '@/test/browser/support/accessibility';
import {
  choosePhoto,
  chosenPhoto,
  confirm,
  expectPhotoIn,
  issuePreview,
  plainPicture,
  row,
  sendArticle,
} from '@/test/browser/support/articles';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, field, heading, text } from '@/test/browser/support/locators';
import { photoFilesOf, postsOf } from '@/test/support/stored';

const storedRows = (page, kind) =>
  page.evaluate((part) => Object.keys(localStorage).filter((key) => key.includes(part)), kind);

test('Acceptance 11: Offline draft', async ({ backend, openApp }) => {
  const { editor } = await createFamily(backend);
  const page = await openApp(editor);
  await expect(text(page, 'No articles yet this week')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Send article').click();
  await choosePhoto(page);
  await expect(chosenPhoto(page)).toBeVisible();
  await sendArticle(page, 'Repainted', 'I did the bottom half.');
  await expect(row(page, 'Repainted')).toContainText('Waiting to send');
  await expectPhotoIn(row(page, 'Repainted'));
  await button(page, 'Back').click();
  await expect(text(page, 'You can still read and write.')).toBeVisible();
  await expect(text(page, 'Waiting to send')).toBeVisible();
  expect(await postsOf(editor)).toEqual([]);

  await page.context().setOffline(false);
  await expect(issuePreview(page)).toContainText('Repainted');
  await expectPhotoIn(issuePreview(page));
  await expect(text(page, 'Waiting to send')).toBeHidden();
  expect(await postsOf(editor)).toHaveLength(1);
});

test('the app starts offline with an expired token, and sends on reconnecting', async ({
  backend,
  openApp,
}) => {
  const family = await createFamily(backend);
  const photo = await photoPair(await plainPicture().jpeg().toBuffer());
  await postArticle(family.editor, family.id, { headline: 'Picnic' }, photo);
  const page = await openApp(family.editor);
  await expectPhotoIn(issuePreview(page));

  // A phone has the app's own files with it. Served this way, a page must ask to reach loopback.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${new URL(page.url()).origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await page.evaluate(() => {
    const tokens = JSON.parse(localStorage['homefold.tokens']);
    localStorage['homefold.tokens'] = JSON.stringify({ ...tokens, expires_at: 1 });
  });
  await page.reload();

  await expect(issuePreview(page)).toContainText('Picnic');
  await expectPhotoIn(issuePreview(page));
  await button(page, 'Send article').click();
  await sendArticle(page, 'Tunnel');
  await expect(row(page, 'Tunnel')).toContainText('Waiting to send');
  await expectPhotoIn(row(page, 'Picnic'));

  await page.context().setOffline(false);
  await expect(text(page, 'Sent.')).toBeVisible();
  expect(await postsOf(family.editor)).toHaveLength(2);
});

test('after five attempts a draft offers Retry, Edit and Discard', async ({ backend, openApp }) => {
  const family = await createFamily(backend);
  const page = await openApp(family.editor);
  await page.clock.install();
  const attempts = [];
  await page.route(`${backend.url}/rest/v1/posts*`, (route) => {
    attempts.push(route.request().postDataJSON().headline);
    return route.abort();
  });

  for (const headline of ['Retried', 'Corrected', 'Dropped']) {
    await button(page, 'Send article').click();
    if (headline === 'Dropped') {
      await choosePhoto(page);
      await expect(chosenPhoto(page)).toBeVisible();
    }
    await sendArticle(page, headline);
    await button(page, 'Back').click();
  }
  await expect(async () => {
    await page.clock.fastForward(4000);
    expect(await text(page, '3 articles need a look.').isVisible()).toBe(true);
  }).toPass({ intervals: [50] });
  expect(attempts.filter((headline) => headline === 'Retried')).toHaveLength(5);
  await page.unrouteAll();
  await text(page, '3 articles need a look.').click();
  await expect(button(page, 'Retry')).toHaveCount(3);
  await expectAccessible(page);

  await button(page, 'Discard').first().click();
  await confirm(page, 'Discard');
  await expect(row(page, 'Dropped')).toBeHidden();
  await button(row(page, 'Corrected').locator('..'), 'Edit').click();
  await field(page, 'What happened?').fill('Second thoughts.');
  await button(page, 'Save').click();
  await button(row(page, 'Retried').locator('..'), 'Retry').click();

  await expect
    .poll(() => postsOf(family.editor))
    .toMatchObject([{ headline: 'Corrected', body: 'Second thoughts.' }, { headline: 'Retried' }]);
  await expect.poll(() => storedRows(page, '.unsent.')).toEqual([]);
  expect(await photoFilesOf(backend, family)).toEqual([]);
});

test('an edit of an article that was deleted meanwhile keeps its words', async ({
  backend,
  openApp,
}) => {
  const family = await createFamily(backend, { names: ['Yuki', 'Aki'] });
  const post = await postArticle(family.members[0], family.id);
  const page = await openApp(family.members[0], `/articles/${post.id}`);

  await button(page, 'Edit').click();
  await field(page, 'What happened?').fill('A much better telling.');
  await callFunction(family.editor, 'delete-post', { familyId: family.id, postId: post.id });
  await button(page, 'Save').click();
  await expect(text(page, 'The article was deleted before your changes arrived.')).toBeVisible();
  expect(await postsOf(family.editor)).toEqual([]);

  await button(page, 'Send as new').click();
  await expect(row(page, 'A much better telling.')).toBeVisible();
  await expect
    .poll(() => postsOf(family.editor))
    .toMatchObject([{ body: 'A much better telling.' }]);
});

test('a draft that misses its week joins the current one, and its author is told', async ({
  backend,
  openApp,
}) => {
  const { editor } = await createFamily(backend);
  const page = await openApp(editor);
  await expect(text(page, 'No articles yet this week')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Send article').click();
  await page.clock.setSystemTime(Date.now() - 7 * 24 * 60 * 60_000);
  await sendArticle(page, 'Postcard');
  await page.clock.setSystemTime(Date.now());
  await page.context().setOffline(false);

  await expect(text(page, "arrived after the week ended, and joined this week's")).toBeVisible();
  expect(await postsOf(editor)).toHaveLength(1);
});

test('two tabs keep both of their drafts, and send each once', async ({ backend, openApp }) => {
  const { editor } = await createFamily(backend);
  const first = await openApp(editor, '/write');
  await field(first, 'Headline').fill('Begun');
  const context = first.context();
  const second = await context.newPage();
  await second.goto('/write');
  await expect(field(second, 'Headline')).toHaveValue('Begun');

  await context.setOffline(true);
  await sendArticle(first, 'Upstairs');
  await sendArticle(second, 'Downstairs');
  await expect(row(first, 'Downstairs')).toContainText('Waiting to send');
  await context.setOffline(false);

  for (const page of [first, second]) {
    await expect(row(page, 'Upstairs')).toHaveText(/^Upstairs/);
    await expect(row(page, 'Downstairs')).toHaveText(/^Downstairs/);
  }
  expect(await postsOf(editor)).toHaveLength(2);
});

test('a sent article stays in the list while an older fetch of its week comes in', async ({
  backend,
  openApp,
}) => {
  const { editor } = await createFamily(backend);
  const page = await openApp(editor);
  await expect(text(page, 'No articles yet this week')).toBeVisible();
  await button(page, 'Send article').click();

  // The list's fetch is answered before the post arrives and delivered after. Later ones hang.
  const stale = Promise.withResolvers();
  await page.route(`${backend.url}/rest/v1/issues*`, async (route) =>
    stale.resolve({ route, response: await route.fetch() }),
  );
  await page.route(`${backend.url}/rest/v1/posts*`, (route) =>
    stale.promise.then(() => route.continue()),
  );
  await sendArticle(page, 'Steady');
  await expect(row(page, 'Steady')).toHaveText(/^Steady/);

  const { route, response } = await stale.promise;
  await route.fulfill({ response });
  await row(page, 'Steady').click();
  await expect(heading(page, 'Steady')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Steady')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
