import { useTextScale } from '../platform/textScale';

/** From 150%, words need the room that decoration and side-by-side layouts take. */
export function useLargeText(): boolean {
  return useTextScale() >= 1.5;
}
