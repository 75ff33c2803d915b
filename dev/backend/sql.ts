// Direct access to a local database, for what no API allows: moving time and looking behind it.
import { Client, type QueryResultRow } from 'pg';

import type { Backend } from './instance';

export const withDatabase = async <Result>(
  backend: Backend,
  work: (database: Client) => Promise<Result>,
) => {
  const database = new Client(backend.dbUrl);
  await database.connect();
  try {
    return await work(database);
  } finally {
    await database.end();
  }
};

export const query = <Row extends QueryResultRow>(
  backend: Backend,
  text: string,
  values: unknown[] = [],
) => withDatabase(backend, async (database) => (await database.query<Row>(text, values)).rows);

/** One transaction with triggers off, since they would stamp every row with the present. */
export const rewriteHistory = (backend: Backend, work: (database: Client) => Promise<unknown>) =>
  withDatabase(backend, async (database) => {
    await database.query('begin; set local session_replication_role = replica');
    await work(database);
    await database.query('commit');
  });
