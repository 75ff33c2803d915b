import { useMemo, type ReactNode } from 'react';

import { Awaiting } from '@/components/ui/awaiting';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/hooks/account/use-account';
import { FamilyContext, useFamilyQuery } from '@/hooks/family/use-family';

/** Shows its children once the family is known, so that they can count on `useFamily`. */
export const FamilyGate = ({ children }: { children: ReactNode }) => {
  const query = useFamilyQuery();
  const family = query.data;
  const accountId = useAccount()?.id;
  const membership = useMemo(() => {
    const me = family?.members.find(({ id }) => id === accountId);
    return family && me ? { family, me, isEditor: me.role === 'editor' } : null;
  }, [family, accountId]);

  if (!membership)
    return (
      <Screen>
        <Awaiting query={query} />
      </Screen>
    );
  return <FamilyContext value={membership}>{children}</FamilyContext>;
};
