import { matchQuery } from '@tanstack/react-query';

import { FAMILY_KEY, familyQuery } from '@/hooks/family/use-family';
import { queryClient } from '@/hooks/query-client';
import { noteMembership, sessionStore } from '@/lib/account/session';
import { clearPhotoCache } from '@/lib/articles/photo-cache';
import { reminderSchedule } from '@/lib/issues/reminders';
import { REMINDERS } from '@/types/reminders';

const currentAccess = () => {
  const accountId = sessionStore.getState().account?.id;
  const { queryKey } = familyQuery(accountId);
  return { accountId, familyId: queryClient.getQueryData(queryKey)?.id, queryKey };
};

/** Clears the cached articles, photos and reminders when someone signs out, leaves or is removed. */
export const forgetWhenAccessEnds = () => {
  let last = currentAccess();

  const check = () => {
    const before = last;
    const { accountId, familyId, queryKey } = (last = currentAccess());
    const signedOut = before.accountId && before.accountId !== accountId;
    const leftFamily = before.familyId && before.familyId !== familyId;
    if (!signedOut && !leftFamily) return;
    queryClient.removeQueries({
      predicate: (query) => !matchQuery({ queryKey, exact: true }, query),
    });
    void clearPhotoCache();
    // With Settings out of reach, there would be no way to turn these off.
    void Promise.allSettled(REMINDERS.map((reminder) => reminderSchedule?.remove(reminder)));
  };

  const watchers = [
    sessionStore.subscribe(check),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || !matchQuery({ queryKey: FAMILY_KEY }, event.query)) return;
      check();
      if (event.action.type === 'success' && last.familyId) noteMembership(true);
    }),
  ];
  return () => watchers.forEach((stop) => stop());
};
