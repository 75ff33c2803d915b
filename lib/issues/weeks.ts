import { toArticle } from '@/lib/articles/post-row';
import { callFunction, request } from '@/lib/request';
import type { Article } from '@/types/articles';
import type { Day } from '@/types/calendar';
import type { Tables } from '@/types/database.generated';
import type { Family } from '@/types/family';
import type { Issue, Week } from '@/types/issues';

export const ARCHIVE_PAGE_SIZE = 10;

type IssueRow = Tables<'issues'>;
type WeekRow = IssueRow & { posts: Tables<'posts'>[] };

const toIssue = ({ id, week_start: weekStart, status, number, design }: IssueRow): Issue => ({
  id,
  weekStart,
  status,
  number,
  design,
});

export const newestFirst = <T extends Article>(articles: readonly T[]) =>
  [...articles].sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1));

/** Replies stop at a row limit, so a very full week is read again in parts. */
const allPosts = async ({ family_id, week_start, post_ids, posts }: WeekRow) => {
  if (posts.length >= post_ids.length) return posts;
  const all: WeekRow['posts'] = [];
  for (;;) {
    const part = await request((client) =>
      client
        .from('posts')
        .select()
        .match({ family_id, week_start })
        .order('id')
        .range(all.length, all.length + post_ids.length),
    );
    if (part.length === 0) return all;
    all.push(...part);
  }
};

const toWeek = async (row: WeekRow, { timeZone }: Family) => ({
  issue: toIssue(row),
  articles: newestFirst((await allPosts(row)).map((post) => toArticle(post, timeZone))),
});

export const fetchWeek = async (family: Family, weekStart: Day): Promise<Week> => {
  const [row] = await request((client) =>
    client
      .from('issues')
      .select('*, posts(*)')
      .match({ family_id: family.id, week_start: weekStart }),
  );
  return row ? toWeek(row, family) : { issue: null, articles: [] };
};

/** Reads issues of past weeks. One that the schedule has not closed yet is closed first. */
const onceClosed = async <Row extends IssueRow>(read: () => Promise<Row[]>) => {
  const isClosed = ({ status }: Row) => status === 'closed';
  const rows = await read();
  if (rows.every(isClosed)) return rows;
  await callFunction('close-overdue');
  return (await read()).filter(isClosed);
};

const issuesBefore = <Columns extends '*' | '*, posts(*)'>(
  family: Family,
  week: Day,
  columns: Columns,
  count: number,
) =>
  request((client) =>
    client
      .from('issues')
      .select(columns)
      .match({ family_id: family.id })
      .lt('week_start', week)
      .order('week_start', { ascending: false })
      .limit(count),
  );

export const fetchLastIssue = async (family: Family, thisWeek: Day) => {
  const [row] = await onceClosed(() => issuesBefore(family, thisWeek, '*', 1));
  return row ? toIssue(row) : null;
};

/** The closed issues before a week, newest first, with their articles. */
export const fetchArchivePage = async (family: Family, before: Day) => {
  const rows = await onceClosed(() =>
    issuesBefore(family, before, '*, posts(*)', ARCHIVE_PAGE_SIZE),
  );
  return Promise.all(rows.map((row) => toWeek(row, family)));
};
