// For the phones only. Both calls may be repeated, and never mind what is already done.
import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

export async function makeFolder(path: string): Promise<void> {
  if (!(await fs.isDir(path))) await fs.mkdir(path);
}

export async function remove(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}
