import { figure, ovalPath, placed } from '@/press/art/figures';
import { tree } from '@/press/art/seasons/parts';
import { RIDGES, strewn, type Scene } from '@/press/art/seasons/scene';

const leaf = (fill: string) => [
  figure('M0-21L5-11 11-14 9-3 19-7 16 1 20 4 8 11 9 15H-9L-8 11-20 4-16 1-19-7-9-3-11-14-5-11z', {
    fill,
  }),
  figure('M0 22V-8M0 10L9 3M0 10L-9 3', { stroke: '#6B2A14', weight: 1.6 }),
];

const PUMPKIN = [
  figure('M0-30q0-9 6-11', { stroke: '#4C6B2E', weight: 5 }),
  figure(ovalPath(-11, -16, 14, 16) + ovalPath(11, -16, 14, 16), { fill: '#D9661C' }),
  figure(ovalPath(0, -16, 10, 17), { fill: '#F08A2E' }),
];

export const autumn: Scene = {
  paper: '#FDF7EC',
  deep: '#6B2A14',
  accent: '#9A4409',
  panel: '#F8E7CB',
  rule: '#DDBB8B',
  sky: ['#5E2418', '#A6461D'],
  lettering: '#FFF6E3',
  emblem: leaf('#D9661C'),
  landscape: [
    strewn('#D98A3A', 5, 26, 5),
    ...placed(leaf('#F2B01E'), [72, 62], 1.5, -24),
    ...placed(leaf('#F08A2E'), [1010, 58], 1.3, 30),
    ...placed(leaf('#F2B01E'), [962, 116], 0.8, 100),
    figure(RIDGES.far, { fill: '#CE8A3C' }),
    figure(RIDGES.near, { fill: '#E9BE6E' }),
    ...placed(tree('#E07A24', '#F2A93B', '#FBD77E'), [74, 276], 1.05),
    ...placed(tree('#E5A023', '#F5C84C', '#E07A24'), [1016, 276], 0.95),
    ...placed(PUMPKIN, [168, 278]),
    ...placed(PUMPKIN, [924, 286], 1.1),
    ...placed(PUMPKIN, [878, 290], 0.7),
  ],
};
