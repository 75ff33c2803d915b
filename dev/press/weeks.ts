// Seeded weeks for the press's tests and benchmark.
import { MaxLength } from '@/constants/limits';
import { AWKWARD, HEADLINES, NAMES, PAPERS, SENTENCES, WORDS } from '@/dev/press/words';
import { daysAfter } from '@/lib/calendar';
import { diceOf, type Dice } from '@/press/hash';
import { EVENT_CATEGORIES, type Article } from '@/types/articles';
import type { Edition } from '@/types/issues';

const pick = <T>(dice: Dice, choices: readonly T[]) =>
  choices[Math.floor(dice(0, choices.length))]!;

const cutTo = (text: string, length: number) => [...text].slice(0, length).join('').trim();

/** One word in 20, the full 400 characters in 10, and the rest mostly a sentence or three. */
const lengthOf = (dice: Dice) => {
  const roll = dice();
  return roll < 0.05 ? 0 : roll > 0.9 ? MaxLength.body : 20 + 380 * dice() * dice();
};

const prose = (dice: Dice, length: number) => {
  if (length === 0) return pick(dice, WORDS);
  let text = pick(dice, SENTENCES);
  while (text.length < length - 25) text += ` ${pick(dice, SENTENCES)}`;
  return cutTo(text, MaxLength.body);
};

/** Four photos in five have a camera's shapes. The rest run from 1:3 to 4:1. */
const aspectOf = (dice: Dice, ordinary: boolean) =>
  ordinary || dice() < 0.8
    ? pick(dice, [4 / 3, 4 / 3, 3 / 2, 16 / 9, 1, 3 / 4, 3 / 4])
    : 12 ** dice() / 3;

const SCENES = { kite: 0.77, garden: 0.9, cat: 1.15, cake: 1.4, relay: 1.6, picnic: 2, beach: 5 };

const photoOf = (key: string, aspect: number) => {
  const [scene] = Object.entries(SCENES).find(([, widest]) => aspect < widest)!;
  const source = `assets/samples/${scene}.webp`;
  return { key, width: Math.round(1000 * aspect), height: 1000, source };
};

export type WeekRecipe = {
  /** By default 1 to 60, with small weeks as likely as they are in life. */
  count?: number;
  /** `ordinary` is up to 160 characters and a camera's photo. `awkward` mixes in hard text. */
  kind?: 'any' | 'ordinary' | 'awkward';
};

export const generateWeek = (seed: string | number, recipe: WeekRecipe = {}): Edition => {
  const dice = diceOf(`week ${seed}`);
  const { count = Math.floor(61 ** dice()), kind = 'any' } = recipe;
  const weekStart = daysAfter('2027-01-04', 7 * Math.floor(dice(0, 52)));
  const odd = () => kind === 'awkward' && dice() < 0.5;
  const name = () => pick(dice, odd() ? AWKWARD.names : NAMES);

  const articleAt = (index: number): Article => {
    const id = `${seed}-${index}`;
    const day = daysAfter(weekStart, Math.floor(dice(0, 7)));
    const length = kind === 'ordinary' ? dice(20, 110) : lengthOf(dice);
    const body = odd() ? pick(dice, AWKWARD.passages).repeat(400) : prose(dice, length);
    const longest = kind === 'ordinary' ? 160 : MaxLength.body;
    const authorName = name();
    const recorderName = dice() < 0.95 ? name() : null;
    const category = pick(dice, EVENT_CATEGORIES);
    return {
      id,
      authorId: authorName,
      authorName,
      headline: dice() < 0.7 ? pick(dice, odd() ? AWKWARD.headlines : HEADLINES) : null,
      body: cutTo(body, body.length >= MaxLength.body ? Math.max(1, length) : longest),
      photo: dice() < 0.6 ? photoOf(id, aspectOf(dice, kind === 'ordinary')) : null,
      event: dice() < 0.25 ? { category, date: day, recorderId: recorderName, recorderName } : null,
      weekStart,
      createdAt: `${day}T${Math.floor(dice(10, 22))}:00:00.000Z`,
      writtenOn: day,
    };
  };

  return {
    paperName: pick(dice, odd() ? AWKWARD.papers : PAPERS),
    timeZone: 'UTC',
    weekStart,
    number: dice() < 0.7 ? Math.ceil(dice(0, 260)) : null,
    articles: Array.from({ length: count }, (_, index) => articleAt(index)),
  };
};
