import { useState } from 'react';

import type { TypesetIssue } from '@/lib/issues/typeset';
import type { Edition } from '@/types/issues';

type Place = { issue: TypesetIssue; index: number };

const follow = (place: Place, issue: TypesetIssue, { articles }: Edition) => {
  if (place.issue === issue || place.index === 0) return place.index;
  const inView = articles.filter(({ id }) => place.issue.pageOf(id) === place.index);
  if (inView.length === 0) return Math.min(place.index, issue.pageCount - 1);
  return Math.min(...inView.map(({ id }) => issue.pageOf(id)));
};

/** The page in view. When the issue is set anew, it moves with the articles that were on it. */
export const usePlace = (issue: TypesetIssue, edition: Edition) => {
  const [place, setPlace] = useState<Place>({ issue, index: 0 });
  const turnTo = (index: number) => setPlace({ issue, index });
  return [follow(place, issue, edition), turnTo] as const;
};
