import type { Article, EventCategory, Photo } from '@/types/articles';
import type { Day, Instant } from '@/types/calendar';
import type { FailureReason } from '@/types/failures';
import type { Family, Member } from '@/types/family';

/** Who is writing, and for which family. */
export type Writer = { family: Family; me: Member };

/** `deleted`: the article went before its edit arrived. `other_family`: its writer has moved. */
export type DraftFailure = FailureReason | 'deleted' | 'other_family';

/** What the server has yet to learn about one post. A later change folds into the same draft. */
export type Draft = {
  familyId: string;
  intent: 'post' | 'edit' | 'delete';
  article: Article;
  /** Whether the photo differs from one that the server may hold for this post. */
  photoChanged: boolean;
  /** Rises with each change, so that the outcome of an earlier send cannot settle a later one. */
  revision: number;
  queuedAt: Instant;
  attempts: number;
  /** Set once the queue has given up, until the writer decides what to do. */
  failure: DraftFailure | null;
};

export type DraftState = 'queued' | 'uploading' | 'failed';

/** An article as its writer last left it, and the draft that is carrying it, if any. */
export type Entry = { article: Article; draft?: Draft };

/** The composer's fields, as typed. A status keeps its event fields in case the writer turns back. */
export type ArticleForm = {
  type: 'status' | 'event';
  headline: string;
  body: string;
  photo: Photo | null;
  category: EventCategory;
  date: Day;
  recorderId: string | null;
};

/** An article, or a change to one, that has not been saved yet. */
export type Manuscript = {
  /** Names its row on the device. For a change, it is the article's id. */
  id: string;
  articleId: string;
  form: ArticleForm;
  /** The article before the change. Null for a new one. */
  original: Article | null;
};
