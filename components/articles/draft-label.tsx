import { Type } from '@/components/ui/type';
import { DraftText } from '@/constants/strings/articles';
import { useDraftState } from '@/hooks/articles/use-drafts';
import type { Draft } from '@/types/drafts';

/** Where a draft has got to, as a small label over its headline. */
export const DraftLabel = ({ draft }: { draft: Draft }) => {
  const state = useDraftState(draft);
  return (
    <Type kind="label" tone={state === 'failed' ? 'error' : 'accent'}>
      {draft.intent === 'delete' ? DraftText.failedDelete : DraftText.state[state]}
    </Type>
  );
};
