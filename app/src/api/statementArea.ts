import type { Area } from './areas';
import { fetchIfOld } from './cache';
import { statementQuery } from './statement';

export default {
  fetchAheadForService: ({ serviceNumber }) =>
    fetchIfOld(statementQuery(serviceNumber)),
} satisfies Area;
