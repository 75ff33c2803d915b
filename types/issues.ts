import type { Article } from '@/types/articles';
import type { Day } from '@/types/calendar';

export const DESIGN_IDS = ['formal', 'classroom', 'album', 'board', 'seasonal', 'mini'] as const;
export type DesignId = (typeof DESIGN_IDS)[number];

/** One week of a family's paper. */
export type Issue = {
  id: string;
  weekStart: Day;
  status: 'open' | 'closed';
  /** Given when the issue closes. */
  number: number | null;
  design: DesignId;
};

/** Everything the press needs to set one week. */
export type Edition = {
  paperName: string;
  timeZone: string;
  weekStart: Day;
  /** Null prints as "Early edition". */
  number: number | null;
  /** In any order: the press sorts them. */
  articles: readonly Article[];
};

/** A week as the server has it, with its articles newest first. It has no issue until someone posts. */
export type Week = { issue: Issue | null; articles: Article[] };
