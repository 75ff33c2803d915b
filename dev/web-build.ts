// The exports that the browser tests and the app benchmark run.
import type { Session } from '@supabase/supabase-js';
import sirv from 'sirv';

import { serve } from '@/dev/serve';

export const TEST_BUILD = '.cache/web';
export const RELEASE_BUILD = '.cache/release';

/** Serves an export as a static host would. */
export const serveExport = (folder: string) =>
  serve(sirv(folder, { single: true, dotfiles: true, maxAge: 3600, immutable: true }));

/** Playwright storage for a browser in which this person has signed in before. */
export const signedInState = (origin: string, session: Session) => {
  const account = { id: session.user.id, email: session.user.email };
  const localStorage = [
    { name: 'homefold.tokens', value: JSON.stringify(session) },
    { name: 'homefold.session', value: JSON.stringify({ state: { account }, version: 1 }) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
};
