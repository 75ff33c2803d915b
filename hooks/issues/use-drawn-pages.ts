import { startTransition, useCallback, useEffect, useEffectEvent, useState } from 'react';

import { Duration } from '@/constants/theme';
import type { TypesetIssue } from '@/lib/issues/typeset';

/** How long the first page's photos may hold everything else up. */
const PATIENCE_MS = 1000;

/** Which pages to mount: the one in view at once, and its neighbours when it has come to rest. */
export const useDrawnPages = (issue: TypesetIssue, index: number, onRest: () => void) => {
  const [loaded, setLoaded] = useState(false);
  const [rest, setRest] = useState<{ issue: TypesetIssue; index: number } | null>(null);

  const reportRest = useEffectEvent(onRest);
  useEffect(() => {
    const settle = () =>
      startTransition(() => {
        setRest({ issue, index });
        reportRest();
      });
    const timer = setTimeout(settle, loaded ? Duration.short : PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [issue, index, loaded]);

  const around = rest?.issue === issue ? [rest.index - 1, rest.index, rest.index + 1] : [];
  const drawn = [...new Set([...around, index])]
    .filter((place) => place >= 0 && place < issue.pageCount)
    .sort((a, b) => a - b);
  return { drawn, reportLoaded: useCallback(() => setLoaded(true), []) };
};
