import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';

import { useFamily } from '@/hooks/family/use-family';
import { useThisWeek } from '@/hooks/family/use-today';
import { weekQuery } from '@/hooks/issues/use-week';
import { STORED } from '@/hooks/query-client';
import { ARCHIVE_PAGE_SIZE, fetchArchivePage } from '@/lib/issues/weeks';
import type { Day } from '@/types/calendar';
import type { Family } from '@/types/family';

/** Lists the weeks that have a closed issue. Their contents go into each week's own query. */
export const archiveQuery = (family: Family, thisWeek: Day) =>
  infiniteQueryOptions({
    queryKey: [STORED, 'archive', family.id],
    queryFn: async ({ pageParam, client, signal }) => {
      const askedAt = Date.now();
      const weeks = await fetchArchivePage(family, pageParam ?? thisWeek);
      // Signing out aborts the query, and then nothing may be cached.
      for (const week of signal.aborted ? [] : weeks) {
        const { queryKey } = weekQuery(family, week.issue.weekStart);
        const changedSince = (client.getQueryState(queryKey)?.dataUpdatedAt ?? 0) > askedAt;
        if (!changedSince) client.setQueryData(queryKey, week);
      }
      return weeks.map(({ issue }) => issue.weekStart);
    },
    initialPageParam: null as Day | null,
    getNextPageParam: (weeks) => (weeks.length < ARCHIVE_PAGE_SIZE ? undefined : weeks.at(-1)),
  });

export const useArchive = () => {
  const options = archiveQuery(useFamily().family, useThisWeek());
  const query = useInfiniteQuery(options);
  return { query, queryKey: options.queryKey, weeks: query.data?.pages.flat() };
};
