import { areaOf, type Design, type Print } from '@/press/design';
import { takeCopy, type Sheet } from '@/press/layout/flow';
import { headlineList, type HeadlineList } from '@/press/layout/headline-list';
import { pageStarts } from '@/press/layout/page-breaks';
import { PAGE_AREA, type Box } from '@/press/page';
import type { Article } from '@/types/articles';

/** Photos may shrink to this, to keep a digest on one page. */
const LEAST_PHOTO = PAGE_AREA * 0.012;
/** The room that the printed articles keep if they can: times their least, and of the page. */
const EASE = { times: 1.3, share: 0.72 };
/** In body sizes. Under articles, the list must not outshine their headlines. */
const LARGEST_ENTRY = 1.3;
/** A page that continues the list takes at least this many entries with it. */
const LEAST_CARRIED = 10;

/** The end of the longest run of entries from `from` that fits a height. */
const endWithin = (list: HeadlineList, from: number, height: number) => {
  let end = from;
  for (let step = 64; step >= 1; step /= 2) {
    if (end + step <= list.count && list.heightOf(from, end + step) <= height) end += step;
  }
  return end;
};

/** Where each page of the rest of the list ends, with the pages evenly filled. */
const listEnds = (list: HeadlineList, from: number, height: number) => {
  const fill = (most: number) => {
    const ends = [];
    for (let at = from; at < list.count; ends.push(at)) {
      at = Math.max(at + 1, Math.min(at + most, endWithin(list, at, height)));
    }
    return ends;
  };
  const full = fill(Infinity);
  const even = full.length > 1 ? fill(Math.ceil((list.count - from) / full.length)) : full;
  return even.length === full.length ? even : full;
};

const together = (upper: Sheet, lower: Sheet): Sheet => ({
  articles: [...upper.articles, ...lower.articles],
  set: (turn) => {
    const [a, b] = [upper.set(turn), lower.set(turn)];
    return { marks: [...a.marks, ...b.marks], places: [...a.places, ...b.places] };
  },
});

/** Prints the first few articles, on one page if they fit at all, and lists the rest below them. */
export const digest = (articles: Article[], design: Design, print: Print): Sheet[] => {
  const { printed } = design.digest!;
  const { gap, areas } = design;
  const listed = articles.slice(printed);
  const list = headlineList(listed, design, print);
  const { count, heightOf, sheet } = takeCopy(
    articles.slice(0, printed),
    design,
    print,
    LEAST_PHOTO,
  );
  const listSheet = (from: number, to: number, area: Box): Sheet => ({
    articles: listed.slice(from, to),
    set: () => list.set(from, to, area),
  });

  const lowestList = list.heightOf(0, list.count);
  const wholeList = list.count > 0 ? lowestList + gap : 0;
  const reserve = wholeList < areas.following.height / 2 ? wholeList : 0;
  const fullness = (from: number, to: number) =>
    (heightOf(from, to) + (to === count ? reserve : 0)) / areaOf(design, from === 0).height;
  const starts =
    heightOf(0, count) <= areas.front.height ? [0] : pageStarts({ count, design, fullness });
  const sheets = starts.map((from, index) =>
    sheet(from, starts[index + 1], areaOf(design, index === 0)),
  );
  if (list.count === 0) return sheets;

  const last = starts.at(-1)!;
  const area = areaOf(design, last === 0);
  const least = heightOf(last, count);
  const room = area.height - gap - Math.max(least * EASE.times, area.height * EASE.share);
  const above = (listHeight: number) => area.height - listHeight - gap;
  const kept =
    least <= above(lowestList)
      ? list.count
      : Math.max(0, Math.min(endWithin(list, 0, room), list.count - LEAST_CARRIED));
  if (kept > 0) {
    const height = list.heightOf(0, kept, room, LARGEST_ENTRY);
    sheets[sheets.length - 1] = together(
      sheet(last, count, { ...area, height: above(height) }),
      listSheet(0, kept, { ...area, y: area.y + area.height - height, height }),
    );
  }
  const ends = listEnds(list, kept, areas.following.height);
  return [
    ...sheets,
    ...ends.map((end, index) => listSheet(ends[index - 1] ?? kept, end, areas.following)),
  ];
};
