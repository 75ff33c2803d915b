// Writes types/database.generated.ts with postgres-meta, the generator behind `supabase gen types`.
// It is large and seldom needed, so it is fetched on first use and kept outside the project.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';

import { testBackend } from '@/dev/backend/instance';

const GENERATOR = '@supabase/postgres-meta';
const GENERATOR_VERSION = '0.99.0';
const OUTPUT = 'types/database.generated.ts';

// A local backend may add functions of its own, named with a leading underscore.
const LOCAL_FUNCTION = /^ {6}_\w+: \{\n[\s\S]*?^ {6}\}\n/gm;

const npm = (args: string[], env: Record<string, string> = {}) =>
  execFileSync('npm', [...args, '--silent'], { encoding: 'utf8', env: { ...process.env, ...env } });

const main = async () => {
  const { dbUrl } = await testBackend();
  const folder = path.join(homedir(), '.cache', 'homefold', 'postgres-meta');
  npm(['install', '--prefix', folder, '--ignore-scripts', `${GENERATOR}@${GENERATOR_VERSION}`]);
  const types = npm(['start', '--prefix', path.join(folder, 'node_modules', GENERATOR)], {
    PG_META_DB_URL: dbUrl,
    PG_META_GENERATE_TYPES: 'typescript',
    PG_META_GENERATE_TYPES_INCLUDED_SCHEMAS: 'public',
    PG_META_GENERATE_TYPES_DETECT_ONE_TO_ONE_RELATIONSHIPS: 'true',
  });
  const notice = '// Generated from supabase/migrations by `npm run make:types`.';
  writeFileSync(OUTPUT, `${notice}\n${types.replace(LOCAL_FUNCTION, '').trim()}\n`);
  console.log(`Wrote ${OUTPUT}`);
};

void main();
