import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { MaxLength } from '@/constants/limits';
import { imageName, pdfName } from '@/lib/issues/file-names';

const edition = (paperName, number = 12) => ({ paperName, number, weekStart: '2027-01-04' });

test.each([
  ['Tanaka Times', 'Tanaka-Times'],
  ["The O'Brien’s Post", 'The-OBriens-Post'],
  ['../Mum & Dad: 100%?', 'Mum-Dad-100'],
  ['田中家しんぶん・ニュース', '田中家しんぶん-ニュース'],
  ['परिवार समाचार', 'परिवार-समाचार'],
  ['أخبار العائلة', 'أخبار-العائلة'],
  ['Müller ❤️ News', 'Müller-News'],
  ['🐦📰', 'Homefold'],
])('files of "%s" are named %s', (paperName, stem) => {
  expect(imageName(edition(paperName), 1, 3)).toBe(`${stem}-No-12-page-2.png`);
  expect(pdfName(edition(paperName))).toBe(`${stem}-No-12.pdf`);
});

test('an open issue is named by its Monday', () => {
  expect(pdfName(edition('Tanaka Times', null))).toBe('Tanaka-Times-2027-01-04.pdf');
});

test('pages sort in reading order', () => {
  const names = Array.from({ length: 12 }, (_, index) => imageName(edition('Post'), index, 12));
  expect(names.toSorted()).toEqual(names);
});

test('any paper name gives a name that every file system accepts', async () => {
  const paperNames = fc.string({ unit: 'binary', minLength: 1, maxLength: MaxLength.paperName });
  await fc.assert(
    fc.property(fc.oneof(paperNames, fc.string()), (paperName) => {
      const name = imageName(edition(paperName), 0, 1);
      expect(name).not.toMatch(/^[.-]|[\\/:*?"<>|#%\s\p{C}]/u);
      expect(Buffer.byteLength(name)).toBeLessThan(240);
    }),
    { seed: 1 },
  );
});
