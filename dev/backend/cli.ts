// Drives the machine's `supabase` command: the Supabase CLI, or a lighter stand-in for it.
import { execFile } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

/** The API port in supabase/config.toml, where a plain `supabase start` listens. */
export const PROJECT_PORT = 54321;

/** Everything that a backend is made from. */
export const BACKEND_SOURCES = [
  'supabase/config.toml',
  'supabase/migrations',
  'supabase/functions',
  'supabase/templates',
  'supabase/tests',
  'dev/seed.sql',
];

const run = async (args: string[]) => {
  try {
    return (await promisify(execFile)('supabase', args)).stdout;
  } catch (error) {
    const { stdout = '', message } = error as Error & { stdout?: string };
    throw new Error(`${message}\n${stdout}`.trim());
  }
};

export const hasSupabaseCommand = () =>
  run(['--help']).then(
    () => true,
    () => false,
  );

export const instanceFolder = (port: number) => path.resolve('.cache', 'backend', String(port));

/**
 * The Supabase CLI has no --port: it tells instances apart by their config.toml. So an instance on
 * another port runs from a copy of the sources, with a project id and ports of its own.
 */
export const copySourcesFor = (port: number) => {
  if (port === PROJECT_PORT) return;
  for (const source of BACKEND_SOURCES) {
    const copy = path.join(instanceFolder(port), source);
    rmSync(copy, { recursive: true, force: true });
    cpSync(source, copy, { recursive: true });
  }
  const config = readFileSync('supabase/config.toml', 'utf8')
    .replace(/(?<=^project_id = "\w+)(?=")/m, `-${port}`)
    .replace(/(?<=port = )\d+/g, (original) => String(Number(original) - PROJECT_PORT + port));
  writeFileSync(path.join(instanceFolder(port), 'supabase', 'config.toml'), config);
};

let help: Promise<string> | undefined;

/** Runs a subcommand against the instance on a port, and returns what it printed. */
export const supabaseCommand = async (port: number, ...args: string[]) => {
  if (port === PROJECT_PORT) return run(args);
  help ??= run(['--help']);
  const portFlag = (await help).includes('--port') ? ['--port', String(port)] : [];
  return run([...args, '--workdir', instanceFolder(port), ...portFlag]);
};

type Status = Record<'API_URL' | 'DB_URL' | 'ANON_KEY' | 'SERVICE_ROLE_KEY', string> & {
  MAILPIT_URL?: string;
  INBUCKET_URL?: string;
};

export const readStatus = async (port: number): Promise<Status> =>
  JSON.parse(await supabaseCommand(port, 'status', '-o', 'json'));
