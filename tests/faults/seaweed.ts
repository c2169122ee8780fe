import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { freePort } from '../../scripts/cluster';
import { scratchFolder } from './support';

export const HAS_SEAWEED = !spawnSync('weed', ['version']).error;

export const CREDENTIALS = { accessKey: 'tests', secretKey: 'tests-secret' };

/** Starts SeaweedFS on loopback, reporting to nobody, and gives its S3 address. It dies with the test. */
export async function startSeaweed() {
  const folder = scratchFolder();
  const identities = [
    { name: 'tests', credentials: [CREDENTIALS], actions: ['Admin'] },
  ];
  writeFileSync(path.join(folder, 's3.json'), JSON.stringify({ identities }));
  const ports = new Map<string, number>();
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const flag of [`${part}.port`, `${part}.port.grpc`]) {
      let port = await freePort();
      while ([...ports.values()].includes(port)) port = await freePort();
      ports.set(flag, port);
    }
  }
  const weed = spawn(
    'weed',
    [
      'server',
      '-dir=.',
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=16',
      '-master.electionTimeout=1s',
      '-volume.max=20',
      '-volume.minFreeSpace=0',
      '-filer.localSocket=filer.sock',
      '-s3',
      '-s3.config=s3.json',
      '-s3.localSocket=s3.sock',
      '-s3.port.iceberg=0',
      ...[...ports].map(([flag, port]) => `-${flag}=${port}`),
    ],
    { cwd: folder, stdio: 'ignore' },
  );
  const exited = once(weed, 'exit');
  onTestFinished(async () => {
    weed.kill('SIGKILL');
    await exited;
  });
  return `http://127.0.0.1:${ports.get('s3.port')}`;
}
