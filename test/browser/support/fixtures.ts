import { test as base, expect } from '@playwright/test';

import { testBackend } from '@/dev/backend/instance';
import { serveExport, signedInState, TEST_BUILD } from '@/dev/web-build';

export const test = base.extend({
  backend: [async ({}, provide) => provide(await testBackend()), { scope: 'worker' }],

  site: [
    async ({}, provide) => {
      const site = await serveExport(TEST_BUILD);
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ site }, provide) => provide(site.url),

  /**
   * `openApp(person, path)` opens the app in a browser of its own, signed in if a person is given.
   * The test fails if the app throws.
   */
  openApp: async ({ browser, site }, provide) => {
    const contexts = [];
    const crashes = [];
    await provide(async (person, path = '/', options = {}) => {
      const storageState = person ? signedInState(site.url, person.session) : undefined;
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export { expect };
