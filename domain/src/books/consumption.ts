import { tidy } from '../billing/readings';
import type { BillRecord } from '../billing/records';
import { sum } from '../core/numbers';

export const CONSUMPTION_PERIODS = 24;

export interface PeriodOfUse {
  period: string;
  /** 0 means that the meter was not read. */
  kwh: number;
  amountClp: number;
  estimated: boolean;
}

export interface Consumption {
  /** Oldest first. */
  periods: PeriodOfUse[];
  /** Both are absent until some period has a reading. */
  averageKwh?: number;
  highest?: PeriodOfUse;
}

type Billed = Pick<BillRecord, 'period' | 'kwh' | 'amountClp' | 'readingKind'>;

/** The last 24 periods of `bills`, which is newest first. Periods with no reading do not count in the average. */
export function consumptionOf(bills: readonly Billed[]): Consumption {
  const byPeriod = new Map<string, PeriodOfUse>();
  for (const { period, kwh, amountClp, readingKind } of bills) {
    const later = byPeriod.get(period);
    byPeriod.set(period, {
      period,
      kwh: tidy(kwh + (later?.kwh ?? 0)),
      amountClp: amountClp + (later?.amountClp ?? 0),
      estimated: later?.estimated ?? readingKind === 'estimated',
    });
  }
  const periods = [...byPeriod.values()]
    .slice(0, CONSUMPTION_PERIODS)
    .reverse();
  const read = periods.filter(({ kwh }) => kwh > 0);
  if (read.length === 0) return { periods };
  return {
    periods,
    averageKwh: sum(read.map(({ kwh }) => kwh)) / read.length,
    highest: read.reduce((most, each) => (each.kwh >= most.kwh ? each : most)),
  };
}
