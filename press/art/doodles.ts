// Felt-pen drawings, each about 100 units across and centred on its origin.
import {
  around,
  d,
  figure,
  ovalPath,
  petalsPath,
  starPath,
  strokePath,
  times,
} from '@/press/art/figures';
import type { Figure } from '@/press/page';
import type { EventCategory } from '@/types/articles';

export const Felt = {
  ink: '#232C4B',
  red: '#DB4A2B',
  blue: '#2183BA',
  green: '#2F8F4B',
  yellow: '#F2B01E',
  purple: '#8D55B4',
  pink: '#F7B4C1',
  white: '#FFFFFF',
};

const drawn = (path: string, fill?: string) => figure(path, { fill, stroke: Felt.ink, weight: 5 });

const FLAMES = [-20, 0, 20].map((x) => d`M${x} -49q9 11 0 16q-9-5 0-16z`).join('');

const CAKE = [
  drawn('M-20-8v-18M0-8v-18M20-8v-18'),
  figure(FLAMES, { fill: Felt.yellow, stroke: Felt.red, weight: 3 }),
  drawn('M-36 42V2q0-10 10-10h52q10 0 10 10v40z', Felt.pink),
  drawn(
    'M-36 14V2q0-10 10-10h52q10 0 10 10v12q-9 12-18 0q-9 12-18 0q-9 12-18 0q-9 12-18 0z',
    Felt.white,
  ),
  drawn('M-46 43h92'),
];

const MEDAL = [
  drawn('M-34-46h22L10-6l-18 8z', Felt.blue),
  drawn('M34-46H12L-10-6 8 2z', Felt.red),
  drawn(ovalPath(0, 19, 28), Felt.yellow),
  figure(starPath([0, 20], 5, 17, 8), { fill: Felt.white }),
];

const BUS = [
  drawn('M-46 26v-48q0-10 10-10h62q12 0 15 12l5 20v26z', Felt.yellow),
  drawn('M-35-20h19v18h-19zM-7-20h19v18H-7zM21-20h9l5 18H21z', Felt.white),
  drawn(ovalPath(-24, 28, 11) + ovalPath(24, 28, 11), Felt.red),
];

export const STAR = [drawn(starPath([0, 4], 5, 47, 23), Felt.yellow)];

export const HEART = [drawn('M0 40C-62-2-36-58 0-20 36-58 62-2 0 40z', Felt.red)];

const spokes = (count: number, from: number, to: number) =>
  times(count, (i) =>
    strokePath(around([0, 0], from, i / count), around([0, 0], to, i / count)),
  ).join('');

export const SUN = [
  figure(spokes(10, 40, 52), { stroke: Felt.yellow, weight: 7 }),
  drawn(ovalPath(0, 0, 29), Felt.yellow),
  drawn('M-10-8v2M10-8v2M-12 7q12 13 24 0'),
];

export const FLOWER = [
  drawn(petalsPath([0, 2], 27, 17), Felt.pink),
  drawn(ovalPath(0, 2, 16), Felt.yellow),
];

export const PENCIL = [
  drawn('M-44-13h74v26h-74z', Felt.green),
  drawn('M30-13L58 0 30 13z', Felt.white),
  drawn('M-44-13h-9q-7 0-7 7V6q0 7 7 7h9z', Felt.pink),
  drawn('M50-3v6M-34 0h52'),
];

export const CATEGORY_DOODLES: Record<EventCategory, Figure[]> = {
  birthday: CAKE,
  sportsday: MEDAL,
  outing: BUS,
  other: STAR,
};
