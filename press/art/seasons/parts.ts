// What the seasons' landscapes share. Each stands on its origin.
import { figure, ovalPath, petalsPath } from '@/press/art/figures';

export const tree = (shade: string, leaf: string, fleck: string) => [
  figure(ovalPath(-30, -82, 30) + ovalPath(32, -80, 29) + ovalPath(0, -76, 30), { fill: shade }),
  figure(ovalPath(-20, -106, 28) + ovalPath(20, -108, 28) + ovalPath(0, -122, 26), { fill: leaf }),
  figure('M0 0V-72M0-40L-20-64M0-50L18-70', { stroke: '#5E3F2C', weight: 8 }),
  figure('M-36-88h.1M-14-120h.1M12-128h.1M28-102h.1M42-78h.1M-2-98h.1M-30-108h.1', {
    stroke: fleck,
    weight: 8,
  }),
];

export const blossom = (petal: string, heart: string) => [
  figure(petalsPath([0, 0], 11, 8), { fill: petal }),
  figure(ovalPath(0, 0, 5.5), { fill: heart }),
];

export const birds = (stroke: string) => [
  figure('M0 0q9-10 16 0q7-10 16 0M40-20q7-8 12 0q5-8 12 0M-26-24q6-7 11 0q5-7 11 0', {
    stroke,
    weight: 2.5,
  }),
];
