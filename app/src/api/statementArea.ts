import type { Area } from './areas';
import { BOOKS_STALE_TIME, fetchIfOld } from './cache';
import { statementQuery } from './statement';

export default {
  fetchAheadForService: ({ serviceNumber }) =>
    fetchIfOld(statementQuery(serviceNumber), BOOKS_STALE_TIME),
} satisfies Area;
