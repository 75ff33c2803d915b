// What the server holds.
import { query } from '@/dev/backend/sql';

export const postsOf = async ({ client }) =>
  (await client.from('posts').select().order('created_at').throwOnError()).data;

export const photoFilesOf = async (backend, family) => {
  const sql = 'select name from storage.objects where starts_with(name, $1)';
  return (await query(backend, sql, [family.id])).map(({ name }) => name).sort();
};
