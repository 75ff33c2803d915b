import type { Article } from '@/types/articles';

/** Events first, then newest first. Ids settle a tie, so that every device agrees. */
export const inReadingOrder = (articles: readonly Article[]) =>
  articles
    .map((article) => ({ article, rank: article.event ? 0 : 1, at: Date.parse(article.createdAt) }))
    .sort((a, b) => a.rank - b.rank || b.at - a.at || (a.article.id < b.article.id ? -1 : 1))
    .map(({ article }) => article);
