import { factColumns } from '@electricity-bill/server/billing/facts';
import { rows } from '@electricity-bill/server/infra/database/sql';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { aBillDueIn, aPayment } from '../../support/bills';
import { useWorld } from '../../support/useWorld';

const world = await useWorld();

test('the books are read by index even while statistics say that the tables are tiny', async () => {
  const { db } = world.context;
  const serviceNumber = await world.addService();
  await world.load('bills', [aBillDueIn(serviceNumber, 5)]);
  await world.load('payments', [aPayment(serviceNumber, 1000)]);
  await db.execute(sql`analyze bills, receipts`);
  const plan = JSON.stringify(
    await rows(db, sql.raw(`explain select ${factColumns()} from services s`)),
  );
  expect(plan).toContain('receipts');
  expect(plan).not.toMatch(/Seq Scan on (bills|receipts)/);
});
