import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useLanding } from '@/hooks/account/use-landing';
import { holdInvite } from '@/lib/account/session';
import { inviteCodeIn } from '@/lib/family/invite-code';

/** Keeps a link's code for Family choice, and returns the person to wherever they are up to. */
export const InviteLinkScreen = () => {
  const { code } = useLocalSearchParams<{ code: string }>();
  const landing = useLanding();
  useFocusEffect(
    useCallback(() => {
      // A code that was cut short is kept too, so that Family choice can say what is wrong with it.
      holdInvite(inviteCodeIn(code) ?? code);
      if (router.canGoBack()) router.back();
      else router.replace(landing);
    }, [code, landing]),
  );
  return null;
};
