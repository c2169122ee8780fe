import type { Told } from '@electricity-bill/domain/supply/news';
import type {
  Interruption,
  TimelineEntry,
} from '@electricity-bill/domain/supply/schemas';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { instant } from '../infra/database/columns';
import type { Task } from './tasks';

export const interruptions = pgTable(
  'interruptions',
  {
    /** Small, because a storm writes it to a million rows of the audience. */
    serial: integer().primaryKey().generatedAlwaysAsIdentity(),
    id: text().notNull().unique(),
    /** Counts the changes. Areas and notices are versioned by it. */
    revision: integer().notNull(),
    /** What customers read, ready to send. The four instants below repeat it for SQL. */
    shown: json().$type<Interruption>().notNull(),
    timeline: json().$type<TimelineEntry[]>().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant(),
    restoredAt: instant(),
    cancelledAt: instant(),
    lastPartRestoredAt: instant(),
    shownUntil: instant().notNull(),
    asOf: instant().notNull(),
    matched: integer().notNull(),
    waiting: integer().notNull(),
  },
  table => [index().on(table.shownUntil)],
);

/** A row for each spell in which a service, feeder or commune is named. `keys.ts` gives the form of `key`. */
export const interruptionAreas = pgTable(
  'interruption_areas',
  {
    interruption: integer().notNull(),
    key: text().notNull(),

    addedIn: integer().notNull(),
    removedIn: integer(),
    /** Lets a status read skip the history, however long it grows. */
    shownUntil: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.interruption, table.key, table.addedIn] }),
    index().on(table.key, table.shownUntil),
  ],
);

export const restoredParts = pgTable(
  'restored_parts',
  {
    interruption: integer().notNull(),
    key: text().notNull(),
    revision: integer().notNull(),
    restoredAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.interruption, table.key, table.revision] }),
  ],
);

/** How many services each commune has on each feeder, so that publishing counts none of them. */
export const serviceTallies = pgTable(
  'service_tallies',
  {
    communeKey: text().notNull(),
    /** Empty for services with no feeder. */
    feeder: text().notNull(),
    services: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.communeKey, table.feeder] }),
    index().on(table.feeder),
  ],
);

/** Users who got the same first notice have been told the same ever since. */
export const cohorts = pgTable(
  'cohorts',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    interruption: integer().notNull(),
    joinedIn: integer().notNull(),
    /** Within one revision, an estimate is told only until it passes. */
    joinedWithEstimate: boolean().notNull(),
    told: json().$type<Told>().notNull(),
  },
  table => [
    unique('one_cohort').on(
      table.interruption,
      table.joinedIn,
      table.joinedWithEstimate,
    ),
  ],
);

/**
 * Who has been told of an interruption and awaits its end. There are no foreign keys,
 * which would be checked row by row: delivery skips a row whose link is gone.
 */
export const audience = pgTable(
  'audience',
  {
    interruption: integer().notNull(),
    userId: integer().notNull(),
    cohort: integer().notNull(),
    serviceNumber: text().notNull(),
  },
  table => [
    primaryKey({
      columns: [table.interruption, table.serviceNumber, table.userId],
    }),
  ],
);

/** Notices still to be handed out. The tasks of one lane run in the order of their ids. */
export const fanOutTasks = pgTable(
  'fan_out_tasks',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    lane: text().notNull(),
    task: json().$type<Task>().notNull(),
    /** Rises with each chunk of an update, and the lowest goes first. */
    turn: integer().notNull(),
  },
  table => [index().on(table.lane, table.id), index().on(table.turn, table.id)],
);

export const generalNotices = pgTable('general_notices', {
  id: text().primaryKey(),
  /** Tells a repeat from another notice under the same id. */
  digest: text().notNull(),
});
