import { notifyManager, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { cachedArticle } from '@/hooks/articles/cached-articles';
import { useDrafts } from '@/hooks/articles/use-drafts';
import { useFamily } from '@/hooks/family/use-family';
import { weekQuery } from '@/hooks/issues/use-week';
import { queryClient } from '@/hooks/query-client';
import { entryOf } from '@/lib/articles/drafts';
import { fetchPost } from '@/lib/articles/posts';
import type { Family } from '@/types/family';

const watchCache = (notify: () => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(notify));

/** Fetches the week that holds an article into the cache, and returns which week that is. */
const fetchWeekHolding = async (family: Family, id: string) => {
  const weekStart = cachedArticle(family.id, id)?.weekStart ?? (await fetchPost(id))?.week_start;
  if (weekStart) await queryClient.fetchQuery(weekQuery(family, weekStart));
  return weekStart ?? null;
};

/** An article, at once from any cached week or draft, and otherwise from the server. */
export const useArticle = (id = '') => {
  const { family } = useFamily();
  const drafts = useDrafts();
  const published = useSyncExternalStore(watchCache, () => cachedArticle(family.id, id));
  const queryKey = ['article', id];
  const query = useQuery({
    queryKey,
    queryFn: () => fetchWeekHolding(family, id),
    enabled: id !== '',
    gcTime: 0,
  });

  const draft = drafts?.find(({ article }) => article.id === id);
  const entry = drafts && entryOf(published, draft);
  const isGone = !entry && !!drafts && (query.isSuccess || !!draft);
  return { entry, isGone, query, queryKey };
};
