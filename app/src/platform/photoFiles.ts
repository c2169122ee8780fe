// Queued photos. The picker's files are temporary, and iOS moves the app's folder at
// each update, so the queue holds names and this file knows where they are.
import ReactNativeBlobUtil from 'react-native-blob-util';
import { makeFolder, remove } from './folders';

const { fs } = ReactNativeBlobUtil;

function folderOf(userId: string): string {
  return `${fs.dirs.DocumentDir}/queued-photos/${userId}`;
}

export async function keepPhoto(
  userId: string,
  name: string,
  uri: string,
): Promise<void> {
  const folder = folderOf(userId);
  await makeFolder(folder);
  await fs.cp(decodeURI(uri.replace(/^file:\/\//, '')), `${folder}/${name}`);
}

/** The body of the photo's upload, or nothing if its file is gone. */
export async function photoUpload(
  userId: string,
  name: string,
): Promise<FormData | undefined> {
  const path = `${folderOf(userId)}/${name}`;
  if (!(await fs.exists(path))) return undefined;
  const body = new FormData();
  body.append('photo', { uri: `file://${path}`, name, type: 'image/jpeg' });
  return body;
}

export function removePhoto(userId: string, name: string): Promise<void> {
  return remove(`${folderOf(userId)}/${name}`);
}

export function removeAllPhotos(userId: string): Promise<void> {
  return remove(folderOf(userId));
}
