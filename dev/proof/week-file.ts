import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dayIn } from '@/lib/calendar';
import { tidy } from '@/lib/text';
import { EVENT_CATEGORIES, type Article, type EventCategory } from '@/types/articles';
import type { Edition } from '@/types/issues';

type Post = {
  id: string;
  type: 'status' | 'event';
  author: string;
  headline?: string | null;
  body: string;
  createdAt: string;
  photo?: { file: string; width: number; height: number } | null;
  eventCategory: EventCategory;
  eventDate: string;
  recorder?: string | null;
};

type WeekFile = Omit<Edition, 'articles'> & { posts: Post[] };

const mustHave = <T extends object>(what: string, value: T, fields: (keyof T & string)[]) => {
  const missing = fields.filter((field) => !value[field]);
  if (missing.length > 0) throw new Error(`${what} has no ${missing.join(' or ')}.`);
};

const eventOf = (post: Post) => {
  mustHave(`Post ${post.id}`, post, ['eventDate']);
  if (!EVENT_CATEGORIES.includes(post.eventCategory)) {
    throw new Error(`Post ${post.id} needs an eventCategory: ${EVENT_CATEGORIES.join(', ')}.`);
  }
  const recorder = post.recorder ?? null;
  return {
    category: post.eventCategory,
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
      event: post.type === 'event' ? eventOf(post) : null,
      weekStart,
      createdAt: post.createdAt,
      writtenOn: dayIn(timeZone, post.createdAt),
    };
  });
  return { paperName: tidy(paperName), timeZone, weekStart, number, articles };
};
