// The web export that the browser tests and the app benchmark run.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import type { Session } from '@supabase/supabase-js';

export const TEST_BUILD = '.cache/web';

/** Serves an export as a static host would, on a free port. */
export const serveExport = async (folder: string) => {
  const files = sirv(folder, { single: true, dotfiles: true, maxAge: 3600, immutable: true });
  const server = createServer(files).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
};

/** Playwright storage for a browser in which this person has signed in before. */
export const signedInState = (origin: string, session: Session) => {
  const account = { id: session.user.id, email: session.user.email };
  const localStorage = [
    { name: 'homefold.tokens', value: JSON.stringify(session) },
    { name: 'homefold.session', value: JSON.stringify({ state: { account }, version: 1 }) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
};
