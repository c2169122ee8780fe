import { createLog } from '../infra/log';
import { readSettings } from '../infra/settings';
import { createServer } from '../server';
import { closeOnSignal } from './signals';

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const server = await createServer({ settings, log, now: Date.now });
  log.info({ address: await server.listen() }, 'Listening');
  closeOnSignal(server);
}
