import { doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';

export const offices = pgTable('offices', {
  id: text().primaryKey(),
  name: text().notNull(),
  address: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  hours: text().notNull(),
  phone: text().notNull(),
});
