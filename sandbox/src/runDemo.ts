import { closeOnSignal } from '@electricity-bill/server/cli/signals';
import { SANDBOX_KEY, startSandbox } from './sandbox';

export async function runDemo(webApp: boolean): Promise<void> {
  const sandbox = await startSandbox({ env: process.env, webApp });
  closeOnSignal(sandbox);
  console.log(
    `${webApp ? 'The app' : 'The sandbox'} is running at ${sandbox.url}`,
  );
  console.log(
    `For back-office commands: API_URL=${sandbox.url} BACKOFFICE_KEY=${SANDBOX_KEY}`,
  );
}
