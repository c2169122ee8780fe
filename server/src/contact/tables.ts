import type { Category } from '@electricity-bill/domain/contact/limits';
import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../infra/database/columns';
import { services } from '../services/tables';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    userId: integer().references(() => users.id, { onDelete: 'set null' }),
    serviceNumber: text()
      .notNull()
      .references(() => services.serviceNumber),
    category: text().$type<Category>().notNull(),
    body: text().notNull(),
    createdAt: instant().notNull(),
    position: bigint({ mode: 'number' }).notNull(),
  },
  table => [index().on(table.userId), index().on(table.position)],
);
