// Renders the drawings in dev/art to the pictures in assets.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const SOURCES = 'dev/art';
/** The samples ship inside the app, so together they must stay small. */
const SAMPLE_BUDGET_BYTES = 260_000;

const readDrawings = async (folder: string) => {
  const files = await readdir(path.join(SOURCES, folder));
  return Promise.all(
    files
      .filter((file) => file.endsWith('.svg'))
      .map(async (file) => ({
        name: path.parse(file).name,
        svg: await readFile(path.join(SOURCES, folder, file), 'utf8'),
      })),
  );
};

type Save = (image: Sharp, name: string) => Promise<{ size: number }>;

/** Returns the bytes written. Any drawing can `<use>` what dev/art/parts defines. */
const renderFolder = async (folder: string, save: Save) => {
  const parts = (await readDrawings('parts')).map((part) => part.svg).join('');
  let total = 0;
  for (const { name, svg } of await readDrawings(folder)) {
    const whole = svg.replace('</svg>', `<defs>${parts}</defs></svg>`);
    const { size } = await save(sharp(Buffer.from(whole)), name);
    console.log(`${name}: ${size} bytes`);
    total += size;
  }
  return total;
};

const saveSample: Save = (image, name) =>
  image
    .removeAlpha()
    .webp({ quality: 60, effort: 6, smartSubsample: true })
    .toFile(`assets/samples/${name}.webp`);

const saveIdentity: Save = (image, name) => {
  // The App Store refuses an icon that has an alpha channel.
  const picture = name === 'icon' ? image.removeAlpha() : image;
  return picture.png({ palette: true, dither: 0 }).toFile(`assets/identity/${name}.png`);
};

const main = async () => {
  await renderFolder('identity', saveIdentity);
  const sampleBytes = await renderFolder('scenes', saveSample);
  console.log(`The samples take ${sampleBytes} of ${SAMPLE_BUDGET_BYTES} bytes.`);
  if (sampleBytes > SAMPLE_BUDGET_BYTES) process.exitCode = 1;
};

void main();
