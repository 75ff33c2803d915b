import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createClient,
  isAuthRetryableFetchError,
  type SupabaseClient,
} from '@supabase/supabase-js';

import { setAccount } from '@/lib/account/session';
import { Failure } from '@/lib/failure';
import { backendSettings } from '@/lib/settings';
import { timedFetch } from '@/lib/timed-fetch';
import type { Database } from '@/types/database.generated';

export type Client = SupabaseClient<Database>;

let current: Client | undefined;

const connect = () => {
  if (!backendSettings) throw new Error('The Supabase URL and key are not set.');
  const client = createClient<Database>(backendSettings.url, backendSettings.key, {
    auth: { storage: AsyncStorage, storageKey: 'homefold.tokens', detectSessionInUrl: false },
    // React Query and the draft queue decide when to try again.
    db: { retry: false },
    global: { fetch: timedFetch },
  });
  // Only state is set here: awaiting a Supabase call in this callback can hang the client.
  client.auth.onAuthStateChange((event, session) => {
    if (session) setAccount({ id: session.user.id, email: session.user.email ?? '' });
    else if (event === 'SIGNED_OUT') setAccount(null);
  });
  return client;
};

export const supabase = () => (current ??= connect());

/** A client remembers a failed token refresh for a minute. A new one tries again at once. */
const replaceClient = async (stale: Client) => {
  if (current !== stale) return;
  current = undefined;
  await stale.auth.dispose();
};

/** The client, once it holds a valid token. Without one, its requests would go out as anonymous. */
export const signedInClient = async (mayReplace = true): Promise<Client> => {
  const client = supabase();
  const { data, error } = await client.auth.getSession();
  if (data.session) return client;
  if (!isAuthRetryableFetchError(error)) {
    if (!error) setAccount(null);
    throw new Failure('not_signed_in', error);
  }
  if (!mayReplace) throw new Failure('unreachable', error);
  await replaceClient(client);
  return signedInClient(false);
};

export const keepTokenFresh = (inForeground: boolean) =>
  inForeground ? current?.auth.startAutoRefresh() : current?.auth.stopAutoRefresh();
