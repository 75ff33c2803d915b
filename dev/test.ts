// `npm test` runs every suite. `npm test -- browser -g Rename` runs one, with its own arguments.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';

import { stopBackend, TEST_PORT, testBackend } from '@/dev/backend/instance';
import { backendEnv, exportApp } from '@/dev/expo';
import { RELEASE_BUILD, TEST_BUILD } from '@/dev/web-build';

const FUNCTIONS = 'supabase/functions';

const run = async (command: string, args: string[], env: Record<string, string> = {}) => {
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...env } });
  const [status] = await once(child, 'exit');
  if (status !== 0) throw new Error(`${command} failed.`);
};

let releaseExport: ReturnType<typeof exportApp> | undefined;

const exportRelease = () =>
  (releaseExport ??= exportApp(
    RELEASE_BUILD,
    ['--source-maps', '--no-bytecode'],
    backendEnv({ url: '', anonKey: '' }),
  ));

/** Three bundles take minutes, so they are made in the time that the other suites leave idle. */
const exportReleaseMeanwhile = () => {
  const work = exportRelease();
  // The release suite reports a failure.
  work.catch(() => {});
  setPriority(work.child.pid!, constants.priority.PRIORITY_LOW);
};

const SUITES: Record<string, (args: string[]) => unknown> = {
  format: () => run('prettier', ['--check', '--log-level', 'warn', '.']),
  lint: () => run('eslint', ['--max-warnings', '0', '.']),
  types: () => run('tsc', ['--noEmit']),
  functions: async () => {
    await run('deno', ['lint', '--quiet', '--no-config', FUNCTIONS]);
    await run('deno', [
      'check',
      '--quiet',
      '--no-config',
      '--no-lock',
      '--node-modules-dir=none',
      FUNCTIONS,
    ]);
  },
  unit: (args) => run('vitest', ['run', '--project', 'unit', ...args]),
  backend: (args) => run('vitest', ['run', '--project', 'backend', ...args]),
  native: async (args) => {
    const backend = await testBackend();
    await run('jest', args, {
      ...backendEnv(backend),
      HOMEFOLD_TEST_BACKEND: JSON.stringify(backend),
    });
  },
  browser: async (args) => {
    const settings = { ...backendEnv(await testBackend()), HOMEFOLD_FAKE_BILLING: '1' };
    await exportApp(TEST_BUILD, ['--platform', 'web'], settings);
    await run('playwright', ['test', '--project=browser', ...args]);
  },
  release: async (args) => {
    await exportRelease();
    await run('playwright', ['test', '--project=release', ...args]);
  },
};

const main = async ([only, ...args]: string[]) => {
  const names = Object.keys(SUITES);
  if (only && !names.includes(only)) throw new Error(`The suites are ${names.join(', ')}.`);
  if (!only) exportReleaseMeanwhile();
  for (const name of only ? [only] : names) {
    const startedAt = Date.now();
    await SUITES[name]?.(args);
    console.log(`✓ ${name}, ${Math.round((Date.now() - startedAt) / 1000)} s`);
  }
};

const args = process.argv.slice(2);
main(args)
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
    releaseExport?.child.kill();
  })
  // After a single suite the backend stays up, ready for the next one.
  .finally(() => args.length === 0 && stopBackend(TEST_PORT));
