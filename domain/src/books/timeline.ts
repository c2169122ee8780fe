import { localDate } from '../core/time';
import {
  type BillFact,
  type Facts,
  originalAmount,
  type PaymentFact,
} from './facts';

/** One thing that moved the balance. Issuing a bill has a date and no time. */
export type Movement = { date: string; at: number; amountClp: number } & (
  | { cause: 'bill' | 'billCorrection'; bill: BillFact }
  | {
      cause: 'payment' | 'paymentCorrection' | 'reversal';
      payment: PaymentFact;
    }
);

function paymentOrder(a: PaymentFact, b: PaymentFact): number {
  return a.source + a.id < b.source + b.id ? -1 : 1;
}

/** The movements in date order. `bills` is oldest first, which settles ties. */
export function timeline({ timeZone, bills, payments }: Facts): Movement[] {
  const movements: Movement[] = [];
  const on = (at: number): { date: string; at: number } => ({
    date: localDate(at, timeZone),
    at,
  });

  for (const bill of bills) {
    movements.push({
      cause: 'bill',
      date: bill.issueDate,
      at: 0,
      amountClp: originalAmount(bill),
      bill,
    });
    for (const { at, byClp } of bill.corrections) {
      const cause = 'billCorrection';
      movements.push({ cause, ...on(at), amountClp: byClp, bill });
    }
  }

  for (const payment of [...payments].sort(paymentOrder)) {
    const add = (
      cause: 'payment' | 'paymentCorrection' | 'reversal',
      at: number,
      amountClp: number,
    ): number => movements.push({ cause, ...on(at), amountClp, payment });
    const { paidAt, corrections, reversedAt, amountClp } = payment;
    add('payment', paidAt, -originalAmount(payment));
    for (const { at, byClp } of corrections)
      add('paymentCorrection', at, -byClp);
    // Clocks differ, and a reversal must follow what it reverses.
    if (reversedAt !== null)
      add('reversal', Math.max(reversedAt, paidAt), amountClp);
  }

  return movements.sort((a, b) =>
    a.date === b.date ? a.at - b.at : a.date < b.date ? -1 : 1,
  );
}
