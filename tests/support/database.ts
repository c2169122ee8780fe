import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Set to a PostgreSQL server's address, it runs the tests there and not on the embedded database. */
export const POSTGRES = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for a new, empty database, and a way to drop it. */
export async function createDatabase(): Promise<{
  env: Record<string, string>;
  drop(): Promise<void>;
}> {
  if (!POSTGRES) return { env: { DATA_DIR: 'memory' }, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    env: {
      DATA_DIR: 'memory',
      DATABASE_URL: new URL(`/${name}`, POSTGRES).href,
    },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
