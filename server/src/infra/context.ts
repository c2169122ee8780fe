import type { Disk } from 'flydrive';
import type { Transporter } from 'nodemailer';
import type { Logger } from 'pino';
import type { Area } from './area';
import type { Database } from './database/sql';
import { type Duty, Worker } from './duties';
import type { Reactions } from './events';
import { openFiles } from './files';
import { createMailer } from './mail';
import type { Settings } from './settings';

/** What the caller chooses when it starts a server. */
export interface Surroundings {
  settings: Settings;
  log: Logger;
  /** The business clock. Leases and retries use the database's `now()` instead. */
  now(): number;
}

/** All that an operation may reach. Closing it waits for the duties under way. */
export interface Context extends Surroundings, Database {
  files: Disk;
  mailers: { account: Transporter; notices: Transporter };
  duties: Duty[];
  reactions: Partial<Reactions>[];
  worker: Worker;
  stopping: AbortSignal;
}

async function openDatabase({
  settings,
  log,
}: Surroundings): Promise<Database> {
  if (settings.DATABASE_URL) {
    const { openPostgres } = await import('./database/postgres');
    return openPostgres(settings.DATABASE_URL, settings.DATABASE_POOL, log);
  }
  const { openEmbedded } = await import('./database/embedded');
  return openEmbedded(settings.DATA_DIR);
}

export async function openContext(
  surroundings: Surroundings,
  areas: Area[],
): Promise<Context> {
  const { settings } = surroundings;
  const database = await openDatabase(surroundings);
  const files = await openFiles(settings);
  const stop = new AbortController();
  const context: Context = {
    ...surroundings,
    ...database,
    files: files.disk,
    mailers: {
      account: createMailer(settings),
      notices: createMailer(settings),
    },
    duties: areas.flatMap(area => area.duties ?? []),
    reactions: areas.flatMap(area => area.reactions ?? []),
    worker: new Worker(() => context),
    stopping: stop.signal,
    async close() {
      stop.abort();
      await context.worker.idle();
      for (const mailer of Object.values(context.mailers)) mailer.close();
      await Promise.all([database.close(), files.close()]);
    },
  };
  return context;
}
