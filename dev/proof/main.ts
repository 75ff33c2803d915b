// Writes a week's pages as PNG files, through the app's own renderer and export.
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { ShareWidth } from '@/constants/limits';
import { openProofer } from '@/dev/proof/proofer';
import { readWeek } from '@/dev/proof/week-file';
import { DESIGN_IDS } from '@/types/issues';

const USAGE = 'npm run proof -- WEEK.json --design formal --out DIR [--width 2160] [--large-print]';
const WIDTHS = { least: 100, most: 4320 };

/** npm runs a script from the project's root, wherever it was called from. */
const asTyped = (file: string) => path.resolve(process.env.INIT_CWD ?? '.', file);

const main = async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      design: { type: 'string', default: 'formal' },
      out: { type: 'string' },
      width: { type: 'string', default: String(ShareWidth.standard) },
      'large-print': { type: 'boolean', default: false },
    },
  });
  const design = DESIGN_IDS.find((id) => id === values.design.trim().toLowerCase());
  const width = Number(values.width);
  if (positionals.length !== 1 || !values.out) throw new Error(`Usage: ${USAGE}`);
  if (!design) throw new Error(`The designs are ${DESIGN_IDS.join(', ')}.`);
  if (!Number.isInteger(width) || width < WIDTHS.least || width > WIDTHS.most) {
    throw new Error(`--width is a whole number from ${WIDTHS.least} to ${WIDTHS.most}.`);
  }

  const edition = readWeek(asTyped(positionals[0]!));
  const folder = asTyped(values.out);
  await mkdir(folder, { recursive: true });
  const proofer = await openProofer();
  try {
    const pages = await proofer.set(edition, { design, largePrint: values['large-print'] }, width);
    for (let index = 0; index < pages; index++) {
      const file = path.join(folder, `page-${index + 1}.png`);
      await writeFile(file, await proofer.capture(index));
      console.log(file);
    }
    // Pages left by a longer proof would pass for part of this one.
    for (const name of await readdir(folder)) {
      if (Number(/^page-(\d+)\.png$/.exec(name)?.[1]) > pages) await rm(path.join(folder, name));
    }
  } finally {
    await proofer.close();
  }
};

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
