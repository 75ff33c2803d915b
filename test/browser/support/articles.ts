import { expect } from '@playwright/test';
import sharp from 'sharp';

import { button, field, heading } from '@/test/browser/support/locators';

export const plainPicture = (width = 800, height = 600, background = '#3a7d44') =>
  sharp({ create: { width, height, channels: 4, background } });

export const choosePhoto = async (page, buffer?, name = 'photo.jpg', mimeType = 'image/jpeg') => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  buffer ??= await plainPicture().jpeg().toBuffer();
  await (await chooser).setFiles({ name, mimeType, buffer });
};

export const chosenPhoto = (page) => page.getByRole('img', { name: 'Your photo' }).last();

/** Fills in the open composer and saves, which leads to the list. */
export const sendArticle = async (page, headline, body = 'News from home.') => {
  await field(page, 'Headline').fill(headline);
  await field(page, 'What happened?').fill(body);
  await button(page, 'Save').click();
  await expect(heading(page, "Everyone's articles")).toBeVisible();
};

/** An article's row in Everyone's articles. */
export const row = (page, headline) => page.getByRole('button').filter({ hasText: headline });

export const confirm = (page, label) => button(page.getByRole('dialog'), label).click();

export const expectPhotoIn = (area) =>
  expect
    .poll(() =>
      area
        .locator('img:visible')
        .evaluateAll((images) => images.some(({ naturalWidth }) => naturalWidth > 0)),
    )
    .toBe(true);

export const issuePreview = (page) => button(page, "Open this week's issue");
