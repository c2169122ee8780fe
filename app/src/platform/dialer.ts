import { Linking } from 'react-native';

/** Rejects on a device that cannot call. */
export async function openDialer(digits: string): Promise<void> {
  await Linking.openURL(`tel:${digits}`);
}
