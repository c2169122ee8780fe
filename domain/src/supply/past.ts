import { sum } from '../core/numbers';
import { instantAt, addDays, MINUTE, type TimeZone } from '../core/time';
import type { PastInterruption } from './schemas';

export interface Downtime {
  count: number;
  /** Milliseconds with no power. Overlaps count once, and an unconfirmed end not at all. */
  length: number;
}

function downtimeWithin(
  past: readonly PastInterruption[],
  from: number,
  to: number,
): Downtime {
  const spans = past
    .map(({ startsAt, minutes = 0 }) => {
      const start = Date.parse(startsAt);
      return { start, end: start + minutes * MINUTE };
    })
    .filter(({ start, end }) => start < to && (start >= from || end > from))
    .sort((a, b) => a.start - b.start);
  let counted = from;
  const lengths = spans.map(({ start, end }) => {
    const length = Math.max(0, Math.min(end, to) - Math.max(start, counted));
    counted = Math.max(counted, end);
    return length;
  });
  return { count: spans.length, length: sum(lengths) };
}

export function totalDowntime(past: readonly PastInterruption[]): Downtime {
  return downtimeWithin(past, -Infinity, Infinity);
}

/** Between two readings. A reading day belongs to the bill that it closes, so no day is on two bills. */
export function downtimeOfPeriod(
  past: readonly PastInterruption[],
  periodStart: string,
  periodEnd: string,
  timeZone: TimeZone,
): Downtime {
  const endOf = (date: string): number =>
    instantAt(addDays(date, 1), '00:00', timeZone);
  return downtimeWithin(past, endOf(periodStart), endOf(periodEnd));
}
