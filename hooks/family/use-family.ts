import { queryOptions, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { useAccount } from '@/hooks/account/use-account';
import { queryClient, STORED } from '@/hooks/query-client';
import { fetchMyFamily } from '@/lib/family/my-family';
import type { Family, Member } from '@/types/family';

export const FAMILY_KEY = [STORED, 'family'];

export const familyQuery = (accountId: string | undefined) =>
  queryOptions({
    queryKey: [...FAMILY_KEY, accountId],
    queryFn: fetchMyFamily,
    enabled: accountId !== undefined,
    // At launch, a screen asks for its refresh before this query has anything observing it.
    refetchOnMount: true,
  });

/** Its data is undefined until known, and null for someone who has no family. */
export const useFamilyQuery = () => useQuery(familyQuery(useAccount()?.id));

/** Call after anything that changes the family, its members or what it has bought. */
export const refreshFamily = () => queryClient.invalidateQueries({ queryKey: FAMILY_KEY });

export const FamilyContext = createContext<{
  family: Family;
  me: Member;
  isEditor: boolean;
} | null>(null);

/** The family and one's own place in it, on the screens that only members reach. */
export const useFamily = () => {
  const membership = use(FamilyContext);
  if (!membership) throw new Error('useFamily needs a FamilyGate above it.');
  return membership;
};
