import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createClient,
  isAuthRetryableFetchError,
  type SupabaseClient,
  type SupabaseClientOptions,
} from '@supabase/supabase-js';

import { expireAccount, setAccount } from '@/lib/account/session';
import { Failure } from '@/lib/failure';
import { backendSettings } from '@/lib/settings';
import { timedFetch } from '@/lib/timed-fetch';
import type { Database } from '@/types/database.generated';

export type Client = SupabaseClient<Database>;

const TOKENS_KEY = 'homefold.tokens';
/** Auth's answers to a refresh token that will never work again. */
const DEAD_TOKEN_STATUSES = [400, 401, 403];

let current: Client | undefined;
let detachedCount = 0;

const clientWith = (auth: SupabaseClientOptions<'public'>['auth']) => {
  if (!backendSettings) throw new Error('The Supabase URL and key are not set.');
  return createClient<Database>(backendSettings.url, backendSettings.key, {
    auth: { detectSessionInUrl: false, ...auth },
    // React Query and the draft queue decide when to try again.
    db: { retry: false },
    global: { fetch: timedFetch },
  });
};

const connect = () => {
  const client = clientWith({ storage: AsyncStorage, storageKey: TOKENS_KEY });
  // Only state is set here: awaiting a Supabase call in this callback can hang the client.
  client.auth.onAuthStateChange((event, session) => {
    if (session) setAccount({ id: session.user.id, email: session.user.email ?? '' });
    else if (event === 'SIGNED_OUT') expireAccount();
  });
  return client;
};

export const supabase = () => (current ??= connect());

/** A client that keeps its tokens in memory, so nothing it does signs the app in or out. */
export const detachedClient = (tokens: string | null = null) => {
  const storageKey = `${TOKENS_KEY}.${++detachedCount}`;
  const memory = new Map([[storageKey, tokens]]);
  return clientWith({
    storageKey,
    autoRefreshToken: false,
    storage: {
      getItem: (key) => memory.get(key) ?? null,
      setItem: (key, value) => void memory.set(key, value),
      removeItem: (key) => void memory.delete(key),
    },
  });
};

const retireClient = async () => {
  const stale = current;
  current = undefined;
  await stale?.auth.dispose();
};

/** Takes the tokens off the device without waiting on the network, and returns them. */
export const takeTokens = async () => {
  const tokens = await AsyncStorage.getItem(TOKENS_KEY);
  await AsyncStorage.removeItem(TOKENS_KEY);
  await retireClient();
  return tokens;
};

/** The client, once it holds a valid token. Without one, its requests would go out as anonymous. */
export const signedInClient = async (mayReplace = true): Promise<Client> => {
  const client = supabase();
  const { data, error } = await client.auth.getSession();
  if (data.session) return client;
  if (!isAuthRetryableFetchError(error)) {
    if (!error) expireAccount();
    throw new Failure('not_signed_in', error);
  }
  if (!mayReplace) throw new Failure('unreachable', error);
  // A client remembers a failed token refresh for a minute. A new one tries again at once.
  if (client === current) await retireClient();
  return signedInClient(false);
};

/**
 * Replaces a token that the server refused, and says whether it could. Supabase alone would keep a
 * revoked sign-in until this device's clock saw the token as expired.
 */
export const renewToken = async (client: Client) => {
  const { error } = await client.auth.refreshSession();
  if (client === current && DEAD_TOKEN_STATUSES.includes(error?.status ?? 0)) {
    await takeTokens();
    expireAccount();
  }
  return !error;
};

export const keepTokenFresh = (inForeground: boolean) =>
  inForeground ? current?.auth.startAutoRefresh() : current?.auth.stopAutoRefresh();
