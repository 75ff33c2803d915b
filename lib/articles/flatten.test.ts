import sharp from 'sharp';
import { expect, test } from 'vitest';

import { flattenOnWhite } from '@/lib/articles/flatten';

const black = (alpha) =>
  sharp({ create: { width: 2, height: 2, channels: 4, background: { r: 0, g: 0, b: 0, alpha } } });

test.each(['srgb', 'rgb16', 'b-w'])('half-clear black comes out mid-grey in %s', async (space) => {
  const flat = flattenOnWhite(await black(0.5).toColourspace(space).png().toBuffer());
  const levels = new Set(await sharp(flat).flatten({ background: 'black' }).raw().toBuffer());
  expect([...levels]).toEqual([expect.closeTo(127.5, -0.5)]);
});

test('an opaque picture is left alone', async () => {
  expect(flattenOnWhite(await black(1).png().toBuffer())).toBeNull();
  expect(flattenOnWhite(await black(1).removeAlpha().png().toBuffer())).toBeNull();
});
