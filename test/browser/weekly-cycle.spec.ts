import { addBackIssues } from '@/dev/backend/back-issues';
import { moveFamilyOn, runCloseJob } from '@/dev/backend/clock';
import { createFamily, postArticle } from '@/dev/backend/people';
import { daysAfter } from '@/lib/calendar';
import { weekLabel } from '@/press/copy/dates';
import { expectAccessible } from '@/test/browser/support/accessibility';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, heading, tab, text } from '@/test/browser/support/locators';

const archiveRow = (page, number) =>
  page.getByRole('button', { name: new RegExp(`No\\. ${number} .*article`) });

test('Acceptance 7: Week closing', async ({ backend, openApp }) => {
  const family = await createFamily(backend, { timeZone: 'Asia/Kathmandu' });
  for (const headline of ['First snow', 'New boots', 'Hot chocolate']) {
    await postArticle(family.editor, family.id, { headline });
  }
  const page = await openApp(family.editor);
  await expect(text(page, '3 articles · 1 writer')).toBeVisible();
  await expectAccessible(page);

  await moveFamilyOn(backend, family.id);
  await runCloseJob(backend);

  await tab(page, 'Archive').click();
  await expect(archiveRow(page, 1)).toContainText('3 articles');
  await expect(archiveRow(page, 1).getByTestId('page')).toBeVisible();
  await expectAccessible(page);
  await tab(page, 'Home').click();
  await expect(heading(page, 'No articles yet this week')).toBeVisible();
});

test('an issue that the schedule missed is closed from the app, and is ready until opened', async ({
  backend,
  openApp,
}) => {
  const family = await createFamily(backend);
  await postArticle(family.editor, family.id);
  await moveFamilyOn(backend, family.id, 3);

  const page = await openApp(family.editor);
  await text(page, 'No. 1 is ready to send').click();
  await expect(button(page, 'Share as image')).toBeVisible();
  await button(page, 'Back').click();
  await page.reload();

  await expect(heading(page, 'No articles yet this week')).toBeVisible();
  await tab(page, 'Archive').click();
  await expect(archiveRow(page, 1)).toBeVisible();
  await expect(page.getByText(/ready to send/i)).toHaveCount(0);
});

test('Home turns over to the new week while it is open and offline', async ({
  backend,
  openApp,
}) => {
  const family = await createFamily(backend);
  const post = await postArticle(family.editor, family.id);
  const page = await openApp(family.editor);
  await expect(button(page, "Open this week's issue")).toBeVisible();
  await page.waitForLoadState('networkidle');

  await page.context().setOffline(true);
  await page.clock.setFixedTime(Date.now() + 7 * 86_400_000);
  const labels = [false, true].map((short) => weekLabel(daysAfter(post.week_start, 7), { short }));
  await expect(text(page, new RegExp(labels.join('|')))).toBeVisible();
  await expect(button(page, "Open this week's issue")).toBeHidden();
});

test('the Archive pages back to the first issue', async ({ backend, openApp }) => {
  const family = await createFamily(backend);
  await addBackIssues(backend, family, 23, { articlesPerWeek: 1 });
  const page = await openApp(family.editor, '/archive');
  await archiveRow(page, 23).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(archiveRow(page, 1)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await archiveRow(page, 1).click();
  await expect(page.getByRole('button', { name: /Report 1 from week 1\b/ })).toBeVisible();
});
