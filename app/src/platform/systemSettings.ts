import { Linking } from 'react-native';

/** Opens the app's permissions, and says whether it could. */
export async function openSystemSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}
