// The only writers of inbox rows. Each holds one lock until its transaction ends, so ids become
// visible in order and a cursor never passes a late commit. Deliver last in a transaction:
// waiting for another lock while holding this one could deadlock.
import { toIso } from '@electricity-bill/domain/core/time';
import {
  type NoticeFacts,
  TYPE_OF,
} from '@electricity-bill/domain/notifications/facts';
import { COLLECTION_WAIT } from '@electricity-bill/domain/notifications/limits';
import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../infra/context';
import { array, type Db, insertNew, lock, notify } from '../infra/database/sql';
import { mailings } from './tables';

/** Carries the newest inbox id to every instance. */
export const INBOX_GREW = 'inbox_grew';

/** Says that there is mail to send now. */
export const MAIL_DUE = 'notice_mail_due';

/** Carries the id of an interruption that changed without a notice. */
export const SUPPLY_CHANGED = 'supply_changed';

export interface Notice<Facts = NoticeFacts> {
  /** Names the event. A user gets one notice for each key and service; a key keeps its first facts. */
  key: string;
  facts: Facts;
}

interface Filled {
  count: number;
  firstId: number;
  lastId: number;
}

export function lockInbox(tx: Db): Promise<void> {
  return lock(tx, 'inbox');
}

async function storeNotices(
  tx: Db,
  given: Notice[],
  now: number,
): Promise<void> {
  await lockInbox(tx);
  await tx.execute(sql`
    insert into notices (key, facts, last_sent_at)
    select distinct on (key) key, facts, ${toIso(now)}::timestamptz
    from json_to_recordset(${JSON.stringify(given)}::text::json) as given (key text, facts jsonb)
    on conflict (key) do update set last_sent_at = greatest(notices.last_sent_at, excluded.last_sent_at)`);
}

async function fill(tx: Db, addressed: SQL, now: number): Promise<Filled> {
  const insert = (onConflict: SQL): SQL => sql`
    with added as (
      insert into inbox (user_id, service_number, notice_id, sent_at)
      select user_id, service_number, notice_id, ${toIso(now)}::timestamptz from (${addressed}) addressed
      ${onConflict}
      returning id)
    select count(*) as count, min(id) as "firstId", max(id) as "lastId" from added`;
  const [filled] = await insertNew<Filled>(tx, insert);
  if (filled!.count > 0) await notify(tx, INBOX_GREW, String(filled!.lastId));
  return filled!;
}

/**
 * Gives one notice to every `user_id, service_number` that `recipients` selects, unless they have it
 * already, and says how many were new. Keep a call to some 20,000 rows: other writers wait for it.
 */
export async function deliver(
  context: Context,
  tx: Db,
  notice: Notice,
  recipients: SQL,
): Promise<number> {
  const now = context.now();
  await storeNotices(tx, [notice], now);
  const { count, firstId, lastId } = await fill(
    tx,
    sql`select user_id, service_number, (select id from notices where key = ${notice.key}) as notice_id
      from (${recipients}) recipients`,
    now,
  );
  const { kind } = notice.facts;
  const unlessCollected = kind === 'faultPublished';
  if (count > 0 && (unlessCollected || TYPE_OF[kind] === 'scheduledCut')) {
    const dueAt = unlessCollected ? now + COLLECTION_WAIT : now;
    await tx
      .insert(mailings)
      .values({ firstId, lastId, unlessCollected, dueAt });
    if (!unlessCollected) await notify(tx, MAIL_DUE, '');
  }
  return count;
}

export interface BillNotice extends Notice<NoticeFacts<'overdue' | 'newBill'>> {
  serviceNumber: string;
}

/** Gives each notice, in order, to the users now linked to its service. Says how many rows were new. */
export async function deliverBillNotices(
  context: Context,
  tx: Db,
  given: BillNotice[],
): Promise<number> {
  if (given.length === 0) return 0;
  const now = context.now();
  await storeNotices(tx, given, now);
  const keys = given.map(notice => notice.key);
  const serviceNumbers = given.map(notice => notice.serviceNumber);
  const { count } = await fill(
    tx,
    sql`
      select user_id, service_number, n.id as notice_id
      from unnest(${array(keys, 'text')}, ${array(serviceNumbers, 'text')})
        with ordinality as given (key, service_number, place)
      join links using (service_number)
      join notices n using (key)
      order by place`,
    now,
  );
  return count;
}

/** Tells the open streams in an interruption's area that their status changed. */
export function signalSupplyChange(
  tx: Db,
  interruptionId: string,
): Promise<void> {
  return notify(tx, SUPPLY_CHANGED, interruptionId);
}
