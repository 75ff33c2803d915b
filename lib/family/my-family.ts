import { followServerClock } from '@/lib/calendar';
import { request } from '@/lib/request';
import type { Instant } from '@/types/calendar';
import type { Family } from '@/types/family';

/** Null only when the server says that the signed-in person has no family. */
export const fetchMyFamily = async (): Promise<Family | null> => {
  const reply = await request((client) => client.rpc('my_family', undefined, { get: true }));
  if (!reply) return null;
  const { serverTime, ...family } = reply as Family & { serverTime: Instant };
  followServerClock(serverTime);
  return family;
};
