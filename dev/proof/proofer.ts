import { chromium } from '@playwright/test';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import sirv from 'sirv';

import { launchOptions } from '@/dev/browser';
import { runExpo } from '@/dev/expo';
import { serve } from '@/dev/serve';
import type { PressOptions } from '@/press/set-issue';
import type { Edition } from '@/types/issues';

const bundleStage = (folder: string) =>
  runExpo([
    'export:embed',
    ...['--platform', 'web', '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', 'dev/proof/stage.tsx'],
    ...['--bundle-output', path.join(folder, 'stage.js'), '--assets-dest', folder],
  ]);

const HTML = '<!doctype html><meta charset="utf-8"><body><script src="/stage.js"></script>';

/** A browser with the proof stage in it. Each photo's `source` is the path of a file. */
export const openProofer = async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'homefold-proof-'));
  await bundleStage(folder);
  const bundle = sirv(folder);
  const photoFiles: string[] = [];
  let captured: Buffer;

  const server = await serve(async (request, response) => {
    const [, route, id] = request.url!.split('/');
    const file = route === 'photos' && photoFiles[Number(id)];
    if (file)
      return createReadStream(file)
        .on('error', () => response.destroy())
        .pipe(response);
    if (route === 'capture') captured = await buffer(request);
    bundle(request, response, () => void response.end(HTML));
  });
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  await page.goto(server.url);

  /** Returns the number of pages. */
  const set = (edition: Edition, options: PressOptions, pixelWidth: number) => {
    const articles = edition.articles.map(({ photo, ...article }) => ({
      ...article,
      photo: photo && { ...photo, source: `/photos/${photoFiles.push(String(photo.source)) - 1}` },
    }));
    const order = [{ ...edition, articles }, options, pixelWidth] as const;
    return page.evaluate((args) => window.stage.set(...args), order);
  };

  return {
    page,
    set,
    /** One page of the issue that was last set, as a PNG. */
    capture: async (index: number) => {
      await page.evaluate((at) => window.stage.capture(at), index);
      return captured;
    },
    close: async () => {
      await browser.close();
      server.close();
      await rm(folder, { recursive: true });
    },
  };
};
