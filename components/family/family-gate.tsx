import { useEffect, useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AccountFooter } from '@/components/account/account-footer';
import { Awaiting } from '@/components/ui/awaiting';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toasts';
import { InviteText } from '@/constants/strings/family';
import { Space } from '@/constants/theme';
import { useAccount } from '@/hooks/account/use-account';
import { useArrival } from '@/hooks/account/use-arrival';
import { FamilyContext, useFamilyQuery } from '@/hooks/family/use-family';
import { holdInvite } from '@/lib/account/session';

/**
 * An invite link is of no use to someone who has a family. The server is asked first, because the
 * family on the device may be one that they have since been removed from.
 */
const useDeclineInvite = ({ refetch }: ReturnType<typeof useFamilyQuery>) => {
  const { inviteCode } = useArrival();
  useEffect(() => {
    if (!inviteCode) return;
    void refetch({ cancelRefetch: false }).then(({ data: family, isSuccess }) => {
      if (!isSuccess || !family) return;
      holdInvite(null);
      showToast(InviteText.alreadyMember(family.paperName));
    });
  }, [inviteCode, refetch]);
};

/** Shows its children once the family is known, so that they can count on `useFamily`. */
export const FamilyGate = ({ children }: { children: ReactNode }) => {
  const query = useFamilyQuery();
  const family = query.data;
  const accountId = useAccount()?.id;
  const membership = useMemo(() => {
    const me = family?.members.find(({ id }) => id === accountId);
    return family && me ? { family, me, isEditor: me.role === 'editor' } : null;
  }, [family, accountId]);
  useDeclineInvite(query);

  if (membership) return <FamilyContext value={membership}>{children}</FamilyContext>;
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.waiting}>
        <Awaiting query={query} />
        {(query.isPaused || query.isError) && <AccountFooter />}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, padding: Space.sm },
});
