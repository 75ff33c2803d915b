import { dayIn, toInstant } from '@/lib/calendar';
import type { Article } from '@/types/articles';
import type { Tables } from '@/types/database.generated';

type PostRow = Tables<'posts'>;

const photoOf = ({ photo_key: key, photo_w: width, photo_h: height }: PostRow) =>
  key && width && height ? { key, width, height } : null;

const eventOf = ({ event_category: category, event_date: date, ...row }: PostRow) =>
  category && date
    ? { category, date, recorderId: row.recorder_id, recorderName: row.recorder_name }
    : null;

export const toArticle = (row: PostRow, timeZone: string): Article => ({
  id: row.id,
  authorId: row.author_id,
  authorName: row.author_name,
  headline: row.headline,
  body: row.body,
  photo: photoOf(row),
  event: eventOf(row),
  weekStart: row.week_start,
  createdAt: toInstant(row.created_at),
  writtenOn: dayIn(timeZone, row.created_at),
});

export const textColumns = ({ headline, body, event }: Article) => ({
  type: event ? ('event' as const) : ('status' as const),
  headline,
  body,
  event_category: event?.category ?? null,
  event_date: event?.date ?? null,
  recorder_id: event?.recorderId ?? null,
});

export const photoColumns = ({ photo }: Article) => ({
  photo_key: photo?.key ?? null,
  photo_w: photo?.width ?? null,
  photo_h: photo?.height ?? null,
});
