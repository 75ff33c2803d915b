// Runs on a release export for all three platforms, made with no backend settings.
import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

import { RELEASE_BUILD, serveExport } from '@/dev/web-build';
import { expectAccessible } from '@/test/browser/support/accessibility';

// A secret key in either of Supabase's forms. The last three are `service_role` inside a JWT.
const SECRET =
  /sb_secret_[\w-]{20,}_\w{8}|service_role|c2VydmljZV9yb2xl|NlcnZpY2Vfcm9sZ|zZXJ2aWNlX3JvbG/;

const filesOf = (platform, ending) =>
  globSync(`${RELEASE_BUILD}/_expo/static/js/${platform}/*.${ending}`).map((file) =>
    readFileSync(file, 'utf8'),
  );

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} bundle holds nothing from dev/ or test/, and no secret key`, () => {
    const sources = filesOf(platform, 'map').flatMap((text) =>
      JSON.parse(text).sections.flatMap(({ map }) => map.sources),
    );
    expect(sources).toContain('/press/set-issue.ts');
    expect(sources.filter((source) => /^\/(dev|test|supabase)\//.test(source))).toEqual([]);

    const scripts = filesOf(platform, '{js,hbc}');
    expect(scripts.some((script) => script.includes('Send article'))).toBe(true);
    expect(scripts.flatMap((script) => script.match(SECRET) ?? [])).toEqual([]);
  });
}

test('a build without settings says which ones it needs', async ({ page }) => {
  const site = await serveExport(RELEASE_BUILD);
  await page.goto(site.url);
  await expect(page.getByRole('heading', { name: 'Homefold is not connected yet' })).toBeVisible();
  await expect(page.getByText('EXPO_PUBLIC_SUPABASE_URL')).toBeVisible();
  await expectAccessible(page);
  site.close();
});

test('the native projects ask only for what the app uses', () => {
  const { ios, android } = JSON.parse(
    execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']),
  );
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('Homefold'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('Homefold'),
  });
  expect(ios.entitlements ?? {}).toEqual({});
  expect(android.permissions.join()).not.toMatch(/RECORD_AUDIO|LOCATION/);
});
