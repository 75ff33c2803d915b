import { useStore } from 'zustand';

import { sessionStore } from '@/lib/account/session';

/** What brought someone to Welcome or Family choice, which those screens explain. */
export const useArrival = () => {
  const { account, expired, inviteCode, memberIds } = useStore(sessionStore);
  return { expired, inviteCode, wasMember: !!account && memberIds.includes(account.id) };
};
