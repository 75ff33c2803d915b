import { setIssue, type PressOptions } from '@/press/set-issue';
import type { Edition } from '@/types/issues';

export const allPages = (edition: Edition, options: PressOptions) => {
  const issue = setIssue(edition, options);
  return Array.from({ length: issue.pageCount }, (_, index) => issue.page(index));
};
