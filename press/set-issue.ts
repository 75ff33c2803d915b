import { asOneLine } from '@/press/copy/clean';
import { LARGE_PRINT, STANDARD_PRINT } from '@/press/design';
import { DESIGNS } from '@/press/designs';
import { digest } from '@/press/layout/digest';
import { flow } from '@/press/layout/flow';
import { inReadingOrder } from '@/press/order';
import type { Page } from '@/press/page';
import type { DesignId, Edition } from '@/types/issues';

export type PressOptions = { design: DesignId; largePrint: boolean };

/** Lays a week out as a newspaper. Page breaks are chosen at once, and each page is set on demand. */
export const setIssue = (edition: Edition, options: PressOptions) => {
  const design = DESIGNS[options.design](edition);
  const print = options.largePrint ? LARGE_PRINT : STANDARD_PRINT;
  const articles = inReadingOrder(edition.articles);
  const sheets = (design.digest ? digest : flow)(articles, design, print);
  const pageOf = new Map(
    sheets.flatMap((sheet, index) => sheet.articles.map(({ id }) => [id, index] as const)),
  );

  const setPage = (index: number): Page => {
    const { marks, places } = sheets[index]!.set(index);
    const furniture = design.furnish({
      paperName: asOneLine(edition.paperName),
      weekStart: edition.weekStart,
      number: edition.number,
      articleCount: articles.length,
      writers: [...new Set(articles.map(({ authorName }) => authorName))].map(asOneLine),
      index,
      pageCount: sheets.length,
      print,
    });
    return { paper: design.paper, marks: [...furniture, ...marks], places };
  };

  const pages: Page[] = [];
  return {
    pageCount: sheets.length,
    page: (index: number) => (pages[index] ??= setPage(index)),
    /** The index of the page that an article is on, or -1. */
    pageOf: (articleId: string) => pageOf.get(articleId) ?? -1,
  };
};
