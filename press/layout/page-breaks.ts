import type { Design } from '@/press/design';

type Costing = {
  count: number;
  design: Design;
  /** The share of its page that a run of articles takes at its smallest. */
  fullness: (from: number, to: number) => number;
};

/**
 * Where each page starts. A page costs a fixed price plus the square of its articles, so pages come
 * out even and near `perPage`, and a page that would be cramped costs more.
 */
export const pageStarts = ({ count, design, fullness }: Costing) => {
  const { perPage, photos } = design;
  // Up to this share of a page, articles at their smallest leave room for the photos that it likes.
  const roomy = 0.96 - 5 * photos.usual;
  const price = perPage * (perPage + 0.5);
  const best = [{ cost: 0, from: 0 }];
  for (let to = 1; to <= count; to++) {
    best[to] = { cost: Infinity, from: to - 1 };
    for (let from = to - 1; from >= 0 && to - from <= perPage + 1; from--) {
      const articles = to - from;
      const full = fullness(from, to);
      if (full > 1 && articles > 1) break;
      const cramp = Math.max(0, Math.min(full, 1) - roomy) / (1 - roomy);
      const cost = best[from]!.cost + price * (1 + 0.7 * cramp * cramp) + articles * articles;
      // On a tie the later page is the longer, which leaves the front page room for its nameplate.
      if (cost <= best[to]!.cost) best[to] = { cost, from };
    }
  }
  const starts = [];
  for (let to = count; to > 0; to = best[to]!.from) starts.push(best[to]!.from);
  return starts.reverse();
};
