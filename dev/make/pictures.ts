// Makes the README's pictures: the demo family's screens, and their week exported in each design.
import { chromium, type Page } from '@playwright/test';
import { mkdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';

import { DesignText } from '@/constants/strings/viewer';
import { Color } from '@/constants/theme';
import { resetBackend, stopBackend, TEST_PORT, type Backend } from '@/dev/backend/instance';
import { connect, grantProduct } from '@/dev/backend/people';
import { launchOptions } from '@/dev/browser';
import { DEMO_PASSWORD, demoEmail, seedDemoFamily } from '@/dev/demo/family';
import { DEMO_NAMES } from '@/dev/demo/weeks';
import { backendEnv, exportApp } from '@/dev/expo';
import { serveExport, signedInState } from '@/dev/web-build';
import { DESIGN_IDS } from '@/types/issues';

const PORT = TEST_PORT + 60;
const BUILD = '.cache/pictures-web';
const FOLDER = 'docs/pictures';
const GAP = 24;
const SETTLE_MS = 2500;

const saveGrid = async (name: string, pictures: Buffer[], across: number, width: number) => {
  const tiles = await Promise.all(pictures.map((each) => sharp(each).resize(width).toBuffer()));
  await sharp(tiles, { join: { across, shim: GAP, background: Color.divider } })
    .extend({ top: GAP, right: GAP, bottom: GAP, left: GAP, background: Color.divider })
    .webp({ quality: 82, smartSubsample: true })
    .toFile(`${FOLDER}/${name}.webp`);
};

const photograph = async (page: Page) => {
  const press = (name: string, role: 'button' | 'tab' | 'radio' = 'button') =>
    page.getByRole(role, { name, exact: true }).click();
  const shot = () => page.waitForTimeout(SETTLE_MS).then(() => page.screenshot());

  await page.getByText('is ready to send').click();
  await press('Back');
  const home = await shot();
  await press('Archive', 'tab');
  const archive = await shot();
  await press('Home', 'tab');
  await press("Open this week's issue");
  await press(DesignText.classroom.name, 'radio');
  const viewer = await shot();

  const pages = [];
  for (const design of DESIGN_IDS) {
    await press(DesignText[design].name, 'radio');
    const [file] = await Promise.all([page.waitForEvent('download'), press('Share as image')]);
    pages.push(await readFile(await file.path()));
  }
  await press(DesignText.formal.name, 'radio');
  await press('Back');

  await press('Send article');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose photo')]);
  await chooser.setFiles('assets/samples/snowman.webp');
  await page.getByLabel('Headline', { exact: true }).fill('He is still standing');
  await page.getByLabel('What happened?').fill('Nine days now, and only the nose is missing.');
  const composer = await shot();

  await mkdir(FOLDER, { recursive: true });
  await saveGrid('screens', [home, composer, viewer, archive], 4, 468);
  await saveGrid('pages', pages, 3, 632);
};

const main = async (backend: Backend) => {
  await Promise.all([
    seedDemoFamily(backend),
    exportApp(BUILD, ['--platform', 'web'], backendEnv(backend)),
  ]);
  const client = connect(backend);
  const email = demoEmail(DEMO_NAMES[0]);
  const { data, error } = await client.auth.signInWithPassword({ email, password: DEMO_PASSWORD });
  if (error) throw error;
  await grantProduct({ client }, 'style_pack');

  const site = await serveExport(BUILD);
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({
    storageState: signedInState(site.url, data.session),
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
  });
  await page.goto(site.url);
  await photograph(page);
  await browser.close();
  site.close();
};

void resetBackend(PORT)
  .then(main)
  .finally(() => stopBackend(PORT));
