import { readFile } from 'node:fs/promises';

import { createFamily, postArticle } from '@/dev/backend/people';
import { photoPair } from '@/dev/backend/photos';
import { button } from '@/test/browser/support/locators';

/** A family whose week has "Story 1" to "Story <count>". The last is newest, and so leads. */
export const familyWithIssue = async (backend, { count = 2, photo = false, ...options } = {}) => {
  const family = await createFamily(backend, options);
  const post = (number, pair) =>
    postArticle(
      family.editor,
      family.id,
      { headline: `Story ${number}`, body: `All that happened in story ${number}, told in full.` },
      pair,
    );
  await Promise.all(Array.from({ length: count - 1 }, (_, index) => post(index + 1)));
  const lead = await post(count, photo ? await photoPair('assets/samples/cake.webp') : undefined);
  return { ...family, lead, path: `/issues/${lead.week_start}` };
};

export const pageInView = (page) => page.getByTestId('current-page').getByTestId('page');

export const radio = (page, name) => page.getByRole('radio', { name });

export const sheet = (page, title) => page.getByRole('dialog', { name: title });

export const savedDesign = async ({ editor, id }) =>
  (await editor.client.from('issues').select('design').eq('family_id', id).single()).data.design;

/** Ends a purchase in the test store with "Grant", "Cancel" or "Fail". */
export const answerStore = (page, answer) => button(sheet(page, 'Test store'), answer).click();

/** Presses a control, and returns the file that the browser then downloads. */
export const downloadFrom = async (control) => {
  const [file] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
};
