// Tries everything that the API offers as each of six roles, against grants.ts and rules.ts.
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import { outcome, service, sql } from '../support/server';
import { SERVICE_FUNCTIONS, TABLES } from './grants';
import { readersOf, READS, WRITES } from './rules';
import { createWorld, ROLES, snapshot } from './world';

const NO_PRIVILEGE = '42501';

let world = await createWorld();

const whoSucceeds = async (attempt) => {
  const results = await Promise.all(ROLES.map((role) => attempt(world.people[role], world)));
  return ROLES.filter((_, index) => results[index]);
};

/** Any other error would mean that the request got past the grant, and failed by luck. */
const whoIsGranted = (request) =>
  whoSucceeds(async ({ client }) => (await request(client)).error?.code !== NO_PRIVILEGE);

const relations = await sql(`
  select table_name as name, array_agg(column_name::text) as columns
  from information_schema.columns where table_schema = 'public' group by 1`);

// A leading underscore marks a function that the local backend adds for itself.
const sqlFunctions = await sql(`
  select proname as name, coalesce(proargnames, '{}') as args from pg_proc
  where pronamespace = 'public'::regnamespace and not starts_with(proname, '_local')`);

const edgeFunctions = readdirSync('supabase/functions').filter((name) => /^[a-z-]+$/.test(name));

it('has a rule for every table, SQL function, Edge Function and bucket', async () => {
  const buckets = await sql('select name from storage.buckets');
  const existing = [...relations, ...sqlFunctions, ...buckets].map(({ name }) => name);
  const subjects = [...READS, ...WRITES].map(([operation]) => operation.split(':')[0]);
  expect(new Set([...Object.keys(TABLES), ...SERVICE_FUNCTIONS, ...subjects])).toEqual(
    new Set([...existing, ...edgeFunctions]),
  );
});

describe.each(relations)('table $name', ({ name, columns }) => {
  it('shows each column to the family alone', async () => {
    for (const column of columns) {
      const readers = await whoSucceeds(async ({ client }) => {
        const { data } = await client.from(name).select(column).match(TABLES[name].rows(world));
        return data?.length > 0;
      });
      expect(readers, column).toEqual(readersOf(name, column));
    }
  });

  it('grants nobody a write that is not listed', async () => {
    const { rows, insert = [], update = [] } = TABLES[name];
    const { data } = await service.from(name).select().match(rows(world)).throwOnError();
    const only = (column) => ({ [column]: data[0][column] });
    // Postgres refuses these before it looks at grants.
    const generated = ['week_end', 'member_limit'];
    const otherThan = (listed) =>
      columns.filter((column) => ![...listed, ...generated].includes(column));

    for (const column of otherThan(insert)) {
      expect(
        await whoIsGranted((client) => client.from(name).insert(only(column))),
        `insert ${column}`,
      ).toEqual([]);
    }
    for (const column of otherThan(update)) {
      expect(
        await whoIsGranted((client) => client.from(name).update(only(column)).match(rows(world))),
        `update ${column}`,
      ).toEqual([]);
    }
    expect(await whoIsGranted((client) => client.from(name).delete().match(rows(world)))).toEqual(
      [],
    );
  });
});

it.each(sqlFunctions)('SQL function $name is granted as listed', async ({ name, args }) => {
  const value = (arg) => (arg === 'p_verified' ? [] : world.people.editor.id);
  const values = Object.fromEntries(args.map((arg) => [arg, value(arg)]));
  const signedIn = ROLES.filter((role) => role !== 'signed out');
  expect(await whoIsGranted((client) => client.rpc(name, values))).toEqual(
    SERVICE_FUNCTIONS.includes(name) ? [] : signedIn,
  );
});

it.each(edgeFunctions)(
  'Edge Function %s checks its own caller, in a way browsers can read',
  async (name) => {
    expect(readFileSync('supabase/config.toml', 'utf8')).toContain(
      `[functions.${name}]\nverify_jwt = false`,
    );
    const { client } = world.people['signed out'];
    const badToken = {
      authorization: `Bearer ${world.people.editor.session.access_token.slice(0, -8)}`,
    };
    for (const headers of [{}, badToken]) {
      const { response } = await client.functions.invoke(name, { headers });
      expect(await response.json()).toEqual({
        refusal: name === 'close-issues' ? 'not_allowed' : 'not_signed_in',
      });
      expect(response.headers.get('access-control-allow-origin')).toBe('*');
    }
  },
);

it.each(READS)('read %s, by %j', async (_, allowed, attempt) => {
  expect(await whoSucceeds(attempt)).toEqual(allowed);
});

it.each(WRITES)('write %s, by %j', async (_, allowed, attempt, prepare) => {
  const succeeded = [];
  for (const role of ROLES) {
    await prepare?.(world);
    const before = await snapshot(world);
    await outcome(attempt(world.people[role], world));
    if ((await snapshot(world)) !== before) {
      succeeded.push(role);
      world = await createWorld();
    }
  }
  expect(succeeded).toEqual(allowed);
});
