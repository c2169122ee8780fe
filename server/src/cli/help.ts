/** Settings by name, each with what it is. */
export type SettingsHelp = Record<string, string>;

export const BACK_OFFICE_SETTINGS: SettingsHelp = {
  API_URL: "the server's address, like http://127.0.0.1:4000",
  BACKOFFICE_KEY: 'its back-office key (a sandbox\'s is "sandbox")',
};

/** A titled, aligned list in the style of the rest of `--help`. */
function helpList(title: string, items: Record<string, string>): string {
  const width = Math.max(...Object.keys(items).map(name => name.length));
  const lines = Object.entries(items).map(
    ([name, text]) => `  ${name.padEnd(width)}  ${text}`,
  );
  return ['', `${title}:`, ...lines].join('\n');
}

/** The end of a command's `--help`. Examples leave out the program's name. */
export function helpFooter(settings: SettingsHelp, examples: string[]): string {
  return [
    helpList('Settings, from the environment', settings),
    '',
    examples.length > 1 ? 'Examples:' : 'Example:',
    ...examples.map(example => `  electricity-bill ${example}`),
  ].join('\n');
}
