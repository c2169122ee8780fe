// An instant is milliseconds since the epoch. A date is `YYYY-MM-DD`, with no zone.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const TIME_ZONES = [
  'America/Santiago',
  'America/Coyhaique',
  'America/Punta_Arenas',
  'Pacific/Easter',
] as const;
export type TimeZone = (typeof TIME_ZONES)[number];
export const DEFAULT_TIME_ZONE: TimeZone = 'America/Santiago';

/** Aysén and Magallanes keep one offset all year, and older phones throw on their names. */
const FIXED_OFFSETS: Partial<Record<TimeZone, number>> = {
  'America/Coyhaique': -3 * HOUR,
  'America/Punta_Arenas': -3 * HOUR,
};

const hourFormats = new Map<TimeZone, Intl.DateTimeFormat>();
const knownOffsets = new Map<string, number>();
const MAX_KNOWN_OFFSETS = 10_000;

function lookUpOffset(wholeHour: number, timeZone: TimeZone): number {
  const format =
    hourFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hour: '2-digit',
      hour12: false,
    });
  hourFormats.set(timeZone, format);
  const utc = new Date(wholeHour);
  // Every Chilean zone is a whole number of hours behind UTC.
  const hoursBehind =
    (utc.getUTCHours() - parseInt(format.format(utc), 10) + 24) % 24;
  return -hoursBehind * HOUR;
}

/** A zone's offset from UTC between two instants. */
export interface ZoneSpan {
  timeZone: TimeZone;
  from: number;
  until: number;
  offset: number;
}

let adopted: readonly ZoneSpan[] = [];

/**
 * Chile moves its clock changes by decree, and an old phone never hears of it. These spans,
 * from the server, go before the phone's own rules, which are slow to load as well.
 */
export function adoptZoneSpans(spans: readonly ZoneSpan[] = []): void {
  adopted = spans;
}

export function offsetAt(instant: number, timeZone: TimeZone): number {
  const span = adopted.find(
    each =>
      each.timeZone === timeZone &&
      each.from <= instant &&
      instant < each.until,
  );
  if (span) return span.offset;
  const wholeHour = Math.floor(instant / HOUR) * HOUR;
  const key = timeZone + wholeHour;
  let offset = FIXED_OFFSETS[timeZone] ?? knownOffsets.get(key);
  if (offset === undefined) {
    if (knownOffsets.size >= MAX_KNOWN_OFFSETS) knownOffsets.clear();
    offset = lookUpOffset(wholeHour, timeZone);
    knownOffsets.set(key, offset);
  }
  return offset;
}

export function toIso(instant: number): string {
  return new Date(instant).toISOString();
}

/** The calendar date in the zone. "Today" is `localDate(now, service.timeZone)`. */
export function localDate(instant: number, timeZone: TimeZone): string {
  return toIso(instant + offsetAt(instant, timeZone)).slice(0, 10);
}

/** `18:05` on the zone's wall clock. */
export function localTime(instant: number, timeZone: TimeZone): string {
  return toIso(instant + offsetAt(instant, timeZone)).slice(11, 16);
}

/**
 * When the zone's wall clock shows `time` on `date`. A time that happens twice gives
 * the first; one that the clock change skips gives the hour after it.
 */
export function instantAt(
  date: string,
  time: string,
  timeZone: TimeZone,
): number {
  const wall = Date.parse(`${date}T${time}Z`);
  const before = wall - offsetAt(wall - DAY, timeZone);
  const after = wall - offsetAt(wall + DAY, timeZone);
  const shows = (instant: number): boolean =>
    instant + offsetAt(instant, timeZone) === wall;
  return shows(before) || !shows(after) ? before : after;
}

export function addDays(date: string, days: number): string {
  return toIso(Date.parse(date) + days * DAY).slice(0, 10);
}

/** Positive when `to` is the later date. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** Moves a `YYYY-MM` period. */
export function addMonths(period: string, months: number): string {
  const first = new Date(`${period}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}
