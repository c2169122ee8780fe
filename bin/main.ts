// The one place where the server's commands meet the sandbox's.
import { createProgram } from '@electricity-bill/server/cli/program';

const program = createProgram();

program
  .command('demo')
  .description('run the app and its sandbox, with demo data, on this machine')
  .option('--no-app', 'run the server alone, without the browser build')
  .action(async (options: { app: boolean }) => {
    const { runDemo } = await import('@electricity-bill/sandbox/runDemo');
    await runDemo(options.app);
  });

try {
  await program.parseAsync();
} catch (error) {
  program.error(error instanceof Error ? error.message : String(error));
}
