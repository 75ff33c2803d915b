import { Redirect, useLocalSearchParams } from 'expo-router';
import { useLayoutEffect } from 'react';

import { useLanding } from '@/hooks/account/use-landing';
import { holdInvite } from '@/lib/account/session';
import { inviteCodeIn } from '@/lib/family/invite-code';

/** Keeps a link's code for Family choice, and sends the person to wherever they are up to. */
export const InviteLinkScreen = () => {
  const { code } = useLocalSearchParams<{ code: string }>();
  // A code that was cut short is kept too, so that Family choice can say what is wrong with it.
  useLayoutEffect(() => void holdInvite(inviteCodeIn(code) ?? code), [code]);
  return <Redirect href={useLanding()} />;
};
