// `npm start` serves the app for a phone and a browser. Arguments go on to `expo start`.
import { parseProjectEnv } from '@expo/env';
import { spawn } from 'node:child_process';

import { hasSupabaseCommand } from '@/dev/backend/cli';
import { runCloseJob } from '@/dev/backend/clock';
import { startBackend, type Backend } from '@/dev/backend/instance';
import { findMailbox } from '@/dev/backend/mail';
import { networkUrl } from '@/dev/backend/network';
import { DEMO_PASSWORD, demoEmail, seedDemoFamily } from '@/dev/demo/family';
import { DEMO_NAMES, DEMO_PAPER } from '@/dev/demo/weeks';
import { backendEnv, expoEnv } from '@/dev/expo';

const SETTINGS = ['EXPO_PUBLIC_SUPABASE_URL', 'EXPO_PUBLIC_SUPABASE_ANON_KEY'];
const CLOSE_EVERY_MS = 15 * 60_000;

const NO_BACKEND = `Homefold needs a Supabase backend. Do one of these, then run npm start again:
  - For a local one, install Docker and the Supabase CLI: https://supabase.com/docs/guides/cli
  - For your own project, copy .env.example to .env and set ${SETTINGS.join(' and ')}.`;

const LOOPBACK_ONLY = 'this machine only. For a phone, set a project that it can reach in .env.';

const hasOwnBackend = () => {
  const files = parseProjectEnv(process.cwd(), { mode: 'development' }).env;
  const missing = SETTINGS.filter((name) => !(process.env[name] ?? files[name])?.trim());
  if (missing.length === 1) {
    throw new Error(`${missing[0]} is not set. Set both Supabase settings, or neither.`);
  }
  return missing.length === 0;
};

/** Stands in for the schedule of a hosted project. */
const keepClosingWeeks = async (backend: Backend) => {
  const close = () =>
    runCloseJob(backend).catch((error: Error) => console.warn(`Weekly close: ${error.message}`));
  setInterval(close, CLOSE_EVERY_MS).unref();
  await close();
};

/** Returns the app's settings for it. */
const startLocalBackend = async () => {
  if (!(await hasSupabaseCommand())) throw new Error(NO_BACKEND);
  console.log('Starting a local Supabase…');
  const backend = await startBackend();
  await seedDemoFamily(backend);
  await keepClosingWeeks(backend);

  const sharedUrl = await networkUrl(backend);
  const [editor, ...members] = DEMO_NAMES.map(demoEmail);
  console.log(`
  Create an account, or sign in to ${DEMO_PAPER}:
    Editor     ${editor}
    Members    ${members.join(', ')}
    Password   ${DEMO_PASSWORD}

  Backend      ${sharedUrl ?? `${backend.url}, ${LOOPBACK_ONLY}`}
  Mailed codes ${await findMailbox(backend)}

  "npm run next-week" ends the week. The backend runs until "supabase stop", and keeps its data.
`);
  return backendEnv({ ...backend, url: sharedUrl ?? backend.url });
};

const main = async (args: string[]) => {
  const settings = hasOwnBackend() ? {} : await startLocalBackend();
  const expo = spawn('expo', ['start', ...args], {
    stdio: 'inherit',
    shell: process.platform === 'win32',
    env: { ...expoEnv(), ...settings },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (code) => process.exit(code ?? 0));
};

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
