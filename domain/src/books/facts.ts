// All that a service's books are made of. Everything else is derived, so the order in
// which the facts arrived cannot matter.
import { sum } from '../core/numbers';
import type { TimeZone } from '../core/time';

/** The back office changed an amount by `byClp`. */
export interface Correction {
  at: number;
  byClp: number;
}

interface Corrected {
  /** As it stands now. */
  amountClp: number;
  /** In the order in which they were made. */
  corrections: Correction[];
}

export interface BillFact extends Corrected {
  id: string;
  period: string;
  issueDate: string;
  dueDate: string;
  previousBalanceClp: number;
}

/** Money that arrived, by card or elsewhere. */
export interface PaymentFact extends Corrected {
  id: string;
  source: 'card' | 'outside';
  method: string;
  paidAt: number;
  billIds: string[];
  reversedAt: number | null;
}

export interface Facts {
  serviceNumber: string;
  timeZone: TimeZone;
  bills: BillFact[];
  payments: PaymentFact[];
}

export const EARLIER_DEBT_PREFIX = 'earlier-debt-';

/** The id under which a service's opening balance is paid. */
export function earlierDebtId(serviceNumber: string): string {
  return EARLIER_DEBT_PREFIX + serviceNumber;
}

export function originalAmount({ amountClp, corrections }: Corrected): number {
  return amountClp - sum(corrections.map(({ byClp }) => byClp));
}
