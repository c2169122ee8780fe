import type { Point } from '@electricity-bill/domain/offices/order';
import { Linking, Platform } from 'react-native';
import { settings } from '../config/settings';

/** Mapbox crashes Android when it has no token, so without one its code is never loaded. */
export function canDrawMap(): boolean {
  return Boolean(settings.mapboxToken);
}

/** Hands the place to the phone's own maps app. */
export function openDirections({ lat, lng }: Point): Promise<void> {
  return Linking.openURL(
    Platform.OS === 'ios'
      ? `maps://?daddr=${lat},${lng}`
      : `geo:${lat},${lng}?q=${lat},${lng}`,
  );
}
