import { figure, placed } from '@/press/art/figures';
import { birds, blossom, tree } from '@/press/art/seasons/parts';
import { RIDGES, strewn, type Scene } from '@/press/art/seasons/scene';

const CHERRY = tree('#EE9DB6', '#F8BFD0', '#FFFFFF');

const tulip = (fill: string) => [
  figure('M0 0V-24M0-2q-10-4-11-15M0-2q10-4 11-15', { stroke: '#3C7D45', weight: 3 }),
  figure('M-9-42l5 5 4-7 4 7 5-5v10q0 10-9 10t-9-10z', { fill }),
];

const BUTTERFLY = [
  figure('M0 0C-30-30-34 4-8 4-24 20-4 24 0 4 4 24 24 20 8 4 34 4 30-30 0 0z', { fill: '#F2B01E' }),
  figure('M0-6V12M0-6l-5-8M0-6l5-8', { stroke: '#5E3F2C', weight: 2.5 }),
];

const TULIPS = [
  [168, 278, '#D9476B'],
  [198, 278, '#F2B01E'],
  [228, 280, '#D9476B'],
  [868, 292, '#F2B01E'],
  [898, 290, '#D9476B'],
] as const;

export const spring: Scene = {
  paper: '#FCFBF4',
  deep: '#27563A',
  accent: '#A82D57',
  panel: '#FBE9ED',
  rule: '#B5D3A2',
  sky: ['#CDE9F3', '#F8F3DE'],
  lettering: '#27563A',
  emblem: blossom('#EE9DB6', '#F2B01E'),
  landscape: [
    strewn('#F4B3C7', 6, 30, 4),
    ...placed(birds('#4E7486'), [62, 66]),
    ...placed(BUTTERFLY, [1000, 62], 1.15, 18),
    figure(RIDGES.far, { fill: '#C4E0A5' }),
    figure(RIDGES.near, { fill: '#94C77E' }),
    ...placed(CHERRY, [76, 276], 1.1),
    ...placed(CHERRY, [1014, 276], 1),
    ...placed(CHERRY, [944, 280], 0.56),
    ...TULIPS.flatMap(([x, y, color]) => placed(tulip(color), [x, y], 0.9)),
  ],
};
