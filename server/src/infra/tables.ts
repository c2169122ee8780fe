import { index, pgSequence, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './database/columns';

/** What the hourly limits count, so that they hold across instances. */
export const attempts = pgTable(
  'attempts',
  { key: text().notNull(), at: instant().notNull() },
  table => [index().on(table.key, table.at)],
);

export const feedPosition = pgSequence('feed_position');
