import { Refusal } from '@electricity-bill/domain/core/errors';
import { toIso } from '@electricity-bill/domain/core/time';
import type {
  Device,
  DeviceRequest,
} from '@electricity-bill/domain/notifications/schemas';
import { desc, eq } from 'drizzle-orm';
import type { Session } from '../accounts/sessions';
import { sessions } from '../accounts/tables';
import type { Context } from '../infra/context';
import type { Db } from '../infra/database/sql';
import { devices } from './tables';

function presentDevice(
  userId: number,
  { pushToken, platform, updatedAt }: DeviceRequest & { updatedAt: number },
): Device {
  return {
    userId: String(userId),
    pushToken,
    platform,
    updatedAt: toIso(updatedAt),
  };
}

/** A session has one device, which ends with it. */
export function registerDevice(
  { db, now }: Context,
  { userId, tokenHash }: Session,
  request: DeviceRequest,
): Promise<Device> {
  const fields = { ...request, updatedAt: now() };
  return db.transaction(async tx => {
    const [session] = await tx
      .select()
      .from(sessions)
      .where(eq(sessions.tokenHash, tokenHash))
      .for('key share');
    if (!session) throw new Refusal('UNAUTHORIZED', 'Sign in again.');
    await tx
      .insert(devices)
      .values({ tokenHash, ...fields })
      .onConflictDoUpdate({ target: devices.tokenHash, set: fields });
    return presentDevice(userId, fields);
  });
}

export async function listDevices(db: Db, userId: number): Promise<Device[]> {
  const found = await db
    .select()
    .from(devices)
    .innerJoin(sessions, eq(sessions.tokenHash, devices.tokenHash))
    .where(eq(sessions.userId, userId))
    .orderBy(desc(devices.updatedAt));
  return found.map(row => presentDevice(userId, row.devices));
}
