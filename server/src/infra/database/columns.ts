import { toIso } from '@electricity-bill/domain/core/time';
import { customType } from 'drizzle-orm/pg-core';

/** Milliseconds in code. Raw SQL and placeholders skip this mapping: give them `toIso(…)`. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: toIso,
  fromDriver: Date.parse,
});

export const pesos = customType<{ data: number }>({
  dataType: () => 'bigint',
  fromDriver: Number,
});
