import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useFamily } from '@/hooks/family/use-family';
import { useThisWeek } from '@/hooks/family/use-today';
import { STORED } from '@/hooks/query-client';
import { sessionStore } from '@/lib/account/session';
import { fetchLastIssue } from '@/lib/issues/weeks';
import type { Day } from '@/types/calendar';
import type { Issue } from '@/types/issues';

export const LAST_ISSUE_KEY = [STORED, 'last-issue'];

/** By account, the week of the newest closed issue opened on this device. Null until it is read. */
type Opened = { weeks: Record<string, Day> | null };

const useOpened = create<Opened>()(
  persist((): Opened => ({ weeks: null }), {
    name: 'homefold.opened-issues',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored) => ({ weeks: (stored as Opened | undefined)?.weeks ?? {} }),
  }),
);

const isUnopened = (issue: Issue, accountId: string, weeks: Record<string, Day>) =>
  issue.weekStart > (weeks[accountId] ?? '');

export const markIssueOpened = async (issue: Issue) => {
  if (!useOpened.persist.hasHydrated()) await useOpened.persist.rehydrate();
  const accountId = sessionStore.getState().account?.id;
  const weeks = useOpened.getState().weeks ?? {};
  if (accountId && issue.status === 'closed' && isUnopened(issue, accountId, weeks)) {
    useOpened.setState({ weeks: { ...weeks, [accountId]: issue.weekStart } });
  }
};

/** The newest closed issue. Asking for it also closes a week that is overdue. */
export const useLastIssue = () => {
  const { family } = useFamily();
  const thisWeek = useThisWeek();
  return useQuery({
    queryKey: [...LAST_ISSUE_KEY, family.id, thisWeek],
    queryFn: () => fetchLastIssue(family, thisWeek),
  }).data;
};

/** The newest closed issue, until it has been opened. */
export const useReadyIssue = () => {
  const { me } = useFamily();
  const issue = useLastIssue();
  const { weeks } = useOpened();
  return issue && weeks && isUnopened(issue, me.id, weeks) ? issue : null;
};
