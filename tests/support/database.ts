import {
  createDatabase as createOnPostgres,
  POSTGRES,
} from '../../scripts/database';

export { POSTGRES };

/** Settings for a new, empty database (PostgreSQL if there is one), and a way to drop it. */
export async function createDatabase(): Promise<{
  env: Record<string, string>;
  drop(): Promise<void>;
}> {
  if (!POSTGRES) return { env: { DATA_DIR: 'memory' }, drop: async () => {} };
  const { url, drop } = await createOnPostgres();
  return { env: { DATA_DIR: 'memory', DATABASE_URL: url }, drop };
}
