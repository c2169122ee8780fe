import type {
  ReadAllRequest,
  ReadRequest,
} from '@electricity-bill/domain/notifications/schemas';
import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import type { Db } from '../infra/database/sql';
import { inbox } from './tables';

async function mark(
  db: Db,
  userId: number,
  which: SQL | undefined,
): Promise<void> {
  await db
    .update(inbox)
    .set({ read: true })
    .where(and(eq(inbox.userId, userId), eq(inbox.read, false), which));
}

/** Ids that are not in the user's inbox are passed over: an offline phone may name pruned ones. */
export function markRead(
  db: Db,
  userId: number,
  { ids }: ReadRequest,
): Promise<void> {
  return mark(db, userId, inArray(inbox.id, ids.map(Number)));
}

export function markAllRead(
  db: Db,
  userId: number,
  { upTo, serviceNumber }: ReadAllRequest,
): Promise<void> {
  return mark(
    db,
    userId,
    and(
      upTo ? lte(inbox.id, Number(upTo)) : undefined,
      serviceNumber ? eq(inbox.serviceNumber, serviceNumber) : undefined,
    ),
  );
}
