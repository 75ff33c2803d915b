import { useQuery, type QueryKey } from '@tanstack/react-query';

import { useFamily } from '@/hooks/family/use-family';
import { dayIn, now, toInstant, weekOf } from '@/lib/calendar';
import type { Instant } from '@/types/calendar';

const CHECK_EVERY_MS = 5000;

/** Something read from the clock, kept up to date while the app is open. */
const useClockReading = <Reading>(queryKey: QueryKey, read: () => Reading) =>
  useQuery({
    queryKey,
    queryFn: read,
    initialData: read,
    networkMode: 'always',
    refetchInterval: CHECK_EVERY_MS,
  }).data as Reading;

/** Today in the family's time zone. */
export const useToday = () => {
  const { timeZone } = useFamily().family;
  return useClockReading(['today', timeZone], () => dayIn(timeZone));
};

/** The Monday of the current week. */
export const useThisWeek = () => weekOf(useToday());

export const useHasPassed = (moment: Instant) =>
  useClockReading(['passed', moment], () => toInstant(moment) <= now());
