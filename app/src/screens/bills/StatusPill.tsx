import type { Bill } from '@electricity-bill/domain/billing/schemas';
import { billStatus } from '@electricity-bill/domain/books/status';
import type { ReactNode } from 'react';
import { Pill } from '../../components/Pill';
import { billStrings } from '../../i18n/bills';
import { useStrings } from '../../i18n/strings';
import type { Tone } from '../../theme/tokens';

const TONES = {
  open: 'primary',
  partiallyPaid: 'warning',
  overdue: 'danger',
  paid: 'good',
  inFavour: 'good',
  noCharge: 'secondary',
} satisfies Record<string, Tone>;

/** Judged by today, so that a stored bill turns overdue with no network. */
export function shownStatus(bill: Bill, today: string): keyof typeof TONES {
  if (bill.amountClp > 0) return billStatus(bill, today);
  return bill.amountClp < 0 ? 'inFavour' : 'noCharge';
}

export function StatusPill({
  bill,
  today,
}: {
  bill: Bill;
  today: string;
}): ReactNode {
  const t = useStrings(billStrings);
  const status = shownStatus(bill, today);
  return <Pill tone={TONES[status]} label={t(status)} />;
}
