import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { Settings } from './settings';

export interface FileStore {
  disk: Disk;
  close(): Promise<void>;
}

function inFolder(location: string): Disk {
  return new Disk(new FSDriver({ location, visibility: 'private' }));
}

export async function openFiles({
  FILES_DIR,
  DATA_DIR,
}: Settings): Promise<FileStore> {
  if (FILES_DIR || DATA_DIR !== 'memory') {
    return {
      disk: inFolder(FILES_DIR ?? path.join(DATA_DIR, 'files')),
      close: async () => {},
    };
  }
  const folder = await mkdtemp(path.join(tmpdir(), 'electricity-bill-'));
  return {
    disk: inFolder(folder),
    close: () => rm(folder, { recursive: true }),
  };
}
