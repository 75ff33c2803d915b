import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { Account } from '@/types/account';

type SessionState = {
  account: Account | null;
  /** The last sign-in ended without the person asking. */
  expired: boolean;
  /** From an invite link. It waits here through sign-up and restarts. */
  inviteCode: string | null;
  /** Accounts that this device last saw in a family. One that turns up without it was removed. */
  memberIds: string[];
};

const NOBODY: SessionState = { account: null, expired: false, inviteCode: null, memberIds: [] };

/**
 * Who is signed in. It is stored apart from Supabase's tokens, because Supabase cannot say who an
 * expired token belongs to without a connection, and the app has to open without one.
 */
export const sessionStore = createStore<SessionState>()(
  persist(() => NOBODY, {
    name: 'homefold.session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const setAccount = (account: Account | null) => {
  const { account: known, expired } = sessionStore.getState();
  if (expired || known?.id !== account?.id || known?.email !== account?.email)
    sessionStore.setState({ account, expired: false });
};

export const expireAccount = () => {
  if (sessionStore.getState().account) sessionStore.setState({ account: null, expired: true });
};

export const holdInvite = (inviteCode: string | null) => sessionStore.setState({ inviteCode });

export const noteMembership = (isMember: boolean) => {
  const { account, memberIds } = sessionStore.getState();
  if (!account || memberIds.includes(account.id) === isMember) return;
  sessionStore.setState({
    memberIds: isMember ? [...memberIds, account.id] : memberIds.filter((id) => id !== account.id),
  });
};
