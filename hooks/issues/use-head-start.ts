import { useEffect } from 'react';

import { Face } from '@/constants/fonts';
import { photoQuery } from '@/hooks/articles/use-photo';
import { useFamily } from '@/hooks/family/use-family';
import { useThisWeek } from '@/hooks/family/use-today';
import { archiveQuery } from '@/hooks/issues/use-archive';
import { useLastIssue } from '@/hooks/issues/use-ready-issue';
import { useWeek, weekQuery } from '@/hooks/issues/use-week';
import { queryClient } from '@/hooks/query-client';
import { useOnline } from '@/hooks/use-online';
import { loadFaces } from '@/lib/fonts';
import type { PhotoSize } from '@/types/articles';
import type { Day } from '@/types/calendar';
import type { Family } from '@/types/family';
import type { Issue } from '@/types/issues';

/** Long enough for Home to be drawn first. */
const START_AFTER_MS = 600;
/** As many covers as the Archive shows without scrolling. */
const COVERS_AHEAD = 5;

/** The photos to have at hand, most wanted first. */
const photosAhead = (family: Family, thisWeek: Day) => {
  const closed = queryClient.getQueryData(archiveQuery(family, thisWeek).queryKey)?.pages[0] ?? [];
  const photosOf = (weeks: Day[], size: PhotoSize) =>
    weeks
      .flatMap((week) => queryClient.getQueryData(weekQuery(family, week).queryKey)?.articles ?? [])
      .flatMap(({ photo }) => (photo ? [photoQuery(photo.key, size)] : []));
  return [
    ...photosOf([thisWeek], 'full'),
    ...photosOf([thisWeek, ...closed.slice(0, COVERS_AHEAD)], 'small'),
    ...photosOf(closed.slice(0, 1), 'full'),
  ];
};

const fetchAhead = async (
  family: Family,
  thisWeek: Day,
  lastIssue: Issue | null,
  signal: AbortSignal,
) => {
  const archive = archiveQuery(family, thisWeek);
  const newestListed = queryClient.getQueryData(archive.queryKey)?.pages[0]?.[0];
  if (lastIssue && lastIssue.weekStart !== newestListed)
    await queryClient.prefetchInfiniteQuery(archive);

  // One at a time, which leaves the connection free for whatever the reader opens.
  for (const photo of photosAhead(family, thisWeek)) {
    if (signal.aborted) return;
    await queryClient.prefetchQuery(photo);
  }
};

/** The designs' typefaces, and the viewer's libraries, which are slow to start. */
const warmUp = () =>
  Promise.allSettled([
    loadFaces(Object.values(Face)),
    import('react-native-reanimated'),
    import('react-native-gesture-handler'),
  ]);

/**
 * Fetches this week's issue and the last one ahead of need, so that they open at once and can be
 * read and shared without a connection.
 */
export const useHeadStart = () => {
  const { family } = useFamily();
  const thisWeek = useThisWeek();
  const articles = useWeek(thisWeek).edition?.articles;
  const lastIssue = useLastIssue();
  const online = useOnline();

  useEffect(() => {
    const timer = setTimeout(warmUp, START_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!online || !articles || lastIssue === undefined) return;
    const stop = new AbortController();
    const timer = setTimeout(
      () => void fetchAhead(family, thisWeek, lastIssue, stop.signal),
      START_AFTER_MS,
    );
    return () => {
      clearTimeout(timer);
      stop.abort();
    };
  }, [family, thisWeek, articles, lastIssue, online]);
};
