import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { refreshFamily, useFamily } from '@/hooks/family/use-family';
import { weekQuery } from '@/hooks/issues/use-week';
import { queryClient } from '@/hooks/query-client';
import { saveIssueDesign } from '@/lib/issues/save-design';
import { isLocked } from '@/lib/purchases/ownership';
import type { DesignId, Issue } from '@/types/issues';

/**
 * The design that an issue is shown in. A pick shows at once. The editor's is also saved for the
 * family; a member's, or one that could not be saved, stays on this screen.
 */
export const useIssueDesign = (issue: Issue, onNotSaved: (error: Error) => void) => {
  const { family, isEditor } = useFamily();
  const [picked, setPicked] = useState<DesignId | null>(null);

  const save = useMutation({
    mutationFn: (design: DesignId) => saveIssueDesign(issue.id, design),
    // Quick picks reach the server in the order that they were made.
    scope: { id: issue.id },
    onSuccess: (_, design) => {
      const { queryKey } = weekQuery(family, issue.weekStart);
      queryClient.setQueryData(queryKey, (week) =>
        week?.issue ? { ...week, issue: { ...week.issue, design } } : week,
      );
      // This also replaces a read that set out before the save.
      void queryClient.invalidateQueries({ queryKey });
    },
    onError: (error) => {
      onNotSaved(error);
      void refreshFamily();
    },
  });

  const stands = picked !== null && issue.status === 'open' && !isLocked(picked, family);
  const design = stands ? picked : issue.design;
  return {
    design,
    isPrivate: design !== issue.design && (!isEditor || save.isError),
    pick: (choice: DesignId) => {
      setPicked(choice);
      if (isEditor) save.mutate(choice);
    },
  };
};
