import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** The environment for Expo's commands. Nothing that they do here needs the internet. */
export const expoEnv = (): NodeJS.ProcessEnv => ({
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // With no terminal there is nobody to open the debugger, so its download is skipped.
  ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
  ...process.env,
});

export const backendEnv = ({ url, anonKey }: { url: string; anonKey: string }) => ({
  EXPO_PUBLIC_SUPABASE_URL: url,
  EXPO_PUBLIC_SUPABASE_ANON_KEY: anonKey,
});

/** Runs one of Expo's commands with exactly these settings, whatever the `.env` files hold. */
export const runExpo = (args: string[], settings: Record<string, string> = {}) =>
  promisify(execFile)('expo', args, { env: { ...expoEnv(), EXPO_NO_DOTENV: '1', ...settings } });

export const exportApp = (outDir: string, args: string[], settings: Record<string, string>) =>
  runExpo(['export', '--output-dir', outDir, ...args], settings);
