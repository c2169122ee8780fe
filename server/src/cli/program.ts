import { Command } from 'commander';

/** Each command loads its code when it runs, so that the others start quickly. */
export function createProgram(): Command {
  const program = new Command('electricity-bill').description(
    'The backend of the Electricity Bill app, and its back-office tools.',
  );
  program
    .command('serve')
    .description('run the production server')
    .action(async () => (await import('./serve')).serve());
  return program;
}
