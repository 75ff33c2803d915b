import { create } from 'zustand';

/** What has just happened to one's own articles, for the screens that say so. */
export const useArticleNews = create(() => ({
  /** An article has been saved, and the list has yet to show its postmark. */
  justSaved: false,
  /** How many arrived after the week in which they were written. */
  lateCount: 0,
}));
