import {
  DAY,
  HOUR,
  offsetAt,
  TIME_ZONES,
  type TimeZone,
  type ZoneSpan,
} from './time';

/** No zone changes its clock twice within this. */
const STRIDE = 7 * DAY;

function spansOf(timeZone: TimeZone, start: number, end: number): ZoneSpan[] {
  const spans: ZoneSpan[] = [];
  for (let from = start; from < end;) {
    const offset = offsetAt(from, timeZone);
    let until = from;
    for (const step of [STRIDE, HOUR]) {
      while (until < end && offsetAt(until + step, timeZone) === offset)
        until += step;
    }
    until = Math.min(until + HOUR, end);
    spans.push({ timeZone, from, until, offset });
    from = until;
  }
  return spans;
}

/** Every zone's offsets, for the two years before this one, this one and the next. */
export function zoneSpansAround(now: number): ZoneSpan[] {
  const year = new Date(now).getUTCFullYear();
  return TIME_ZONES.flatMap(timeZone =>
    spansOf(timeZone, Date.UTC(year - 2, 0), Date.UTC(year + 2, 0)),
  );
}
