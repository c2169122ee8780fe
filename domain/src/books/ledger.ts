import type { Books } from './books';
import type { LedgerEntry } from './schemas';
import type { Movement } from './timeline';

const KINDS: Record<LedgerEntry['cause'], LedgerEntry['kind']> = {
  opening: 'adjustment',
  bill: 'charge',
  billCorrection: 'adjustment',
  payment: 'payment',
  paymentCorrection: 'adjustment',
  reversal: 'adjustment',
};

type Subject = Pick<LedgerEntry, 'billId' | 'period' | 'paymentId' | 'method'>;

function subjectOf(movement: Movement): Subject {
  return 'bill' in movement
    ? { billId: movement.bill.id, period: movement.bill.period }
    : { paymentId: movement.payment.id, method: movement.payment.method };
}

/** Oldest first, each entry with the balance that it left. */
export function ledgerOf(
  serviceNumber: string,
  { openingClp, movements }: Books,
): LedgerEntry[] {
  const entries: LedgerEntry[] = [];
  const counts = new Map<string, number>();
  let balanceClp = 0;

  function add(
    {
      cause,
      date,
      amountClp,
    }: Pick<LedgerEntry, 'cause' | 'date' | 'amountClp'>,
    subject: Subject = {},
  ): void {
    const name = `${cause}:${subject.billId ?? subject.paymentId ?? ''}`;
    const count = (counts.get(name) ?? 0) + 1;
    counts.set(name, count);
    balanceClp += amountClp;
    entries.push({
      id: `${name}:${count}`,
      serviceNumber,
      date,
      kind: KINDS[cause],
      cause,
      amountClp,
      balanceClp,
      ...subject,
    });
  }

  if (openingClp !== 0)
    add({ cause: 'opening', date: movements[0]!.date, amountClp: openingClp });
  for (const movement of movements) add(movement, subjectOf(movement));
  return entries;
}
