import { Pool } from 'pg';
import { afterAll } from 'vitest';

import { testBackend } from '@/dev/backend/instance';
import { callFunction, connect, createPerson } from '@/dev/backend/people';
import { photoPair } from '@/dev/backend/photos';

export const backend = await testBackend();

export const service = connect(backend, backend.serviceKey);

export const photo = await photoPair(
  Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="40" height="30"/>'),
);

export const OUTING = { type: 'event', event_category: 'outing', event_date: '2020-05-04' };

const database = new Pool({ connectionString: backend.dbUrl });
afterAll(() => database.end());

export const sql = async (text, ...values) => (await database.query(text, values)).rows;

export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

export const newcomers = (count) => times(count, () => createPerson(backend));

/** "ok", or the code that a call was refused with. */
export const outcome = (call) =>
  call.then(
    (result) => result?.error?.message ?? 'ok',
    (error) => error.message,
  );

export const join = (person, code, displayName = 'Guest') =>
  outcome(callFunction(person, 'join-family', { code, displayName }));

export const editPost = (person, post, changes) =>
  person.client.from('posts').update(changes).eq('id', post.id).select().maybeSingle();

export const deletePost = (person, post) =>
  callFunction(person, 'delete-post', { familyId: post.family_id, postId: post.id });

export const readPost = async (person, post) =>
  (await person.client.from('posts').select().eq('id', post.id).maybeSingle().throwOnError()).data;

export const readIssues = async (person) =>
  (await person.client.from('issues').select('*, posts(*)').order('week_start').throwOnError())
    .data;

export const rename = (person, name) =>
  person.client.from('users').update({ display_name: name }).eq('id', person.id);

export const filesOf = ({ photo_key }) =>
  [photo_key, photo_key.replace('.jpg', '-small.jpg')].sort();

export const storedFiles = async (familyId) =>
  (await sql('select name from storage.objects where starts_with(name, $1)', familyId))
    .map(({ name }) => name)
    .sort();

/** The tables that hold this id in any column. Auth's own audit log is Supabase's to keep. */
export const tablesMentioning = async (id) => {
  const tables = await sql(`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname in ('public', 'private')
      or (schemaname, tablename) in (('storage', 'objects'), ('auth', 'users'))`);
  const searches = tables.map(
    ({ name }) => `select '${name}' as name from ${name} as t where strpos(t::text, $1) > 0`,
  );
  return (await sql(searches.join(' union '), id)).map(({ name }) => name).sort();
};
