/** A browser drops these together with the rest of the site's data. */
export async function wipeSecretsOnFirstRun(): Promise<void> {}

export async function readSecret(name: string): Promise<string | undefined> {
  return localStorage.getItem(name) ?? undefined;
}

export async function saveSecret(name: string, value: string): Promise<void> {
  localStorage.setItem(name, value);
}

export async function removeSecret(name: string): Promise<void> {
  localStorage.removeItem(name);
}
