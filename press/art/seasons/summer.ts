import { d, figure, ovalPath, placed, starPath, times } from '@/press/art/figures';
import { birds } from '@/press/art/seasons/parts';
import { RIDGES, type Scene } from '@/press/art/seasons/scene';

const SUN = [
  figure(starPath([0, 0], 12, 21, 14), { fill: '#F5A623' }),
  figure(ovalPath(0, 0, 12), { fill: '#FFD54A' }),
];

const CLOUD = [
  figure('M-40 0a15 15 0 0 1 2-30a22 22 0 0 1 42-6a18 18 0 0 1 28 12a12 12 0 0 1 4 24z', {
    fill: '#FFFFFF',
  }),
];

const BOAT = [
  figure('M2-16V-88L44-16z', { fill: '#FFFFFF' }),
  figure('M-4-16V-72L-34-16z', { fill: '#F5A623' }),
  figure('M-42-11H48L32 8H-28z', { fill: '#C8402B' }),
];

const PARASOL = [
  figure('M0 0V-84', { stroke: '#5E3F2C', weight: 4 }),
  figure('M-56-58Q-48-98 0-98T56-58z', { fill: '#D9482F' }),
  figure('M-22-58Q-18-96 0-98 18-96 22-58z', { fill: '#FFFFFF' }),
];

const RIPPLES = times(9, (i) => d`M${150 + i * 104} ${252 + (i % 2) * 7}q8-6 16 0t16 0`).join('');

export const summer: Scene = {
  paper: '#FFFCF2',
  deep: '#0F4C68',
  accent: '#B03A1C',
  panel: '#FDF0C9',
  rule: '#9FD0DC',
  sky: ['#8FD3EE', '#E4F6F6'],
  lettering: '#0C425B',
  emblem: SUN,
  landscape: [
    ...placed(SUN, [78, 76], 2.7),
    ...placed(CLOUD, [1006, 84]),
    ...placed(birds('#0F4C68'), [990, 142], 0.85),
    figure('M0 240H1080V310H0z', { fill: '#2D9FC2' }),
    figure(RIPPLES, { stroke: '#CDEFF6', weight: 2.5 }),
    ...placed(BOAT, [968, 246], 0.9),
    figure(RIDGES.near, { fill: '#F6DFA4' }),
    ...placed(PARASOL, [84, 276], 1.05, -8),
    figure(starPath([172, 268], 5, 12, 5), { fill: '#E5733C' }),
  ],
};
