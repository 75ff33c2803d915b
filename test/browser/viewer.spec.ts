import { moveFamilyOn } from '@/dev/backend/clock';
import { callFunction } from '@/dev/backend/people';
import { expectAccessible } from '@/test/browser/support/accessibility';
import { expect, test } from '@/test/browser/support/fixtures';
import { familyWithIssue, pageInView, radio, savedDesign } from '@/test/browser/support/issues';
import { button, heading, text } from '@/test/browser/support/locators';

const STEPS = 8;

/** Moves fingers across the page together. Each is given as its first and last x. */
const slide = async (page, ...fingers) => {
  const browser = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (part) =>
    fingers.map(([from, to], id) => ({ id, x: from + (to - from) * part, y: 300 }));
  await send('touchStart', at(0));
  for (let step = 1; step <= STEPS; step += 1) await send('touchMove', at(step / STEPS));
  await send('touchEnd', []);
};

/** The page's width on screen, or null while that is only an enlargement of a smaller drawing. */
const sharpWidth = (page) =>
  pageInView(page).evaluate((node) =>
    Math.abs(node.getBoundingClientRect().width - node.offsetWidth) < 1 ? node.offsetWidth : null,
  );

test('a long issue draws only the page in view and its neighbours, and turns by swipe or button', async ({
  backend,
  openApp,
}) => {
  const { editor, path } = await familyWithIssue(backend, { count: 60 });
  const page = await openApp(editor, '/', { hasTouch: true });
  await expect(button(page, /Open this week's issue/)).toBeVisible();
  const firstDrawn = page.evaluate(
    () =>
      new Promise((resolve) =>
        new MutationObserver(() => {
          const { length } = document.querySelectorAll('[data-testid=stage] [data-testid=page]');
          if (length > 0) resolve(length);
        }).observe(document.body, { childList: true, subtree: true }),
      ),
  );
  await button(page, /Open this week's issue/).click();
  expect(await firstDrawn).toBe(1);

  const drawn = page.getByTestId('stage').getByTestId('page');
  await expect(drawn).toHaveCount(2);
  await expect(button(page, 'Previous page')).toBeDisabled();

  await slide(page, [330, 60]);
  await expect(pageInView(page)).toContainText('Page 2 of');
  await button(page, 'Next page').click();
  await expect(pageInView(page)).toContainText('Page 3 of');
  await expect(pageInView(page)).toBeInViewport({ ratio: 0.99 });
  await slide(page, [60, 330]);
  await expect(pageInView(page)).toContainText('Page 2 of');
  await expect(drawn).toHaveCount(3);
  await expectAccessible(page);

  // Large print moves the articles to later pages, and the reader goes with them.
  const firstArticle = pageInView(page).getByRole('button').first();
  const beingRead = await firstArticle.getAttribute('aria-label');
  const asItWas = await pageInView(page).textContent();
  await page.getByRole('switch', { name: 'Large print' }).click();
  await expect(pageInView(page)).not.toHaveText(asItWas);
  await expect(button(pageInView(page), beingRead)).toBeVisible();
  await expect(page).toHaveURL(path);
});

test('double tap and pinch zoom sharply, and only a single tap opens the article', async ({
  backend,
  openApp,
}) => {
  const { editor, lead, path } = await familyWithIssue(backend, { count: 1, photo: true });
  const page = await openApp(editor, path, { hasTouch: true });
  const article = pageInView(page).getByRole('button', { name: lead.body });
  await expect(article).toBeVisible();
  const whole = await sharpWidth(page);

  await article.dblclick();
  await expect.poll(() => sharpWidth(page)).toBe(810);
  const { x: before } = await pageInView(page).boundingBox();
  await slide(page, [250, 150]);
  await expect.poll(async () => (await pageInView(page).boundingBox()).x).toBeLessThan(before - 50);
  await page.getByTestId('stage').dblclick();
  await expect.poll(() => sharpWidth(page)).toBe(whole);

  await slide(page, [160, 50], [230, 340]);
  await expect.poll(async () => (await sharpWidth(page)) ?? 0).toBeGreaterThan(1.5 * whole);
  await slide(page, [40, 185], [350, 205]);
  await expect.poll(() => sharpWidth(page)).toBe(whole);
  await expect(page).toHaveURL(path);

  await article.tap();
  await expect(page).toHaveURL(new RegExp(`/articles/${lead.id}`));
  await button(page, 'Back').click();
  await article.press('Enter');
  await expect(page).toHaveURL(new RegExp(`/articles/${lead.id}`));
});

test("the editor's design is the family's, and a member's is only their own", async ({
  backend,
  openApp,
}) => {
  const family = await familyWithIssue(backend, { names: ['Yuki', 'Ken'] });
  const editor = await openApp(family.editor, family.path);
  await radio(editor, 'School newspaper').click();
  await expect.poll(() => savedDesign(family)).toBe('classroom');

  // A small phone keeps the picker behind a button.
  const viewport = { width: 320, height: 568 };
  const member = await openApp(family.members[0], family.path, { viewport });
  await button(member, 'Design').click();
  await expect(radio(member, 'School newspaper')).toBeChecked();
  await expectAccessible(member);
  const asTheFamilySeesIt = await pageInView(member).textContent();
  await radio(member, 'Formal').click();
  await expect(text(member, 'Only you see this design')).toBeVisible();
  await expect(pageInView(member)).not.toHaveText(asTheFamilySeesIt);
  expect(await savedDesign(family)).toBe('classroom');
});

test('a closed issue has no design picker, and large print is remembered', async ({
  backend,
  openApp,
}) => {
  const family = await familyWithIssue(backend, { count: 6 });
  await moveFamilyOn(backend, family.id);
  await callFunction(family.editor, 'close-overdue');
  const page = await openApp(family.editor);
  await text(page, 'No. 1 is ready to send').click();
  await expect(heading(page, 'No. 1')).toBeVisible();
  await expect(pageInView(page)).toContainText('Story 6');
  await expect(page.getByRole('radio')).toHaveCount(0);

  const smallestType = () =>
    pageInView(page).evaluate((sheet) => {
      const lines = [...sheet.querySelectorAll('*')].filter((node) => node.firstChild?.data);
      const sizes = lines.map((line) => parseFloat(getComputedStyle(line).fontSize));
      return Math.round((Math.min(...sizes) * 1080) / sheet.offsetWidth);
    });
  const largePrint = page.getByRole('switch', { name: 'Large print' });
  expect(await smallestType()).toBeLessThan(28);
  await largePrint.click();
  await expect.poll(smallestType).toBeGreaterThanOrEqual(28);
  await expectAccessible(page);

  await page.reload();
  await expect(largePrint).toBeChecked();
  await button(page, 'Back').click();
  await expect(text(page, 'No articles yet this week')).toBeVisible();
  await expect(text(page, 'No. 1 is ready to send')).toBeHidden();
});

test('links to a week without an issue say so', async ({ backend, openApp }) => {
  const { editor } = await familyWithIssue(backend, { count: 1 });
  const page = await openApp(editor, '/issues/2020-01-08');
  await expect(heading(page, 'No issue for that week')).toBeVisible();
  await expect(heading(page, 'Jan 6 – 12')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/issues/2020-02-31');
  await expect(heading(page, 'No such page')).toBeVisible();
});
