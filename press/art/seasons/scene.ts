import { d, figure, times } from '@/press/art/figures';
import { diceOf } from '@/press/hash';
import type { Figure } from '@/press/page';

export type Scene = {
  paper: string;
  /** Headlines and the band at the foot. */
  deep: string;
  /** Kickers and bylines. */
  accent: string;
  /** The ground of an article with no photo. */
  panel: string;
  rule: string;
  sky: [top: string, horizon: string];
  /** Type on the sky. */
  lettering: string;
  /** About 40 units across, centred on its origin. */
  emblem: Figure[];
  /** Across the top 300 units of the front page. It keeps clear of the nameplate in the middle. */
  landscape: Figure[];
};

/** Hills, from the furthest to the nearest. The nearest is the page itself. */
export const RIDGES = {
  far: 'M0 244C150 206 300 240 470 262S830 262 1080 214V310H0z',
  near: 'M0 268C170 244 340 262 540 278S900 274 1080 250V310H0z',
  page: 'M0 290C180 272 360 284 540 294S900 296 1080 280V312H0z',
};

/** Dots or dashes strewn over the sky on both sides of the nameplate. */
export const strewn = (stroke: string, weight: number, count: number, length = 0.1) => {
  const dice = diceOf(`${stroke} ${weight}`);
  const speck = (i: number) => {
    const y = dice(8, 225);
    const x = dice(6, y > 60 && y < 180 ? 150 : 230);
    return d`M${i % 2 ? x : 1080 - x} ${y}l${length} ${dice(-length, length)}`;
  };
  return figure(times(count, speck).join(''), { stroke, weight });
};
