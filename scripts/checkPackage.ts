// Packs the project, installs the tarball outside the checkout, and uses each command there.
// Given an address such as git+file:///path/to/checkout, it installs that instead.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Driver } from '../tests/support/driver';
import { freePort } from './cluster';

const EXAMPLES = [
  'companies.csv',
  'services.csv',
  'bills.csv',
  'bills.json',
  'payments.csv',
  'offices.csv',
  'interruptions.csv',
];

const folder = mkdtempSync(path.join(tmpdir(), 'electricity-bill-'));
const modules = path.join(folder, 'node_modules');
const command = path.join(modules, '.bin/electricity-bill');

function run(
  program: string,
  args: string[],
  env: NodeJS.ProcessEnv,
  cwd = folder,
): string {
  return execFileSync(program, args, {
    cwd,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  }).trim();
}

function install(source: string | undefined): void {
  const npm = (args: string[], cwd?: string): string =>
    run('npm', [...args, '--loglevel=error'], process.env, cwd);
  const pack = (): string =>
    npm(['pack', '--pack-destination', folder], process.cwd())
      .split('\n')
      .at(-1)!;
  writeFileSync(path.join(folder, 'package.json'), '{}');
  npm(['install', '--prefer-offline', '--no-audit', source ?? `./${pack()}`]);
  for (const name of ['react-native', 'tsx', '@electricity-bill'])
    assert(!existsSync(path.join(modules, name)), `${name} was installed`);
}

/** Runs a server command until `use` is done, and checks that it stops cleanly. */
async function whileRunning(
  name: string,
  settings: NodeJS.ProcessEnv,
  use: (url: string) => Promise<void>,
): Promise<void> {
  const PORT = String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const server = spawn(command, [name], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT, LOG_LEVEL: 'warn', ...settings },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok) {
      assert.equal(server.exitCode, null, `${name} did not start`);
      await sleep(200);
    }
    await use(url);
  } finally {
    server.kill();
    await exited;
  }
  assert.equal(server.exitCode, 0, `${name} did not stop cleanly`);
  console.log(`${name} works`);
}

function importExamples(API_URL: string, BACKOFFICE_KEY: string): void {
  const env = { PATH: process.env.PATH, API_URL, BACKOFFICE_KEY };
  for (const name of EXAMPLES) {
    const file = path.join(modules, 'electricity-bill/examples', name);
    console.log(run(command, ['import', path.parse(name).name, file], env));
  }
}

/** Touches each file that the package ships beside its code: the app, the panel and the PDF's typeface. */
async function useDemo(url: string): Promise<void> {
  const page = await (await fetch(url)).text();
  const [, script] = /<script[^>]+src="([^"]+)"/.exec(page) ?? [];
  for (const file of [script!, '/sandbox/panel/main.js']) {
    const { headers } = await fetch(new URL(file, url));
    assert.match(headers.get('content-type') ?? '', /javascript/, file);
  }
  const driver = new Driver(url);
  const [{ serviceNumber }] = (await driver.controls.get('/demo')).items;
  const customer = await driver.signIn([serviceNumber]);
  const [bill] = (await customer.get(`/services/${serviceNumber}/bills`)).items;
  const pdf = await customer.send('GET', `/bills/${bill.id}/pdf`);
  assert.equal(pdf.bytes.toString('latin1', 0, 5), '%PDF-');
}

try {
  install(process.argv[2]);
  await whileRunning('demo', { DATA_DIR: 'memory' }, useDemo);
  const production = {
    PUBLIC_URL: 'http://127.0.0.1',
    SECRET: randomBytes(32).toString('hex'),
    BACKOFFICE_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    MAIL_FROM: 'avisos@example.invalid',
  };
  await whileRunning('serve', production, async url =>
    importExamples(url, production.BACKOFFICE_KEY),
  );
} finally {
  rmSync(folder, { recursive: true, force: true });
}
