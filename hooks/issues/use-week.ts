import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useFamily } from '@/hooks/family/use-family';
import { STORED } from '@/hooks/query-client';
import { fetchWeek } from '@/lib/issues/weeks';
import type { Day } from '@/types/calendar';
import type { Family } from '@/types/family';
import type { Edition } from '@/types/issues';

export const WEEKS_KEY = [STORED, 'week'];

/** The one cached copy of a week. Lists, pages and covers all read it. */
export const weekQuery = (family: Family, weekStart: Day) =>
  queryOptions({
    queryKey: [...WEEKS_KEY, family.id, weekStart],
    queryFn: () => fetchWeek(family, weekStart),
  });

/** A week's query, and once it has data, the edition that the press sets from it. */
export const useWeek = (weekStart: Day) => {
  const { family } = useFamily();
  const options = weekQuery(family, weekStart);
  const query = useQuery(options);

  const { paperName, timeZone } = family;
  const { issue, articles } = query.data ?? {};
  const number = issue?.number ?? null;
  const edition = useMemo(
    (): Edition | undefined => articles && { paperName, timeZone, weekStart, number, articles },
    [paperName, timeZone, weekStart, number, articles],
  );

  return {
    query,
    queryKey: options.queryKey,
    issue,
    edition,
    design: issue?.design ?? family.defaultDesign,
  };
};
