import type { Backend } from './instance';
import { query, rewriteHistory } from './sql';

// A week is unique in a family, so issues step aside by this many days on their way.
const DETOUR_DAYS = 7 * 100_000;

/** The same time of day in the family's zone, $2 days earlier. */
const earlier = (column: string) =>
  `((${column} at time zone time_zone) - make_interval(days => $2::int)) at time zone time_zone`;

const BACKDATING = [
  `update families set created_at = ${earlier('created_at')} where id = $1`,
  `update memberships set joined_at = ${earlier('joined_at')}
   from families where families.id = $1 and family_id = $1`,
  `update posts
   set week_start = week_start - $2::int, event_date = event_date - $2::int,
     created_at = ${earlier('posts.created_at')}, updated_at = ${earlier('updated_at')}
   from families where families.id = $1 and family_id = $1`,
  `update issues set week_start = week_start - $2::int + ${DETOUR_DAYS} where family_id = $1`,
  `update issues
   set week_start = week_start - ${DETOUR_DAYS}, closed_at = ${earlier('closed_at')},
     due_at = private.end_of_week(week_start - ${DETOUR_DAYS}, time_zone)
   from families where families.id = $1 and family_id = $1`,
];

/** Makes weeks pass for one family by backdating its rows. Nothing is closed. */
export const moveFamilyOn = (backend: Backend, familyId: string, weeks = 1) =>
  rewriteHistory(backend, async (database) => {
    for (const statement of BACKDATING) await database.query(statement, [familyId, weeks * 7]);
  });

/** Calls the close function as the schedule does. It closes what is due in every family. */
export const runCloseJob = async (backend: Backend): Promise<{ closed: number; more: boolean }> => {
  const [settings] = await query(backend, 'select schedule_secret from private.settings');
  const response = await fetch(`${backend.url}/functions/v1/close-issues`, {
    method: 'POST',
    headers: { 'x-schedule-secret': settings?.schedule_secret },
  });
  if (!response.ok) throw new Error(`close-issues: ${response.status} ${await response.text()}`);
  return response.json();
};
