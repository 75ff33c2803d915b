import { noteMembership, sessionStore, setAccount } from '@/lib/account/session';
import { eraseUnsentWork } from '@/lib/articles/unsent-rows';
import { callFunction } from '@/lib/request';
import { detachedClient, takeTokens } from '@/lib/supabase';

/**
 * Signs out this device at once, and tells the server afterwards. With an expired token and no
 * connection, Supabase's own sign-out waits half a minute and then removes whichever sign-in it
 * finds, so it runs on a detached client.
 */
export const signOut = async () => {
  const tokens = await takeTokens();
  setAccount(null);
  void detachedClient(tokens).auth.signOut({ scope: 'local' });
};

export const deleteAccount = async () => {
  const { account } = sessionStore.getState();
  await callFunction('delete-account');
  noteMembership(false);
  await signOut();
  if (account) await eraseUnsentWork(account.id);
};
