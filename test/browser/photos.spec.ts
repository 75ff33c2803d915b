import sharp from 'sharp';

import { createFamily, postArticle } from '@/dev/backend/people';
import { photoPair } from '@/dev/backend/photos';
import { bucketPath } from '@/lib/articles/photo-names';
import {
  choosePhoto,
  chosenPhoto,
  expectPhotoIn,
  plainPicture,
  sendArticle,
} from '@/test/browser/support/articles';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, field, text } from '@/test/browser/support/locators';
import { postsOf } from '@/test/support/stored';

const RED = [220, 30, 30];
const WHITE = [255, 255, 255];

/** Green, but for a red top-left quarter. */
const cornered = async (width, height) => {
  const corner = plainPicture(width / 2, height / 2, `rgb(${RED})`);
  const layers = [{ input: await corner.png().toBuffer(), left: 0, top: 0 }];
  return sharp(await plainPicture(width, height).composite(layers).png().toBuffer());
};

const GPS = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' } };

// `spot` is a place in the stored photo, as fractions of its size, and the colour expected there.
const PICTURES = [
  {
    name: 'rotated-with-gps.jpg',
    make: async () =>
      (await cornered(120, 80)).withExif(GPS).withMetadata({ orientation: 6 }).jpeg(),
    size: [80, 120],
    spot: [0.75, 0.25, RED],
  },
  {
    name: 'mirrored.JPG',
    make: async () => (await cornered(120, 80)).withMetadata({ orientation: 2 }).jpeg(),
    size: [120, 80],
    spot: [0.75, 0.25, RED],
  },
  {
    name: 'transparent.png',
    make: () => plainPicture(40, 30, 'transparent').png(),
    size: [40, 30],
    spot: [0.5, 0.5, WHITE],
  },
  {
    name: 'panorama.webp',
    make: async () => (await cornered(6000, 600)).webp(),
    size: [2048, 205],
    spot: [0.25, 0.25, RED],
  },
];

const download = async ({ client }, path) => {
  const { data } = await client.storage.from('photos').download(path);
  return sharp(await data.arrayBuffer());
};

test('photos are stored upright, on white, within bounds and without metadata', async ({
  backend,
  openApp,
}) => {
  const { editor } = await createFamily(backend);
  const page = await openApp(editor);

  for (const { name, make } of PICTURES) {
    const { data, info } = await (await make()).toBuffer({ resolveWithObject: true });
    await button(page, 'Send article').click();
    await choosePhoto(page, data, name, `image/${info.format}`);
    await expect(chosenPhoto(page)).toBeVisible();
    await sendArticle(page, name);
    await button(page, 'Back').click();
  }
  await expect.poll(() => postsOf(editor)).toHaveLength(PICTURES.length);

  for (const { headline, photo_key, photo_w, photo_h } of await postsOf(editor)) {
    const { size, spot } = PICTURES.find(({ name }) => name === headline);
    const [across, down, colour] = spot;
    const full = await download(editor, photo_key);
    const { format, width, height, exif } = await full.metadata();
    expect([format, width, height, exif], headline).toEqual(['jpeg', ...size, undefined]);
    expect([photo_w, photo_h], headline).toEqual(size);

    const place = { left: Math.round(width * across), top: Math.round(height * down) };
    const pixel = await full
      .extract({ ...place, width: 1, height: 1 })
      .raw()
      .toBuffer();
    const error = Math.max(...colour.map((level, channel) => Math.abs(level - pixel[channel])));
    expect(error, headline).toBeLessThan(16);

    const small = await (await download(editor, bucketPath(photo_key, 'small'))).metadata();
    expect(small.width, headline).toBe(Math.min(width, 640));
  }
});

test('a file that cannot be opened says why, and the words stay', async ({ backend, openApp }) => {
  const { editor } = await createFamily(backend);
  const page = await openApp(editor, '/write');
  await field(page, 'What happened?').fill('Still here.');

  await choosePhoto(page, Buffer.from('A shopping list'), 'list.jpg');
  await expect(text(page, "That file isn't a photo that Homefold can open.")).toBeVisible();

  await choosePhoto(page, Buffer.from('\0\0\0\x18ftypheic'), 'IMG_0042.HEIC', 'image/heic');
  await expect(text(page, "This device can't open HEIC or HEIF photos.")).toBeVisible();

  await button(page, 'Save').click();
  await expect
    .poll(() => postsOf(editor))
    .toMatchObject([{ body: 'Still here.', photo_key: null }]);
});

test('a photo whose link fails is signed again, and is downloaded only once', async ({
  backend,
  openApp,
}) => {
  const family = await createFamily(backend);
  const page = await openApp(family.editor, '/settings');
  await expect(text(page, 'Tanaka Times')).toBeVisible();
  let linksWork = false;
  await page.route(/object\/sign\/.*token=/, (route) =>
    linksWork ? route.continue() : route.fulfill({ status: 400 }),
  );
  const photo = await photoPair(await plainPicture().jpeg().toBuffer());
  const post = await postArticle(family.editor, family.id, {}, photo);

  await page.goto(`/articles/${post.id}`);
  await expect(text(page, "The photo didn't load.")).toBeVisible();
  linksWork = true;
  await button(page, 'Retry').click();
  await expectPhotoIn(page);

  linksWork = false;
  await page.reload();
  await expectPhotoIn(page);
});
