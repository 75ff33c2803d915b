import { around, figure, placed, strokePath, times } from '@/press/art/figures';
import { RIDGES, strewn, type Scene } from '@/press/art/seasons/scene';

const FLAKE = times(6, (i) => {
  const fork = around([0, 0], 12, i / 6);
  const twigs = [-0.13, 0.13].map((turn) => strokePath(fork, around(fork, 7, i / 6 + turn)));
  return strokePath([0, 0], around([0, 0], 20, i / 6)) + twigs.join('');
}).join('');

const flake = (color: string) => [figure(FLAKE, { stroke: color, weight: 2.2 })];

const FIR = [
  figure('M0-104L22-68H12L32-36H20L42 0H-42L-20-36H-32L-12-68H-22z', { fill: '#3F7C72' }),
  figure('M0-104L13-83 5-86 0-80-6-86-13-83z', { fill: '#FFFFFF' }),
];

const CABIN = [
  figure('M18-52v-26h12v36zM-38 0v-42L0-72 38-42V0z', { fill: '#B9412B' }),
  figure('M-46-39L0-75 46-39M17-80h14', { stroke: '#FFFFFF', weight: 9 }),
  figure('M-25-36h20v20h-20z', { fill: '#FFE07A' }),
  figure('M8 0v-32h18V0z', { fill: '#6F2417' }),
];

export const winter: Scene = {
  paper: '#F6F9FC',
  deep: '#1F395B',
  accent: '#A93220',
  panel: '#E2ECF6',
  rule: '#A3BBD3',
  sky: ['#182E4D', '#2F5280'],
  lettering: '#FFFFFF',
  emblem: flake('#5F8BB5'),
  landscape: [
    strewn('#93A8C2', 4, 44),
    strewn('#C9D7E8', 7, 20),
    ...placed(flake('#CFE2F5'), [78, 68], 1.5),
    ...placed(flake('#CFE2F5'), [1004, 80], 1.8, 15),
    figure(RIDGES.far, { fill: '#A9C2DD' }),
    figure(RIDGES.near, { fill: '#D5E3F1' }),
    ...placed(FIR, [62, 274], 1.05),
    ...placed(FIR, [134, 274], 0.68),
    ...placed(CABIN, [930, 280], 0.95),
    ...placed(FIR, [1024, 274]),
  ],
};
