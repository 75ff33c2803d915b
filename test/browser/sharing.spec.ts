import sharp from 'sharp';

import { expectAccessible } from '@/test/browser/support/accessibility';
import { expect, test } from '@/test/browser/support/fixtures';
import { downloadFrom, familyWithIssue, pageInView, sheet } from '@/test/browser/support/issues';
import { button, heading, text } from '@/test/browser/support/locators';

const [WIDTH, HEIGHT] = [162, 229];
const NEIGHBOURS = [-WIDTH, 0, WIDTH].flatMap((row) => [row - 1, row, row + 1]);

/**
 * The share of two pictures that differs, at a size where a missing line of text still shows. A
 * browser snaps small type to whole pixels, so a shade may be found one pixel away.
 */
const difference = async (...pictures) => {
  const [a, b] = await Promise.all(
    pictures.map((picture) =>
      sharp(picture).resize(WIDTH, HEIGHT, { fit: 'fill' }).greyscale().raw().toBuffer(),
    ),
  );
  const strays = (one, other) =>
    one.filter((shade, place) => {
      const near = NEIGHBOURS.map((step) => other[place + step] ?? shade);
      return shade < Math.min(...near) - 50 || shade > Math.max(...near) + 50;
    }).length;
  return (strays(a, b) + strays(b, a)) / a.length;
};

const ALIKE = 0.0005;

const expectLikeScreen = (page, png) =>
  expect.poll(async () => difference(png, await pageInView(page).screenshot())).toBeLessThan(ALIKE);

test.use({ deviceScaleFactor: 3 });

test('Acceptance 9: Standard share', async ({ backend, openApp }) => {
  const { editor, lead, path } = await familyWithIssue(backend, { count: 4, photo: true });
  const page = await openApp(editor, path);

  const { name, bytes } = await downloadFrom(button(page, 'Share as image'));
  expect(name).toBe(`Tanaka-Times-${lead.week_start}-page-1.png`);
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 1080, height: 1528 });
  await expect(text(page, 'Saved to your downloads')).toBeVisible();
  await expectLikeScreen(page, bytes);
});

test('a photo that cannot load stops the export, and one that is cached exports offline', async ({
  backend,
  openApp,
}) => {
  const { editor, path } = await familyWithIssue(backend, { photo: true });
  const page = await openApp(editor, 'about:blank');
  const downloads = [];
  page.on('download', (file) => downloads.push(file));
  await page.route('**/storage/**', (route) => route.abort());
  await page.goto(path);

  await button(page, 'Share as image').click();
  await expect(heading(page, "A photo couldn't be loaded")).toBeVisible();
  await expectAccessible(page);
  expect(downloads).toEqual([]);

  await page.unroute('**/storage/**');
  const retried = await downloadFrom(button(page, 'Retry'));
  await expectLikeScreen(page, retried.bytes);

  // After a restart, so that the photo can come only from the device.
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await page.reload();
  await expect(pageInView(page)).toBeVisible();
  await page.unrouteAll();
  await page.context().setOffline(true);
  const offline = await downloadFrom(button(page, 'Share as image'));
  expect(await difference(offline.bytes, retried.bytes)).toBe(0);
});

test('a longer issue goes as one page, all pages or a PDF, under any paper name', async ({
  backend,
  openApp,
}) => {
  const paperName = '田中/家: "News" 100% 🎉';
  const { editor, lead, path } = await familyWithIssue(backend, { count: 8, paperName });
  const stem = `田中-家-News-100-${lead.week_start}`;
  const page = await openApp(editor, path);
  const names = [];
  page.on('download', (file) => names.push(file.suggestedFilename()));

  const firstOnScreen = await pageInView(page).screenshot();
  await button(page, 'Next page').click();
  await button(page, 'Share as image').click();
  await expect(sheet(page, 'Share options')).toBeVisible();
  await expectAccessible(page);
  const second = await downloadFrom(button(page, /^Share this page/));
  expect(second.name).toBe(`${stem}-page-2.png`);
  await expectLikeScreen(page, second.bytes);
  expect(await difference(second.bytes, firstOnScreen)).toBeGreaterThan(4 * ALIKE);

  await button(page, 'Share as image').click();
  await button(page, /^Share both pages/).click();
  await expect.poll(() => names.slice(1).sort()).toEqual([`${stem}-page-1.png`, second.name]);

  await button(page, 'Share as image').click();
  const pdf = await downloadFrom(button(page, /^Share as PDF/));
  expect(pdf.name).toBe(`${stem}.pdf`);
  const source = pdf.bytes.toString('latin1');
  expect(source.match(/\/MediaBox \[0 0 595.28 841.89\]/g)).toHaveLength(2);
  const lastImage = pdf.bytes.subarray(source.lastIndexOf('stream\n\xff\xd8') + 'stream\n'.length);
  expect(await sharp(lastImage).metadata()).toMatchObject({ format: 'jpeg', width: 1080 });
  expect(await difference(lastImage, second.bytes)).toBe(0);
});

test('Web Share waits for a fresh tap when it must, and cancelling it is no error', async ({
  backend,
  openApp,
}) => {
  const { editor, path } = await familyWithIssue(backend);
  const page = await openApp(editor, path);
  const downloads = [];
  page.on('download', (file) => downloads.push(file));
  // Chromium on Linux has no share sheet. This one is always cancelled.
  await page.evaluate(() => {
    window.offered = [];
    Object.defineProperty(navigator, 'userActivation', { value: { isActive: false } });
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      window.offered.push(...files.map((file) => file.type));
      throw new DOMException('Share canceled', 'AbortError');
    };
  });

  await button(page, 'Share as image').click();
  await expect(sheet(page, 'Ready to send')).toBeVisible();
  await expectAccessible(page);
  expect(await page.evaluate('offered')).toEqual([]);

  await page.evaluate(() => (navigator.userActivation.isActive = true));
  await button(page, 'Share').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Share as image')).toBeEnabled();
  expect(await page.evaluate('offered')).toEqual(['image/png']);
  expect(downloads).toEqual([]);
});
