// Runs a command with TEST_DATABASE_URL set, starting a scratch PostgreSQL unless it is set already.
import { spawnSync } from 'node:child_process';
import { startCluster } from './cluster';
import { POSTGRES } from './database';

const [command = '', ...args] = process.argv.slice(2);
const cluster = POSTGRES ? undefined : await startCluster();
// Ctrl-C ends the command; this process stays to remove the cluster.
process.on('SIGINT', () => {});
const { status } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: cluster?.url ?? POSTGRES },
});
await cluster?.remove();
process.exit(status ?? 1);
