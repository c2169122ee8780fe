import { sum } from '../core/numbers';
import type { BillRecord } from './records';
import type { BillAnalysis, ChangeCause, Comparison } from './schemas';

/** Why the kWh of two bills differ, when it is not what the household did. */
export type ReadingCause =
  | 'catchUp'
  | 'estimate'
  | 'noReading'
  | 'earlierCatchUp'
  | 'earlierEstimate'
  | 'earlierNoReading';

export interface ChangePart {
  cause: ChangeCause | ReadingCause;
  amountClp: number;
  /** The charge's own name, within `other`. */
  label?: string;
}

export interface Explanation {
  /** None is 0, and they add up to the difference. */
  parts: ChangePart[];
  /** The largest part that pushes the way the total went. None when the total stayed. */
  main?: ChangePart;
}

type AnalysedBill = BillRecord & BillAnalysis;

function readingCause(
  bill: AnalysedBill,
  { earlier }: Comparison,
): ReadingCause | undefined {
  if (bill.catchUp) return 'catchUp';
  if (bill.kwh === 0) return 'noReading';
  if (bill.readingKind === 'estimated') return 'estimate';
  if (earlier.basis === 'catchUp') return 'earlierCatchUp';
  if (earlier.kwh === 0) return 'earlierNoReading';
  if (earlier.basis === 'estimate') return 'earlierEstimate';
  return undefined;
}

export function explainChange(
  bill: AnalysedBill,
  comparison: Comparison,
): Explanation {
  const { differenceClp, otherCharges } = comparison;
  const parts = comparison.parts
    .flatMap(({ cause, amountClp }): ChangePart[] => {
      if (cause === 'use')
        return [{ cause: readingCause(bill, comparison) ?? cause, amountClp }];
      if (cause !== 'other') return [{ cause, amountClp }];
      const namedClp = sum(otherCharges.map(charge => charge.amountClp));
      return [
        ...otherCharges.map(charge => ({ cause, ...charge })),
        { cause, amountClp: amountClp - namedClp },
      ];
    })
    .filter(part => part.amountClp !== 0);
  const [main] = parts
    .filter(part => Math.sign(part.amountClp) === Math.sign(differenceClp))
    .sort((a, b) => Math.abs(b.amountClp) - Math.abs(a.amountClp));
  return { parts, main };
}
