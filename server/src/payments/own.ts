// What a customer does with one payment.
import type { Payment } from '@electricity-bill/domain/payments/schemas';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../infra/context';
import { links } from '../services/tables';
import { advance } from './advance';
import { isCardPayment, noSuchPayment, requirePayment } from './find';
import { presentOutsidePayment, presentToUser } from './present';

export async function getPayment(
  context: Context,
  userId: number,
  id: string,
): Promise<Payment> {
  const found = await requirePayment(context.db, id);
  // The payer must learn how it ended, even if the link ended meanwhile.
  if (isCardPayment(found) && found.userId === userId)
    return presentToUser(context, userId, found);
  const linked = await context.db.$count(
    links,
    and(eq(links.userId, userId), eq(links.serviceNumber, found.serviceNumber)),
  );
  if (!linked) throw noSuchPayment();
  return isCardPayment(found)
    ? presentToUser(context, userId, found)
    : presentOutsidePayment(found);
}

/** Gives the payment as it then stands: still pending if its commit had already gone out. */
export async function abandonPayment(
  context: Context,
  userId: number,
  id: string,
): Promise<Payment> {
  const found = await requirePayment(context.db, id);
  if (!isCardPayment(found) || found.userId !== userId) throw noSuchPayment();
  const { payment } = await advance(context, found, { event: 'abandoned' });
  return presentToUser(context, userId, payment);
}
