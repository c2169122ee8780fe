import { date, pgTable, text } from 'drizzle-orm/pg-core';
import { pesos } from '../infra/database/columns';

/** What Home shows of a service's books, rewritten in the transaction that changes them. */
export const balances = pgTable('balances', {
  serviceNumber: text().primaryKey(),
  balanceClp: pesos().notNull(),
  creditClp: pesos().notNull(),
  dueDate: date(),
  lastBilledClp: pesos(),
});
