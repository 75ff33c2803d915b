// Checks finished pages against the promises in docs/press.md, knowing nothing of how they were set.
import { PaperText } from '@/constants/strings/paper';
import { headlineOf } from '@/press/copy/headline';
import {
  linesOf,
  picturesOf,
  PAGE_AREA,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type Box,
  type Line,
  type Page,
} from '@/press/page';
import type { PressOptions } from '@/press/set-issue';
import { inkOf } from '@/press/type/lines';
import type { Article } from '@/types/articles';
import type { Edition } from '@/types/issues';

const SLIP = 0.6;
const SHEET = { x: 0, y: 0, width: PAGE_WIDTH, height: PAGE_HEIGHT };
const MINI_PRINTS = 4;

const bottomOf = ({ y, height }: Box) => y + height;
const rightOf = ({ x, width }: Box) => x + width;

export const holds = (outer: Box, inner: Box) =>
  inner.x >= outer.x - SLIP &&
  inner.y >= outer.y - SLIP &&
  rightOf(inner) <= rightOf(outer) + SLIP &&
  bottomOf(inner) <= bottomOf(outer) + SLIP;

export const overlap = (a: Box, b: Box) =>
  Math.min(rightOf(a), rightOf(b)) - Math.max(a.x, b.x) > SLIP &&
  Math.min(bottomOf(a), bottomOf(b)) - Math.max(a.y, b.y) > SLIP;

/** The share of a photo that its box cuts off. */
export const cropOf = (photo: { width: number; height: number }, { width, height }: Box) => {
  const stretch = width / height / (photo.width / photo.height);
  return 1 - Math.min(stretch, 1 / stretch);
};

const letters = (text: string) => text.replace(/\s/g, '');
const printed = (lines: Line[]) => letters(lines.map(({ text }) => text).join(''));

function* articleFaults(article: Article, page: Page, listed: boolean) {
  const { id, photo, event, authorName } = article;
  const { box } = page.places.find((place) => place.id === id)!;
  const lines = linesOf(page).filter((line) => line.articleId === id);
  const inRole = (...roles: Line['role'][]) =>
    printed(lines.filter(({ role }) => roles.includes(role)));
  const pictures = picturesOf(page).filter((picture) => picture.articleId === id);

  if (inRole('headline') !== letters(headlineOf(article))) yield 'its headline is not whole';
  if (
    ![...lines.map(inkOf), ...pictures.map((picture) => picture.box)].every((ink) =>
      holds(box, ink),
    )
  ) {
    yield 'it leaves its box';
  }
  if (listed) return;
  if (inRole('body') !== letters(article.body)) yield 'its text is not whole';
  if (pictures.length !== (photo ? 1 : 0)) yield 'its photo is not printed once';
  const credits = event
    ? [PaperText.category[event.category], event.recorderName ?? PaperText.formerMember]
    : [authorName];
  const labels = inRole('kicker', 'byline').toUpperCase();
  if (!credits.every((text) => labels.includes(letters(text).toUpperCase())))
    yield 'a credit is missing';
}

function* pageFaults(page: Page, { design, largePrint }: PressOptions) {
  const lines = linesOf(page);
  const pictures = picturesOf(page);
  for (const { size, role, text } of lines) {
    const least = role === 'body' ? (largePrint ? 36 : 24) : largePrint ? 28 : 20;
    if (size < least || !Number.isInteger(size)) yield `"${text}" is set at ${size}`;
  }
  for (const { photo, box } of pictures) {
    if (cropOf(photo, box) > 0.12) yield `photo ${photo.key} is cropped too far`;
    if (design !== 'mini' && box.width * box.height < PAGE_AREA * 0.03)
      yield `photo ${photo.key} is too small`;
  }

  const inks = [
    ...lines.map((line) => ({ name: line.text, box: inkOf(line) })),
    ...pictures.map(({ photo, box }) => ({ name: photo.key, box })),
  ];
  for (const [index, { name, box }] of inks.entries()) {
    if (!holds(SHEET, box)) yield `"${name}" leaves the page`;
    const under = inks.slice(0, index).find((other) => overlap(box, other.box));
    if (under) yield `"${name}" lies over "${under.name}"`;
  }
  for (const [index, { id, box }] of page.places.entries()) {
    const follows = (earlier: Box) =>
      box.x >= rightOf(earlier) - SLIP || box.y >= bottomOf(earlier) - SLIP;
    if (!page.places.slice(0, index).every((place) => follows(place.box)))
      yield `${id} is out of place`;
  }
}

const readsBefore = (a: Article, b: Article) =>
  !a.event === !b.event ? Date.parse(a.createdAt) >= Date.parse(b.createdAt) : !!a.event;

/** Every way in which these pages break a promise. */
export const brokenPromises = (edition: Edition, options: PressOptions, pages: Page[]) => {
  const faults: string[] = [];
  const read: Article[] = [];
  for (const [index, page] of pages.entries()) {
    const found = [...pageFaults(page, options)];
    for (const { id } of page.places) {
      const article = edition.articles.find((each) => each.id === id)!;
      const listed = options.design === 'mini' && read.length >= MINI_PRINTS;
      for (const fault of articleFaults(article, page, listed)) found.push(`${id}: ${fault}`);
      if (read.length > 0 && !readsBefore(read.at(-1)!, article))
        found.push(`${id} is out of order`);
      read.push(article);
    }
    if (options.design !== 'mini' && page.places.length > 7)
      found.push('it has over seven articles');
    const furniture = printed(linesOf(page).filter((line) => !line.role));
    for (const text of [edition.paperName, PaperText.pageOf(index + 1, pages.length)]) {
      if (!furniture.includes(letters(text))) found.push(`"${text}" is missing`);
    }
    faults.push(...found.map((fault) => `Page ${index + 1}: ${fault}`));
  }
  if (read.length !== edition.articles.length || new Set(read).size !== read.length) {
    faults.push('Not every article is printed once');
  }
  return faults;
};
