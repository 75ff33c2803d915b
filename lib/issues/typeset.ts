import { setIssue } from '@/press/set-issue';
import type { DesignId, Edition } from '@/types/issues';

export type TypesetIssue = ReturnType<typeof setIssue>;

/** A week in every design and both print sizes, with the pack's samples. */
const CAPACITY = 16;

type Entry = { articles: Edition['articles']; rest: string; issue: TypesetIssue };

/** Most recently used first. */
let recent: Entry[] = [];

/** `setIssue`, remembered. The query cache keeps a week's articles one array until they change. */
export const typeset = (edition: Edition, design: DesignId, largePrint = false) => {
  const { articles, ...heading } = edition;
  const rest = JSON.stringify([heading, design, largePrint]);
  const known = recent.find((entry) => entry.articles === articles && entry.rest === rest);
  const used = known ?? { articles, rest, issue: setIssue(edition, { design, largePrint }) };
  recent = [used, ...recent.filter((entry) => entry !== used)].slice(0, CAPACITY);
  return used.issue;
};
