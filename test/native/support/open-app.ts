import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter } from 'expo-router/testing-library';
import { setTimeout as sleep } from 'node:timers/promises';

import { queryClient } from '@/hooks/query-client';
import { connectionStore } from '@/lib/connection';
import { supabase } from '@/lib/supabase';

/** The local Supabase that `npm test` started, for the helpers in dev/backend. */
export const backend = JSON.parse(process.env.HOMEFOLD_TEST_BACKEND);

/** Launches the whole app at a route, signed in if a person is given. */
export const openApp = async (person, path = '/') => {
  if (person) await supabase().auth.setSession(person.session);
  const app = await renderRouter('./app', { initialUrl: path });
  // The router's helper switches to fake timers, which would stall real requests.
  jest.useRealTimers();
  return app;
};

// Loading a test file blocks for so long that the server closes the last file's connections.
// Node must see that before it reuses one.
beforeAll(() => sleep(10));

afterEach(async () => {
  await supabase().auth.signOut({ scope: 'local' });
  await supabase().auth.stopAutoRefresh();
  queryClient.clear();
  connectionStore.setState({ online: true });
  await AsyncStorage.clear();
});
