import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** A PostgreSQL server on which tests and benchmarks may make databases. */
export const POSTGRES = process.env.TEST_DATABASE_URL;

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(POSTGRES);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createDatabase(): Promise<{
  url: string;
  drop(): Promise<void>;
}> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    url: new URL(`/${name}`, POSTGRES).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
