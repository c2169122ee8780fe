import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { Client } from './client';
import type { World } from './world';

const COMMAND = fileURLToPath(
  new URL('../../bin/electricity-bill.js', import.meta.url),
);
const BACKOFFICE_KEY = 'the key of an instance that lives for one test';

/** `electricity-bill serve` in a process of its own. */
export class Instance {
  url: string;
  office: Client;
  /** Every line that it has logged. */
  logs: string[];
  #process: ChildProcess;

  constructor(url: string, logs: string[], process: ChildProcess) {
    this.url = url;
    this.office = new Client(`${url}/v1/backoffice`, BACKOFFICE_KEY);
    this.logs = logs;
    this.#process = process;
  }

  /** The same customer, with their requests sent to this instance. */
  as(customer: Client) {
    return new Client(`${this.url}/v1`, customer.token);
  }

  get exitCode() {
    return this.#process.exitCode;
  }

  /** Ends it with no chance to clean up, or gracefully with `SIGTERM`. */
  kill(signal: NodeJS.Signals = 'SIGKILL') {
    return end(this.#process, signal);
  }
}

async function end(child: ChildProcess, signal: NodeJS.Signals) {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}

/** Starts the real server with just these settings, on the real clock. It dies with the test, or on `abort`. */
export async function startServer(
  env: Record<string, string | undefined>,
  abort?: AbortSignal,
) {
  const child = spawn(process.execPath, [COMMAND, 'serve'], {
    env: { PATH: process.env.PATH, PORT: '0', BACKOFFICE_KEY, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  onTestFinished(() => end(child, 'SIGKILL'));
  abort?.addEventListener('abort', () => child.kill('SIGKILL'));
  const logs: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        logs.push(line);
        if (line.includes('"msg":"Listening"'))
          resolve(JSON.parse(line).address);
      });
    }
    child.once('close', () =>
      reject(new Error(`The server did not start: ${logs.join('\n')}`)),
    );
  });
  return new Instance(url, logs, child);
}

/**
 * Another instance beside the world's own, on its PostgreSQL, mail box and gateway, all of
 * which outlive it. Its public address is the world's, as behind a load balancer.
 */
export function startInstance(
  world: World,
  env: Record<string, string | undefined> = {},
  abort?: AbortSignal,
) {
  const { settings } = world.context;
  const { DATABASE_URL, PUBLIC_URL, SECRET, SMTP_URL, MAIL_FROM } = settings;
  return startServer(
    {
      DATA_DIR: 'memory',
      DATABASE_URL,
      PUBLIC_URL,
      SECRET,
      SMTP_URL,
      MAIL_FROM,
      WEBPAY_URL: settings.WEBPAY_URL,
      WEBPAY_MERCHANTS: JSON.stringify(
        Object.fromEntries(settings.WEBPAY_MERCHANTS ?? []),
      ),
      ...env,
    },
    abort,
  );
}
