import { StandingHeadlines } from '@/constants/strings/paper';
import { pickBy } from '@/press/hash';
import type { Article } from '@/types/articles';

/** The author's headline, or a standing one that is the same wherever the article appears. */
export const headlineOf = ({ id, headline, event, authorName }: Article) =>
  headline ??
  pickBy(
    id,
    event ? StandingHeadlines.event[event.category] : StandingHeadlines.status(authorName),
  );
