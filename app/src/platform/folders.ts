// For the phones only. Both calls may be repeated, and never mind what is already done.
import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

export async function makeFolder(path: string): Promise<void> {
  if (await fs.isDir(path)) return;
  // `mkdir` rejects if another download has just made the folder.
  await fs.mkdir(path).catch(async error => {
    if (!(await fs.isDir(path))) throw error;
  });
}

export async function remove(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}
