import type { Day, Instant } from '@/types/calendar';

export const EVENT_CATEGORIES = ['birthday', 'sportsday', 'outing', 'other'] as const;
export type EventCategory = (typeof EVENT_CATEGORIES)[number];

/** Every photo is stored twice: `full` for pages and `small` for lists and thumbnails. */
export type PhotoSize = 'full' | 'small';

export type Photo = {
  /** `familyId/postId/<version>.jpg`. A key's content never changes, so it is also the cache key. */
  key: string;
  width: number;
  height: number;
  /** A bundled asset or an address, for sample pictures, which are not in any family's storage. */
  source?: number | string;
};

export type ArticleEvent = {
  category: EventCategory;
  date: Day;
  /** Both are null once the recorder has deleted their account. */
  recorderId: string | null;
  recorderName: string | null;
};

/** A post as screens and the press see it. A status is an article with no `event`. */
export type Article = {
  id: string;
  authorId: string;
  authorName: string;
  headline: string | null;
  body: string;
  photo: Photo | null;
  event: ArticleEvent | null;
  weekStart: Day;
  createdAt: Instant;
  /** The day of `createdAt` in the family's time zone. */
  writtenOn: Day;
};
