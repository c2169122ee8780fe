import { addMonths } from '../core/time';
import { checkBill } from './checks';
import { compareBills } from './comparison';
import { groupTotals } from './lines';
import { catchUpOf, tidy } from './readings';
import type { BillRecord } from './records';
import type { BillAnalysis, Comparison, MonthOfUse } from './schemas';

/** How many earlier bills an analysis reads: a year of them, even at two a month. */
export const EARLIER_BILLS_READ = 24;

export const HISTORY_MONTHS = 13;

/** The kWh billed in each month from `firstPeriod` on, oldest first. */
function monthsOfUse(
  bills: readonly BillRecord[],
  firstPeriod: string,
): MonthOfUse[] {
  const months = new Map<string, MonthOfUse>();
  for (const { period, kwh, readingKind } of bills) {
    if (period < firstPeriod) continue;
    const month = months.get(period);
    if (month) month.kwh = tidy(month.kwh + kwh);
    else if (readingKind === 'estimated')
      months.set(period, { period, kwh, estimated: true });
    else months.set(period, { period, kwh });
  }
  return [...months.values()].reverse();
}

/** All that Bill Detail and the PDF say beyond the record. `earlierBills` is newest first. */
export function analyseBill(
  bill: BillRecord,
  earlierBills: readonly BillRecord[],
): BillAnalysis {
  const earlier = earlierBills.slice(0, EARLIER_BILLS_READ);
  const yearAgo = addMonths(bill.period, 1 - HISTORY_MONTHS);
  const catchUp = catchUpOf(bill, earlier);

  const compareWith = (index: number): Comparison | undefined => {
    const other = earlier[index];
    if (!other) return undefined;
    if (other.readingKind === 'estimated')
      return compareBills(bill, other, 'estimate');
    const caughtUp = catchUpOf(other, earlier.slice(index + 1));
    return compareBills(bill, other, caughtUp && 'catchUp');
  };

  return {
    groups: groupTotals(bill.lines),
    comparison: {
      previous: compareWith(0),
      lastYear: compareWith(
        earlier.findIndex(({ period }) => period === yearAgo),
      ),
    },
    ...checkBill(bill, earlier[0], catchUp),
    catchUp,
    history: monthsOfUse([bill, ...earlier], yearAgo),
  };
}
