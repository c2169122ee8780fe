import { hash } from 'node:crypto';
import { Refusal } from '@electricity-bill/domain/core/errors';
import type {
  AreaReply,
  GeneralNotice,
} from '@electricity-bill/domain/supply/records';
import { and, eq, sql, sum } from 'drizzle-orm';
import type { Context } from '../infra/context';
import { type Db, rows } from '../infra/database/sql';
import { deliver, type Notice } from '../notifications/deliver';
import { countServices, keysFound, loadGroups } from './census';
import { keysOfArea, listNames, type NamedKeys } from './keys';
import { generalNotices, serviceTallies } from './tables';
import {
  type Broadcast,
  CHUNK_END,
  inChunk,
  type ChunkEnd,
  enqueue,
  nextServices,
  reachesOf,
  RECIPIENT_COLUMNS,
  type Recipients,
  remainderOf,
  selectRecipients,
} from './tasks';

async function survey(
  tx: Db,
  named: NamedKeys | undefined,
): Promise<Pick<AreaReply, 'matched' | 'unmatched'>> {
  if (!named) {
    const [all] = await tx
      .select({ services: sum(serviceTallies.services) })
      .from(serviceTallies);
    return { matched: Number(all!.services), unmatched: listNames() };
  }
  const groups = await loadGroups(tx, [...named.keys()]);
  return {
    matched: countServices(groups),
    unmatched: listNames(named, keysFound(groups)),
  };
}

/** Sending it again changes nothing, so a call whose reply was lost can be repeated. */
export function sendGeneralNotice(
  { db }: Context,
  id: string,
  { title, body, area }: GeneralNotice,
): Promise<AreaReply> {
  const named = area && keysOfArea(area);
  const keys = named && [...named.keys()].sort();
  const digest = hash('sha256', JSON.stringify([title, body, keys]));
  return db.transaction(async tx => {
    const added = await tx
      .insert(generalNotices)
      .values({ id, digest })
      .onConflictDoNothing()
      .returning();
    const changed = added.length > 0;
    const same = and(
      eq(generalNotices.id, id),
      eq(generalNotices.digest, digest),
    );
    if (changed) {
      const key = `general:${id}`;
      const notice: Notice = { key, facts: { kind: 'general', title, body } };
      const reaches = keys ? reachesOf(keys) : [{ after: '' }];
      await enqueue(
        tx,
        key,
        reaches.map(reach => ({ type: 'broadcast', notice, reach })),
      );
    } else if ((await tx.$count(generalNotices, same)) === 0) {
      throw new Refusal(
        'ID_CONFLICT',
        `Another notice was sent as "${id}". A notice cannot be changed: send a new one.`,
      );
    }
    return { id, changed, ...(await survey(tx, named)) };
  });
}

export async function broadcast(
  context: Context,
  tx: Db,
  task: Broadcast,
): Promise<Broadcast | undefined> {
  const [chunk] = await rows<ChunkEnd & Recipients>(
    tx,
    sql`
      with chunk as (${nextServices(task.reach)})
      select * from (${CHUNK_END}) walked, (select ${RECIPIENT_COLUMNS} from links where ${inChunk()}) recipients`,
  );
  await deliver(context, tx, task.notice, selectRecipients(chunk!));
  return remainderOf(task, chunk!);
}
