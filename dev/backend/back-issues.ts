// Gives a family a past in seconds, by writing whole weeks straight into the database.
import { randomUUID } from 'node:crypto';

import type { Backend } from './instance';
import { callFunction, uploadPhoto, type Person, type PostFields, type TestFamily } from './people';
import type { PhotoPair } from './photos';
import { rewriteHistory } from './sql';

/** An article with a category is an event, dated the day that it is written. */
export type PastArticle = Pick<PostFields, 'headline' | 'event_category' | 'recorder_id'> & {
  author: Person;
  body: string;
  photo?: PhotoPair;
};

// A week's articles are spread, in order, over the waking hours of those of its days that have come.
const INSERT_POSTS = `
  insert into posts (
    id, family_id, author_id, author_name, type, headline, body, photo_key, photo_w, photo_h,
    event_category, event_date, recorder_id, recorder_name, week_start, created_at, updated_at
  )
  select
    post.id, $1, author_id, private.member_name($1, author_id), type, headline, body,
    photo_key, photo_w, photo_h, event_category,
    case type when 'event' then (written_at at time zone time_zone)::date end,
    recorder_id, private.member_name($1, recorder_id), monday, written_at, written_at
  from
    families,
    jsonb_to_recordset($2) as placed (weeks_ago int, share float, fields jsonb),
    jsonb_populate_record(null::posts, fields) as post,
    lateral (select private.week_of(now(), time_zone) - 7 * weeks_ago as monday) as week,
    lateral (select least(7, (now() at time zone time_zone)::date - monday + 1) * share as days) as span,
    lateral (
      select greatest(
        monday::timestamp at time zone time_zone,
        least(
          (monday + floor(days)::int + interval '8 hours' + (days - floor(days)) * interval '13 hours')
            at time zone time_zone,
          now() - (1 - share) * interval '1 hour'
        )
      ) as written_at
    ) as moment
  where families.id = $1`;

const INSERT_ISSUES = `
  insert into issues (family_id, week_start, post_ids, design, due_at)
  select $1, week_start, array_agg(posts.id order by posts.created_at), default_design,
    private.end_of_week(week_start, time_zone)
  from posts join families on families.id = family_id
  where family_id = $1 and deleted_at is null
  group by week_start, families.id
  on conflict (family_id, week_start) do update set post_ids = excluded.post_ids`;

const BACKDATE_FOUNDING = `
  with founded as (
    update families set created_at = created_at - make_interval(weeks => $2) where id = $1
  )
  update memberships set joined_at = joined_at - make_interval(weeks => $2) where family_id = $1`;

const toFields = async (familyId: string, { author, photo, ...article }: PastArticle) => {
  const id = randomUUID();
  return {
    ...article,
    id,
    author_id: author.id,
    type: article.event_category ? 'event' : 'status',
    recorder_id: article.event_category && (article.recorder_id ?? author.id),
    ...(photo && (await uploadPhoto(author, familyId, id, photo))),
  };
};

/**
 * Writes consecutive weeks, oldest first, the last being this week, and closes those that have
 * ended. The family must have no closed issue yet.
 */
export const writeWeeks = async (backend: Backend, family: TestFamily, weeks: PastArticle[][]) => {
  const placed: object[] = [];
  for (const [week, articles] of weeks.entries()) {
    const posts = await Promise.all(articles.map((article) => toFields(family.id, article)));
    for (const [place, fields] of posts.entries()) {
      const share = (place + 0.5) / posts.length;
      placed.push({ weeks_ago: weeks.length - 1 - week, share, fields });
    }
  }
  await rewriteHistory(backend, async (database) => {
    await database.query(BACKDATE_FOUNDING, [family.id, weeks.length]);
    await database.query(INSERT_POSTS, [family.id, JSON.stringify(placed)]);
    await database.query(INSERT_ISSUES, [family.id]);
  });
  await callFunction(family.editor, 'close-overdue');
};

const SENTENCES = [
  'We set out straight after breakfast and were home before the rain.',
  'Everyone helped, in their own way.',
  'The neighbours came to look, and stayed for tea.',
  'It took three tries, but the third was worth the wait.',
  'We have agreed to do it all again next year, with more sandwiches.',
];

type BackIssueOptions = { articlesPerWeek?: number; photosPerWeek?: number; photos?: PhotoPair[] };

/** Fills the weeks before this one with closed issues of plain articles, taking photos in turn. */
export const addBackIssues = (
  backend: Backend,
  family: TestFamily,
  weeks: number,
  { articlesPerWeek = 6, photosPerWeek = 2, photos = [] }: BackIssueOptions = {},
) => {
  const people = [family.editor, ...family.members];
  const writeWeek = (week: number) =>
    Array.from({ length: articlesPerWeek }, (_, place): PastArticle => {
      const turn = week + place;
      return {
        author: people[turn % people.length] ?? family.editor,
        headline: `Report ${place + 1} from week ${week + 1}`,
        body: SENTENCES.slice(turn % SENTENCES.length).join(' '),
        event_category: place === 0 ? 'outing' : null,
        photo: place < photosPerWeek ? photos[turn % photos.length] : undefined,
      };
    });
  const pastWeeks = Array.from({ length: weeks }, (_, week) => writeWeek(week));
  return writeWeeks(backend, family, [...pastWeeks, []]);
};
