import { useQuery } from '@tanstack/react-query';

import { useFamily } from '@/hooks/family/use-family';
import { dayIn, now, toInstant, weekOf } from '@/lib/calendar';
import type { Instant } from '@/types/calendar';

const CHECK_EVERY_MS = 5000;

/** Today in the family's time zone. It turns over at midnight while the app is open. */
export const useToday = () => {
  const { timeZone } = useFamily().family;
  const today = () => dayIn(timeZone);
  return useQuery({
    queryKey: ['today', timeZone],
    queryFn: today,
    initialData: today,
    networkMode: 'always',
    refetchInterval: CHECK_EVERY_MS,
  }).data;
};

/** The Monday of the current week. */
export const useThisWeek = () => weekOf(useToday());

/** Whether a moment has come. It turns true while the app is open. */
export const useHasPassed = (moment: Instant) => {
  const hasPassed = () => toInstant(moment) <= now();
  return useQuery({
    queryKey: ['passed', moment],
    queryFn: hasPassed,
    initialData: hasPassed,
    networkMode: 'always',
    refetchInterval: CHECK_EVERY_MS,
  }).data;
};
