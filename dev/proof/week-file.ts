import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dayIn } from '@/lib/calendar';
import { tidy } from '@/lib/text';
import { EVENT_CATEGORIES, type Article } from '@/types/articles';
import type { Edition } from '@/types/issues';

type Post = {
  id: string;
  type?: string;
  author: string;
  headline?: string | null;
  body: string;
  createdAt: string;
  photo?: { file: string; width: number; height: number } | null;
  eventCategory?: string;
  eventDate: string;
  recorder?: string | null;
};

type WeekFile = Omit<Edition, 'articles'> & { posts: Post[] };

const mustHave = <T extends object>(what: string, value: T, fields: (keyof T & string)[]) => {
  const missing = fields.filter((field) => !value[field]);
  if (missing.length > 0) throw new Error(`${what} has no ${missing.join(' or ')}.`);
};

const oneOf = <T extends string>(
  choices: readonly T[],
  post: Post,
  field: 'type' | 'eventCategory',
) => {
  const choice = choices.find((each) => each === post[field]?.trim().toLowerCase());
  if (!choice)
    throw new Error(`The ${field} of post ${post.id} must be one of ${choices.join(', ')}.`);
  return choice;
};

const eventOf = (post: Post) => {
  mustHave(`Post ${post.id}`, post, ['eventDate']);
  const recorder = post.recorder ?? null;
  return {
    category: oneOf(EVENT_CATEGORIES, post, 'eventCategory'),
    date: post.eventDate,
    recorderId: recorder,
    recorderName: recorder,
  };
};

const photoOf = ({ id, photo }: Post, folder: string) => {
  if (!photo) return null;
  mustHave(`The photo of post ${id}`, photo, ['file', 'width', 'height']);
  const source = path.resolve(folder, photo.file);
  if (!existsSync(source)) throw new Error(`The photo of post ${id} is missing: ${source}`);
  return { key: photo.file, width: photo.width, height: photo.height, source };
};

/** Reads a week in the format that docs/press.md gives. */
export const readWeek = (file: string): Edition => {
  const week = JSON.parse(new TextDecoder().decode(readFileSync(file))) as WeekFile;
  mustHave('The week', week, ['paperName', 'timeZone', 'weekStart', 'posts']);
  const { paperName, timeZone, weekStart, number = null, posts } = week;

  const articles = posts.map((post, index): Article => {
    mustHave(`Post ${index + 1}`, post, ['id', 'author', 'body', 'createdAt']);
    return {
      id: post.id,
      authorId: post.author,
      authorName: tidy(post.author),
      headline: tidy(post.headline ?? '') || null,
      body: tidy(post.body),
      photo: photoOf(post, path.dirname(file)),
      event: oneOf(['status', 'event'], post, 'type') === 'event' ? eventOf(post) : null,
      weekStart,
      createdAt: post.createdAt,
      writtenOn: dayIn(timeZone, post.createdAt),
    };
  });
  return { paperName: tidy(paperName), timeZone, weekStart, number, articles };
};
