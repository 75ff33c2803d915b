import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { Account } from '@/types/account';

type SessionState = { account: Account | null };

/**
 * Who is signed in. It is stored apart from Supabase's tokens, because Supabase cannot say who an
 * expired token belongs to without a connection, and the app has to open without one.
 */
export const sessionStore = createStore<SessionState>()(
  persist((): SessionState => ({ account: null }), {
    name: 'homefold.session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const setAccount = (account: Account | null) => {
  const known = sessionStore.getState().account;
  if (known?.id !== account?.id || known?.email !== account?.email)
    sessionStore.setState({ account });
};
