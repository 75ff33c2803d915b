import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = () =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    .find((file) => existsSync(file));

/** For Playwright: the browser in CHROMIUM_PATH, or one on the PATH, or else Playwright's own. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath(),
  // Unhinted text is spaced as it is on a phone.
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
};
