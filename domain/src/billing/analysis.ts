import { checkBill } from './checks';
import { compareBills } from './comparison';
import { monthsOfUse, yearBefore } from './history';
import { groupTotals } from './lines';
import { catchUpOf } from './readings';
import type { BillRecord } from './records';
import type { BillAnalysis, Comparison } from './schemas';

/** How many earlier bills an analysis reads: a year of them, even at two a month. */
export const EARLIER_BILLS_READ = 24;

/** All that Bill Detail and the PDF say beyond the record. `earlierBills` is newest first. */
export function analyseBill(
  bill: BillRecord,
  earlierBills: readonly BillRecord[],
): BillAnalysis {
  const earlier = earlierBills.slice(0, EARLIER_BILLS_READ);
  const yearAgo = yearBefore(bill.period);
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
