import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import {
  BACKEND_SOURCES,
  copySourcesFor,
  instanceFolder,
  PROJECT_PORT,
  readStatus,
  supabaseCommand,
} from './cli';
import { waitFor } from './wait';

export type Backend = { url: string; anonKey: string; serviceKey: string; dbUrl: string };

type Data = 'keep' | 'wipe';

const DEMO_PORT = Number(process.env.HOMEFOLD_PORT ?? PROJECT_PORT);
export const TEST_PORT = Number(process.env.HOMEFOLD_TEST_PORT ?? 54400);

// The Supabase CLI downloads its images on the first start.
const LONGEST_START_MS = 15 * 60_000;
const FUNCTIONS_START_MS = 20_000;
const LAUNCH_ATTEMPTS = 4;

export const portOf = (backend: Backend) => Number(new URL(backend.url).port);

const filesUnder = (entry: string): string[] =>
  statSync(entry).isDirectory()
    ? readdirSync(entry).flatMap((name) => filesUnder(path.join(entry, name)))
    : [entry];

const fingerprintSources = () => {
  const hash = createHash('sha256');
  for (const file of BACKEND_SOURCES.flatMap(filesUnder).sort()) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
};

const stampFile = (port: number) => path.join(instanceFolder(port), 'sources.sha256');

const runsCurrentSources = (port: number) =>
  existsSync(stampFile(port)) && readFileSync(stampFile(port), 'utf8') === fingerprintSources();

// Passes through an Edge Function, the API and the database. It also makes the API's first request
// on its own: a local backend finishes setting up then, and fails if two arrive together.
const answers = (port: number) =>
  fetch(`http://127.0.0.1:${port}/functions/v1/close-issues`, {
    method: 'POST',
    headers: { 'x-schedule-secret': 'none' },
  }).then(
    async (response) => (await response.text()).includes('not_allowed'),
    () => false,
  );

const isAlive = (pid: number) => {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
};

const takeLock = (file: string) => {
  try {
    if (existsSync(file) && !isAlive(Number(readFileSync(file, 'utf8')))) rmSync(file);
    writeFileSync(file, String(process.pid), { flag: 'wx' });
    return true;
  } catch {
    return false;
  }
};

/** Parallel test workers all ask for the backend at once, and only one may start it. */
const prepare = async (port: number, work: () => Promise<void>): Promise<Backend> => {
  mkdirSync(instanceFolder(port), { recursive: true });
  const lock = path.join(instanceFolder(port), 'lock');
  await waitFor(lock, () => takeLock(lock), LONGEST_START_MS);
  try {
    await work();
  } finally {
    rmSync(lock, { force: true });
  }
  const { API_URL, ANON_KEY, SERVICE_ROLE_KEY, DB_URL } = await readStatus(port);
  return { url: API_URL, anonKey: ANON_KEY, serviceKey: SERVICE_ROLE_KEY, dbUrl: DB_URL };
};

const launchOnce = async (port: number, data: Data) => {
  const isCurrent = runsCurrentSources(port);
  if (!isCurrent) {
    rmSync(stampFile(port), { force: true });
    copySourcesFor(port);
    await supabaseCommand(port, 'stop');
  }
  const started = supabaseCommand(port, 'start');
  if (data === 'wipe') {
    // Old data that no longer fits the migrations may fail the start. The reset is the cure.
    await started.catch(() => undefined);
    await supabaseCommand(port, 'db', 'reset');
  } else {
    await started;
    if (!isCurrent) await supabaseCommand(port, 'migration', 'up');
  }
  await waitFor(`the Edge Functions on port ${port}`, () => answers(port), FUNCTIONS_START_MS);
  writeFileSync(stampFile(port), fingerprintSources());
};

// The system lends these same ports to outgoing connections, so one can be taken for a minute.
const launch = (port: number, data: Data, attempt = 1): Promise<void> =>
  launchOnce(port, data).catch((error) => {
    if (attempt === LAUNCH_ATTEMPTS) throw error;
    return launch(port, data, attempt + 1);
  });

/** Starts a local backend, unless it is already running these sources. It keeps its data. */
export const startBackend = (port = DEMO_PORT) =>
  prepare(port, async () => {
    if (!runsCurrentSources(port) || !(await answers(port))) await launch(port, 'keep');
  });

/** Starts a local backend with no accounts, rows or files. */
export const resetBackend = (port = DEMO_PORT) => prepare(port, () => launch(port, 'wipe'));

export const stopBackend = async (port = DEMO_PORT) => {
  await supabaseCommand(port, 'stop');
};

let testInstance: Promise<Backend> | undefined;

/** The tests' own backend, apart from the demo's. It is rebuilt whenever its sources change. */
export const testBackend = () =>
  (testInstance ??= prepare(TEST_PORT, async () => {
    if (!runsCurrentSources(TEST_PORT)) await launch(TEST_PORT, 'wipe');
    else if (!(await answers(TEST_PORT))) await launch(TEST_PORT, 'keep');
  }));
