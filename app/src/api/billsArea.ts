import type { Area } from './areas';
import { billsQuery } from './bills';
import { AHEAD_STALE_TIME, queryClient } from './cache';

export default {
  fetchAheadForService: ({ serviceNumber }) =>
    queryClient.fetchInfiniteQuery({
      ...billsQuery(serviceNumber),
      staleTime: AHEAD_STALE_TIME,
    }),
} satisfies Area;
