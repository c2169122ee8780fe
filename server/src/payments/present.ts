import { toIso } from '@electricity-bill/domain/core/time';
import type { Payment } from '@electricity-bill/domain/payments/schemas';
import {
  isUnfinished,
  lapsesAt,
  phaseOf,
} from '@electricity-bill/domain/payments/states';
import type { receipts } from '../billing/tables';
import type { Context } from '../infra/context';
import type { CardPayment } from './tables';

export const CARD_METHOD = 'webpay';

export type OutsidePayment = typeof receipts.$inferSelect;

const isoIfAny = (instant: number | null): string | undefined =>
  instant === null ? undefined : toIso(instant);

/** What everyone who shares the service may see. */
function presentCardPayment(row: CardPayment): Payment {
  const { id, serviceNumber, billIds, items, amountClp, state } = row;
  return {
    id,
    serviceNumber,
    billIds,
    items,
    amountClp,
    method: CARD_METHOD,
    state,
    order: row.buyOrder,
    authCode: row.authCode ?? undefined,
    rejection: row.rejection ?? undefined,
    confirming: phaseOf(row) === 'confirming' || undefined,
    createdAt: toIso(row.createdAt),
    expiresAt: isUnfinished(state) ? toIso(lapsesAt(row)) : undefined,
    settledAt: isoIfAny(row.settledAt),
    reversedAt: isoIfAny(row.reversedAt),
  };
}

/** Only the payer gets the token, which is all it takes to open or cancel the payment. */
export function presentToUser(
  { settings }: Context,
  userId: number,
  row: CardPayment,
): Payment {
  const { gatewayToken } = row;
  const gatewayUrl = `${settings.PUBLIC_URL}/pay/${gatewayToken}`;
  return {
    ...presentCardPayment(row),
    ...(row.userId === userId && { gatewayToken, gatewayUrl }),
  };
}

/** The back office needs the token to ask Webpay about a payment, or to refund it there. */
export function presentToBackoffice(row: CardPayment): Payment {
  return { ...presentCardPayment(row), gatewayToken: row.gatewayToken };
}

export function presentOutsidePayment(row: OutsidePayment): Payment {
  const { id, serviceNumber, billIds, amountClp, method } = row;
  return {
    id,
    serviceNumber,
    billIds,
    amountClp,
    method,
    order: row.buyOrder ?? undefined,
    createdAt: toIso(row.paidAt),
    settledAt: toIso(row.paidAt),
    reversedAt: isoIfAny(row.reversedAt),
    ...(row.reversedAt === null
      ? { state: 'paid' }
      : { state: 'rejected', rejection: 'reversed' }),
  };
}
