import { readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';

import { supabaseCommand } from '@/dev/backend/cli';
import { portOf } from '@/dev/backend/instance';
import { latestCode } from '@/dev/backend/mail';
import { connect, createPerson } from '@/dev/backend/people';
import { REFUSAL_STATUS } from '@/supabase/functions/_shared/refusal';
import { EVENT_CATEGORIES } from '@/types/articles';
import { DESIGN_IDS } from '@/types/issues';
import { REFUSALS } from '@/types/refusals';

import { backend, sql } from './support/server';

const read = (file) => readFileSync(file, 'utf8');

const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

it('passes the pgTAP tests', async () => {
  expect(await supabaseCommand(portOf(backend), 'test', 'db')).toContain('Result: PASS');
});

it('uses the same refusals in the app, the functions and the database', () => {
  const migrations = readdirSync('supabase/migrations').map((name) =>
    read(`supabase/migrations/${name}`),
  );
  const raised = matches(migrations.join(), /refuse\('(\w+)'\)/g);
  expect(raised).toContain('family_full');
  expect(REFUSALS).toEqual(expect.arrayContaining(raised));
  expect(Object.keys(REFUSAL_STATUS)).toEqual(REFUSALS);
});

it('has the same designs and categories as the app', async () => {
  expect(
    await sql(
      'select enum_range(null::design_id)::text[] as designs, enum_range(null::event_category)::text[] as categories',
    ),
  ).toEqual([{ designs: DESIGN_IDS, categories: EVENT_CATEGORIES }]);
});

it('has generated types for exactly the columns that exist', async () => {
  const tables = [...read('types/database.generated.ts').matchAll(/(\w+): \{\s+Row: \{([^}]+)/g)];
  const typed = tables.flatMap(([, table, row]) =>
    matches(row, /(\w+):/g).map((column) => `${table}.${column}`),
  );
  const actual = await sql(
    `select table_name || '.' || column_name as name from information_schema.columns where table_schema = 'public'`,
  );
  expect(typed.sort()).toEqual(actual.map(({ name }) => name).sort());
});

it('mails codes, never links', () => {
  const templates = matches(read('supabase/config.toml'), /content_path = "(.+)"/g).map(read);
  expect(templates.map((html) => matches(html, /\{\{ (.+?) \}\}/g))).toEqual(
    Array(3).fill(['.Token']),
  );
});

it('signs someone in, and resets a password, with the mailed code', async () => {
  const { auth } = connect(backend);
  const requests = {
    email: (email) => auth.signInWithOtp({ email }),
    recovery: (email) => auth.resetPasswordForEmail(email),
  };
  for (const [type, request] of Object.entries(requests)) {
    const { id, email } = await createPerson(backend);
    await request(email);
    const { data } = await auth.verifyOtp({ email, type, token: await latestCode(backend, email) });
    expect(data.user?.id).toBe(id);
  }
});
