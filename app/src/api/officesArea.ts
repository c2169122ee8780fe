import type { Area } from './areas';
import { queryClient } from './cache';
import { officesQuery } from './offices';

export default {
  fetchAhead: () => queryClient.fetchQuery(officesQuery),
} satisfies Area;
