import { moveFamilyOn, runCloseJob } from '@/dev/backend/clock';
import { createFamily, postArticle } from '@/dev/backend/people';
import { photoPair } from '@/dev/backend/photos';
import { dayIn, daysAfter } from '@/lib/calendar';
import { dayLabel } from '@/press/copy/dates';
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
import { familyWithIssue } from '@/test/browser/support/issues';
import { button, field, heading, tab, text } from '@/test/browser/support/locators';
import { photoFilesOf, postsOf } from '@/test/support/stored';

test('Acceptance 3: Status post', async ({ backend, openApp }) => {
  const { editor } = await createFamily(backend);
  const page = await openApp(editor);
  await expect(text(page, 'No articles yet this week')).toBeVisible();

  await button(page, 'Send article').click();
  await choosePhoto(page);
  await expect(chosenPhoto(page)).toBeVisible();
  await field(page, 'Headline').fill('Parrots');
  await page.getByRole('button', { name: /On the front page of this week's issue/ }).click();
  await expect(page.getByRole('dialog')).toContainText('Parrots');
  await confirm(page, 'Close');
  await expectAccessible(page);
  await sendArticle(page, 'Parrots', 'It took eleven tries and half an apple.');

  await expect(text(page, "Sent. It's in this week's issue.")).toBeVisible();
  await expect(row(page, 'Parrots')).toContainText('It took eleven tries');
  await expectPhotoIn(row(page, 'Parrots'));
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(issuePreview(page)).toContainText('Parrots');
  await expectPhotoIn(issuePreview(page));
});

test('Acceptance 4: Event post', async ({ backend, openApp }) => {
  const { editor } = await createFamily(backend, { names: ['Yuki', 'Ken'] });
  const yesterday = daysAfter(dayIn('UTC'), -1);
  const page = await openApp(editor, '/write');

  await tab(page, 'Event').click();
  await field(page, 'Category').selectOption('Sports day');
  await field(page, 'Event date').fill(yesterday);
  await field(page, 'Recorder').selectOption('Ken');
  await sendArticle(page, '', 'Sota came third.');
  await expect(text(page, 'Sent.')).toBeVisible();
  await row(page, 'Sota came third.').click();

  await expect(text(page, /^Sports day$/)).toBeVisible();
  await expect(text(page, dayLabel(yesterday))).toBeVisible();
  await expect(text(page, /^Ken$/)).toBeVisible();
  await expect(text(page, 'By Yuki')).toBeVisible();
  await expectAccessible(page);
});

test('Acceptance 5: Future date blocked', async ({ backend, openApp }) => {
  // On this device it is already tomorrow, and only the family's day counts.
  const timeZone = 'Pacific/Pago_Pago';
  const { editor } = await createFamily(backend, { timeZone });
  const page = await openApp(editor, '/write', { timezoneId: 'Pacific/Kiritimati' });

  await tab(page, 'Event').click();
  await field(page, 'What happened?').fill('Cake for breakfast.');
  await expect(field(page, 'Event date')).toHaveValue(dayIn(timeZone));
  await field(page, 'Event date').fill(daysAfter(dayIn(timeZone), 1));

  await expect(text(page, "The event date can't be later than today.")).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await expectAccessible(page);

  await field(page, 'Event date').fill(dayIn(timeZone));
  await expect(button(page, 'Save')).toBeEnabled();
});

test('Acceptance 6: Edit and delete permissions', async ({ backend, openApp }) => {
  const family = await createFamily(backend, { names: ['Yuki', 'Aki', 'Ben'] });
  const [author, reader] = family.members;
  const post = await postArticle(author, family.id, { headline: 'Supper', body: 'Curry.' });

  const authors = await openApp(author);
  await button(authors, "See everyone's articles").click();
  await row(authors, 'Supper').click();
  await button(authors, 'Edit').click();
  await field(authors, 'What happened?').fill('Dumplings.');
  await button(authors, 'Save').click();
  await expect(heading(authors, 'Supper')).toBeVisible();
  await button(authors, 'Back').click();
  await expect(row(authors, 'Supper')).toContainText('Dumplings.');
  await button(authors, 'Back').click();
  await expect(issuePreview(authors)).toContainText('umplings.');

  const readers = await openApp(reader, `/articles/${post.id}`);
  await expect(text(readers, 'Dumplings.')).toBeVisible();
  await expect(button(readers, 'Edit')).toHaveCount(0);
  await expect(button(readers, 'Delete')).toHaveCount(0);
});

test("the editor deletes a member's article, and its photo goes too", async ({
  backend,
  openApp,
}) => {
  const family = await createFamily(backend, { names: ['Yuki', 'Aki'] });
  const photo = await photoPair(await plainPicture().jpeg().toBuffer());
  await postArticle(family.members[0], family.id, { headline: 'Supper' }, photo);
  const page = await openApp(family.editor, '/articles');

  await row(page, 'Supper').click();
  await button(page, 'Delete').click();
  await confirm(page, 'Cancel');
  await expect(button(page, 'Edit')).toHaveCount(0);
  expect(await postsOf(family.editor)).toHaveLength(1);

  await button(page, 'Delete').click();
  await confirm(page, 'Delete');
  await expect(text(page, 'No articles yet this week')).toBeVisible();
  await expect.poll(() => photoFilesOf(backend, family)).toEqual([]);
  expect(await postsOf(family.editor)).toEqual([]);
});

test("a closed issue's article has its photo replaced, then removed", async ({
  backend,
  openApp,
}) => {
  const family = await createFamily(backend);
  const photo = await photoPair(await plainPicture().jpeg().toBuffer());
  await postArticle(family.editor, family.id, { headline: 'Picnic' }, photo);
  await moveFamilyOn(backend, family.id);
  await runCloseJob(backend);
  const [{ week_start }] = await postsOf(family.editor);
  const page = await openApp(family.editor, '/articles');

  await expect(button(page, 'Next week')).toBeDisabled();
  await button(page, 'Previous week').click();
  await expect(text(page, 'Last week')).toBeVisible();
  await expect(button(page, 'Previous week')).toBeDisabled();
  await row(page, 'Picnic').click();
  await button(page, 'Edit').click();
  await expect(text(page, 'On the front page of No. 1.')).toBeVisible();
  await button(page, 'Change photo').click();
  await choosePhoto(page, await plainPicture(300, 400).jpeg().toBuffer());
  await expect(button(page, 'Change photo')).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(() => postsOf(family.editor)).toMatchObject([{ photo_w: 300, week_start }]);
  await expect.poll(() => photoFilesOf(backend, family)).toHaveLength(2);

  await button(page, 'Edit').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await expect.poll(() => photoFilesOf(backend, family)).toEqual([]);
  expect(await postsOf(family.editor)).toMatchObject([{ photo_key: null, week_start }]);
});

test('leaving an edit asks before its changes are lost', async ({ backend, openApp }) => {
  const family = await createFamily(backend);
  const post = await postArticle(family.editor, family.id, { body: 'Curry.' });
  const page = await openApp(family.editor, `/articles/${post.id}`);

  await button(page, 'Edit').click();
  await field(page, 'What happened?').fill('Dumplings.');
  await page.goBack();
  await confirm(page, 'Cancel');
  await expect(field(page, 'What happened?')).toHaveValue('Dumplings.');

  await button(page, 'Close').click();
  await confirm(page, 'Discard');
  await button(page, 'Edit').click();
  await expect(field(page, 'What happened?')).toHaveValue('Curry.');
});

test('text is counted in characters and never cut', async ({ backend, openApp }) => {
  const { editor } = await createFamily(backend);
  const page = await openApp(editor, '/write');

  await field(page, 'What happened?').fill(' \n ');
  await button(page, 'Save').click();
  await expect(text(page, 'Write a line or two first.')).toBeVisible();

  await field(page, 'What happened?').fill('🎂'.repeat(401));
  await expect(text(page, '401 / 400')).toBeVisible();
  await expect(text(page, '1 character too long.')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();

  await sendArticle(page, ' <b>運動会</b> ', '🎂'.repeat(400));
  await expect(row(page, '<b>運動会</b>')).toBeVisible();
  await expect
    .poll(() => postsOf(editor))
    .toMatchObject([{ headline: '<b>運動会</b>', body: '🎂'.repeat(400) }]);
});

test('a half-written article comes back after a restart', async ({ backend, openApp }) => {
  const { editor } = await createFamily(backend);
  const page = await openApp(editor, '/write');
  await tab(page, 'Event').click();
  await field(page, 'Category').selectOption('Outing');
  await field(page, 'Headline').fill('Rafting');
  await choosePhoto(page);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('.jpg'));

  await page.goto('/');
  await text(page, 'Finish "Rafting"').click();
  await expect(field(page, 'Category')).toHaveValue('outing');
  await expect(chosenPhoto(page)).toBeVisible();
  await sendArticle(page, 'Rafting');
  await expect
    .poll(() => postsOf(editor))
    .toMatchObject([{ event_category: 'outing', photo_w: 800 }]);

  await button(page, 'Back').click();
  await button(page, 'Send article').click();
  await expect(field(page, 'Headline')).toHaveValue('');
});

test('the composer shows where the article will be printed, even while it is too long', async ({
  backend,
  openApp,
}) => {
  const { editor } = await familyWithIssue(backend, { count: 3 });
  const page = await openApp(editor, '/write');
  const place = button(page, /^Your place in the paper On the front page of this week's issue/);
  await expect(place.getByTestId('marked-article')).toBeVisible();

  await field(page, 'Headline').fill('Avalanche');
  await field(page, 'What happened?').fill('Snow. '.repeat(2000));
  await place.click();
  const preview = page.getByRole('dialog').getByTestId('page');
  await expect(preview).toContainText('Avalanche');
  await expect(preview).toContainText('Story 3');
  await expectAccessible(page);
});
