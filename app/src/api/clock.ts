import { SECOND } from '@electricity-bill/domain/core/time';
import { setPreferences, usePreferences } from '../config/preferences';

/** Smaller differences are the network's delay, not a wrong clock. */
const TOLERANCE = 5 * SECOND;

/** The time by the server's clock. Use it in place of `Date.now()`. */
export function now(): number {
  return toServerTime(Date.now());
}

export function toServerTime(phoneTime: number): number {
  return phoneTime + usePreferences.getState().clockOffset;
}

export function correctClock(serverTime: number): void {
  if (Math.abs(serverTime - now()) > TOLERANCE) {
    setPreferences({ clockOffset: serverTime - Date.now() });
  }
}
