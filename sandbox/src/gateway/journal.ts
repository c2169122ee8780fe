import { appendFileSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface Journal<Entry> {
  /** Oldest first. */
  read(): Entry[];
  append(entry: Entry): void;
}

/** A file of JSON lines. Writes are synchronous, so that no reply gets ahead of its entry. */
export function openJournal<Entry>(
  folder: string,
  name: string,
): Journal<Entry> {
  const file = path.join(folder, name);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return {
    read: () =>
      readFileSync(file, { encoding: 'utf8', flag: 'a+' })
        .split('\n')
        .slice(0, -1)
        .map(line => JSON.parse(line)),
    append: entry => appendFileSync(file, `${JSON.stringify(entry)}\n`),
  };
}
