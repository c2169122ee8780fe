import type { Bill } from '../billing/schemas';

/** `today` is the date in the service's zone. */
export function isOverdue(dueDate: string, today: string): boolean {
  return today > dueDate;
}

/** The app calls this too, so that a cached bill turns overdue with no network. */
export function billStatus(
  bill: Pick<Bill, 'amountClp' | 'remainingClp' | 'dueDate'>,
  today: string,
): Bill['status'] {
  if (bill.remainingClp === 0) return 'paid';
  if (isOverdue(bill.dueDate, today)) return 'overdue';
  return bill.remainingClp < bill.amountClp ? 'partiallyPaid' : 'open';
}
