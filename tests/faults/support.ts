import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type Db, rows } from '@electricity-bill/server/infra/database/sql';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import { COMPANY } from '../support/driver';
import { populateCommune } from '../support/supply';
import type { World } from '../support/world';

/** Only a test that hangs should reach this, however busy the machine. */
export const PATIENCE = { timeout: 300_000 };

/** Waits until `find` gives something truthy, and gives it. */
export const until = <Found>(
  find: () => Found | Promise<Found>,
  interval = 25,
) => vi.waitUntil(find, { ...PATIENCE, interval });

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'faults-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** The number that a `select count(*) from …` gives. */
export async function count(db: Db, from: string) {
  const [row] = await rows<{ count: number }>(
    db,
    sql.raw(`select count(*) from ${from}`),
  );
  return row.count;
}

/** Fills a commune with this many linked users, and gives the body of a fault over it. */
export async function populate(world: World, size: number) {
  await world.load('companies', [COMPANY]);
  await world.context.db.execute(
    sql.raw(populateCommune('Osorno', 1_000_000, size)),
  );
  return {
    kind: 'fault',
    area: { communes: ['Osorno'] },
    startsAt: new Date().toISOString(),
  };
}

/** The code that the mail box gets next for this address. Nothing is woken to send it. */
export async function codeMailedTo({ sandbox }: World, email: string) {
  const { text } = await until(() => sandbox.mailBox.list(email)[0]);
  return /\b\d{6}\b/.exec(text)![0];
}

/** On PostgreSQL, stops each transaction at its first write to `table` that meets `when`. */
export async function holdWrites(world: World, table: string, when = 'true') {
  const { db, settings } = world.context;
  const holder = new pg.Client(settings.DATABASE_URL);
  await holder.connect();
  await holder.query(`
    create function hold() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock_shared(1); return null; end';
    create trigger hold after insert or update on ${table} for each row when (${when}) execute function hold();
    select pg_advisory_lock(1)`);
  const release = () => holder.query('select pg_advisory_unlock_all()');
  onTestFinished(async () => {
    await release();
    await holder.query('drop function hold cascade');
    await holder.end();
  });
  const waiting = `pg_locks where locktype = 'advisory' and classid = 0 and objid = 1 and not granted
    and database = (select oid from pg_database where datname = current_database())`;
  return { release, reached: () => until(() => count(db, waiting)) };
}

/** Stands between the server and a third party on loopback, which it can make slow or dead. */
export async function startRelay(target: string) {
  const sockets = new Set<Socket>();
  const held: Socket[] = [];
  let mode: 'open' | 'silent' | 'dead' = 'open';

  function watch(socket: Socket) {
    sockets.add(socket);
    return socket
      .on('error', () => {})
      .on('close', () => sockets.delete(socket));
  }
  function take(socket: Socket) {
    if (mode === 'dead') socket.resetAndDestroy();
    else if (mode === 'silent') held.push(socket);
    else if (!socket.destroyed) {
      const onward = watch(connect(Number(new URL(target).port), '127.0.0.1'));
      socket.pipe(onward).pipe(socket);
    }
  }
  const server = createServer(socket => take(watch(socket)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const cut = () => sockets.forEach(socket => socket.destroy());
  onTestFinished(() => {
    cut();
    server.close();
  });

  const url = new URL(target);
  url.port = String((server.address() as AddressInfo).port);
  return {
    url: url.href,
    /** Waits until a connection is being kept waiting. */
    reached: () => until(() => held.length),
    /** `silent` keeps connections waiting, and `open` then lets them through. */
    set(next: typeof mode) {
      mode = next;
      const waiting = held.splice(0);
      if (mode === 'open') waiting.forEach(take);
      else cut();
    },
  };
}

/** Replaces part of an object until the test ends. */
export function replace<Whole extends object>(
  whole: Whole,
  parts: Partial<Whole>,
) {
  const before = { ...whole };
  Object.assign(whole, parts);
  onTestFinished(() => void Object.assign(whole, before));
}
