import { DAY, MINUTE } from '../core/time';

export const CODE_LIFETIME = 10 * MINUTE;
export const CODE_TRIES = 5;
export const CODES_PER_HOUR = 5;
export const TOKEN_LIFETIME = 90 * DAY;
