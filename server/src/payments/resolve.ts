// Learning from the gateway how a payment ended.
import {
  isUnfinished,
  lapsesAt,
  phaseOf,
} from '@electricity-bill/domain/payments/states';
import {
  judgeReport,
  type Verdict,
} from '@electricity-bill/domain/payments/webpay';
import type { Context } from '../infra/context';
import { advance } from './advance';
import { askGateway } from './gateway';
import type { CardPayment } from './tables';

/** Asks, and records a final answer. With no `verdict`, the gateway said nothing usable. */
async function consult(
  context: Context,
  operation: 'commit' | 'status',
  payment: CardPayment,
): Promise<{ payment: CardPayment; verdict?: Verdict }> {
  const report = await askGateway(context, operation, payment);
  const verdict = report && judgeReport(report, payment);
  // A form that was left also reads as failed, though no bank declined anything.
  const merelyLeft = verdict === 'declined' && payment.commitSentAt === null;
  if (!report || !verdict || verdict === 'open' || merelyLeft)
    return { payment, verdict };
  if (verdict === 'mismatch') {
    context.log.warn(
      { order: payment.buyOrder },
      'The gateway charged another amount or order',
    );
  }
  const authCode = verdict === 'declined' ? null : report.authorization_code;
  return advance(context, payment, { event: verdict, authCode });
}

/** Whether the payment is waiting for the gateway's word, and no longer for the customer. */
export function needsStatus(payment: CardPayment, now: number): boolean {
  return (
    phaseOf(payment) === 'confirming' ||
    (isUnfinished(payment.state) && now >= lapsesAt(payment))
  );
}

/** Asks for the status, then settles or expires the payment if that is safe. */
export async function reconcile(
  context: Context,
  known: CardPayment,
  ending: 'lapsed' | 'timedOut' = 'lapsed',
): Promise<CardPayment> {
  // Only an answer asked for after the time ran out shows that no commit can still land.
  const over = ending === 'timedOut' || context.now() >= lapsesAt(known);
  const { payment, verdict } = await consult(context, 'status', known);
  // Webpay keeps no charge without a commit, so with none sent its silence hides nothing.
  const uncharged = verdict === 'open' || payment.commitSentAt === null;
  if (!isUnfinished(payment.state) || !over || !uncharged) return payment;
  return (await advance(context, payment, { event: ending })).payment;
}

export async function reconcileIfDue(
  context: Context,
  payment: CardPayment,
): Promise<CardPayment> {
  return needsStatus(payment, context.now())
    ? reconcile(context, payment)
    : payment;
}

/**
 * Commits at most once, however many returns arrive. The intent is stored first, so a
 * server that dies during the call leaves a payment that the sweep will ask about.
 */
export async function commitOnce(
  context: Context,
  known: CardPayment,
): Promise<CardPayment> {
  const claim = await advance(context, known, { event: 'returned' });
  const { payment } = claim.changed
    ? await consult(context, 'commit', claim.payment)
    : claim;
  return reconcileIfDue(context, payment);
}
