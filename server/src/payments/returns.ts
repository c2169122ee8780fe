// The customer's browser on its way to the gateway and back. It brings no session.
import type { GatewayReturn } from '@electricity-bill/domain/payments/schemas';
import { phaseOf } from '@electricity-bill/domain/payments/states';
import { kindOfReturn } from '@electricity-bill/domain/payments/webpay';
import { eq } from 'drizzle-orm';
import type { Context } from '../infra/context';
import { sameSecret } from '../infra/secrets';
import { advance } from './advance';
import { findCardPayment, noSuchPayment } from './find';
import { commitOnce, reconcile, reconcileIfDue } from './resolve';
import { sweepPayments } from './sweep';
import { type CardPayment, cardPayments } from './tables';

/** The payment, if the customer may still go to the card form. Opening it again resumes it. */
export async function openPayment(
  context: Context,
  token: string,
): Promise<CardPayment | undefined> {
  const known = await findCardPayment(
    context.db,
    eq(cardPayments.gatewayToken, token),
  );
  if (!known) throw noSuchPayment();
  const opened = await advance(context, known, { event: 'opened' });
  const payment = await reconcileIfDue(context, opened.payment);
  return phaseOf(payment) === 'pending' ? payment : undefined;
}

function agrees(given: GatewayReturn, payment: CardPayment): boolean {
  const pairs: [string | undefined, string][] = [
    [given.token_ws, payment.gatewayToken],
    [given.TBK_TOKEN, payment.gatewayToken],
    [given.TBK_ORDEN_COMPRA, payment.buyOrder],
    [given.TBK_ID_SESION, payment.sessionId],
  ];
  return pairs.every(
    ([carried, ours]) => !carried || sameSecret(carried, ours),
  );
}

export async function takeReturn(
  context: Context,
  given: GatewayReturn,
): Promise<void> {
  const kind = kindOfReturn(given);
  const token = given.token_ws || given.TBK_TOKEN;
  const payment = await findCardPayment(
    context.db,
    token
      ? eq(cardPayments.gatewayToken, token)
      : eq(cardPayments.buyOrder, given.TBK_ORDEN_COMPRA ?? ''),
  );
  if (!kind || !payment || !agrees(given, payment)) throw noSuchPayment();

  if (kind === 'returned') {
    if (phaseOf(await commitOnce(context, payment)) === 'confirming')
      context.worker.wake(sweepPayments);
  } else if (kind === 'timedOut') {
    await reconcile(context, payment, kind);
  } else {
    await advance(context, payment, { event: kind });
  }
}
