// An article is cached in one place only: the week that holds it.
import { weekQuery, WEEKS_KEY } from '@/hooks/issues/use-week';
import { queryClient } from '@/hooks/query-client';
import { fetchWeek, newestFirst } from '@/lib/issues/weeks';
import type { Article } from '@/types/articles';
import type { Family } from '@/types/family';
import type { Week } from '@/types/issues';

export const cachedArticle = (familyId: string, id: string | undefined) =>
  queryClient
    .getQueriesData<Week>({ queryKey: [...WEEKS_KEY, familyId] })
    .flatMap(([, week]) => week?.articles ?? [])
    .find((article) => article.id === id);

type Change = { id: string; article: Article | null; stillWanted: () => boolean };

/** Puts what the server now has for a post into its week, or takes it out, and refetches the week. */
export const applyToWeek = async (family: Family, { id, article, stillWanted }: Change) => {
  const weekStart = (article ?? cachedArticle(family.id, id))?.weekStart;
  if (!weekStart) return;
  const { queryKey } = weekQuery(family, weekStart);
  const known =
    queryClient.getQueryData(queryKey) ??
    (await fetchWeek(family, weekStart).catch(() => undefined));

  // A fetch that set out before the change would bring back the week without it.
  await queryClient.cancelQueries({ queryKey });
  if (!stillWanted()) return;
  queryClient.setQueryData(queryKey, (week = known) => {
    if (!week) return undefined;
    const others = week.articles.filter((other) => other.id !== id);
    return { ...week, articles: article ? newestFirst([...others, article]) : others };
  });
  void queryClient.invalidateQueries({ queryKey });
};
