import { useStore } from 'zustand';

import { sessionStore } from '@/lib/account/session';

/** The signed-in account, or null. It is known offline too. */
export const useAccount = () => useStore(sessionStore, ({ account }) => account);
