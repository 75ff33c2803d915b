import { expect, test } from 'vitest';

import { Face } from '@/constants/fonts';
import { downFrom, setLines } from '@/press/type/lines';
import { measure } from '@/press/type/measure';
import { balance, wrap } from '@/press/type/wrap';

const widthOf = (text) => measure(text, Face.serif).widestParagraph;

/** The lines of a text in a column as wide as `like`. */
const broken = (text, like, finish = (lines) => lines) =>
  setLines(
    finish(wrap(measure(text, Face.serif), widthOf(like))),
    { size: 1, align: 'left' },
    downFrom(0, 0, 0, 0),
  ).map((line) => line.text);

test('a last word gets company', () => {
  expect(broken('We all went down to the sea', 'We all went down to the')).toEqual([
    'We all went down to',
    'the sea',
  ]);
});

test('a balanced headline has even lines', () => {
  expect(
    broken('Report from the vegetable patch', 'Report from the vegetable pa', balance),
  ).toEqual(['Report from the', 'vegetable patch']);
});

test('Japanese breaks between letters, but never before a full stop', () => {
  expect(broken('運動会でした。楽しかった', '運動会でした')).toEqual([
    '運動会でし',
    'た。楽し',
    'かった',
  ]);
});

test('a link breaks at its joints, and a word only when it is wider than the column', () => {
  expect(broken('example.com/plum-dumplings', 'example.com/p')).toEqual([
    'example.com/',
    'plum-',
    'dumplings',
  ]);
  expect(broken('WWWWWWWW', 'WWWW')).toEqual(['WWWW', 'WWWW']);
});

test('an emoji is never split, and French punctuation never starts a line', () => {
  expect(broken('👨‍👩‍👧‍👦🇯🇵👍🏽', 'i')).toEqual(['👨‍👩‍👧‍👦', '🇯🇵', '👍🏽']);
  expect(broken('Quelle journée !', 'Quelle journée')).toEqual(['Quelle', 'journée !']);
});

test('a face that lacks a letter gives way to one that has them all', () => {
  expect(['Zoë', 'Dvořák', 'Nguyễn'].map((name) => measure(name, Face.round).face)).toEqual([
    Face.round,
    Face.sans,
    Face.serif,
  ]);
});
