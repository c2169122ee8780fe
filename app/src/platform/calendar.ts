import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

/** Hands an iCalendar file to the phone, which offers to add it. That needs no calendar permission. */
export async function addToCalendar(
  fileName: string,
  content: string,
): Promise<void> {
  const { android, fs, ios } = ReactNativeBlobUtil;
  const path = `${fs.dirs.CacheDir}/${fileName}`;
  await fs.writeFile(path, content, 'utf8');
  if (Platform.OS === 'ios') await ios.openDocument(path);
  else await android.actionViewIntent(path, 'text/calendar');
}
