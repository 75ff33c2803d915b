import { useMemo } from 'react';

import { useFamily } from '@/hooks/family/use-family';
import { useWeek } from '@/hooks/issues/use-week';
import { previewOf } from '@/lib/articles/article-form';
import { setIssue } from '@/press/set-issue';
import type { Manuscript } from '@/types/drafts';

/** The page on which an article would be printed, were it saved now. Null until the week is known. */
export const usePaperPlace = (manuscript: Manuscript) => {
  const writer = useFamily();
  const article = useMemo(() => previewOf(manuscript, writer), [manuscript, writer]);
  const { edition, design } = useWeek(article.weekStart);

  return useMemo(() => {
    if (!edition) return null;
    const articles = [article, ...edition.articles.filter(({ id }) => id !== article.id)];
    const issue = setIssue({ ...edition, articles }, { design, largePrint: false });
    const index = issue.pageOf(article.id);
    return { page: issue.page(index), index, issueNumber: edition.number };
  }, [article, edition, design]);
};
