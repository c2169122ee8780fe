import type { BillRecord } from '@electricity-bill/domain/billing/records';
import type {
  Correction,
  PaymentFact,
} from '@electricity-bill/domain/books/facts';
import {
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { instant, pesos } from '../infra/database/columns';

// These tables have no foreign keys: every write first locks the service's `balances` row,
// which proves that the service exists, and a check for each row would slow imports.

/** What Home shows of a service's books, rewritten in the transaction that changes them. */
export const balances = pgTable('balances', {
  serviceNumber: text().primaryKey(),
  balanceClp: pesos().notNull(),
  creditClp: pesos().notNull(),
  dueDate: date(),
  lastBilledClp: pesos(),
});

/** The columns repeat what the books need of the record, so that balancing never opens it. */
export const bills = pgTable(
  'bills',
  {
    id: text().primaryKey(),
    serviceNumber: text().notNull(),
    period: text().notNull(),
    issueDate: date().notNull(),
    dueDate: date().notNull(),
    amountClp: pesos().notNull(),
    previousBalanceClp: pesos().notNull(),
    corrections: jsonb().$type<Correction[]>().notNull().default([]),
    /** Changes with each PDF that the company uploads. */
    pdfVersion: text(),
    record: jsonb().$type<BillRecord>().notNull(),
  },
  table => [index().on(table.serviceNumber)],
);

/** Money that arrived. A card payment has a row here only once it is paid. */
export const receipts = pgTable(
  'receipts',
  {
    id: text().notNull(),
    source: text().$type<PaymentFact['source']>().notNull(),
    serviceNumber: text().notNull(),
    /** 0 once an outside payment has turned out to be one of our card payments. */
    amountClp: pesos().notNull(),
    method: text().notNull(),
    paidAt: instant().notNull(),
    billIds: text().array().notNull(),
    buyOrder: text(),
    corrections: jsonb().$type<Correction[]>().notNull().default([]),
    reversedAt: instant(),
  },
  table => [
    primaryKey({ columns: [table.id, table.source] }),
    index().on(table.serviceNumber, table.paidAt),
  ],
);
