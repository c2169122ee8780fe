import type { Area } from './areas';
import { keepOnlyPdfsOf, removeAllPdfs } from './billPdfs';
import { billsQuery } from './bills';
import { BOOKS_STALE_TIME, queryClient } from './cache';
import { cachedServices } from './services';
import { currentSession } from './session';

export default {
  fetchAheadForService: ({ serviceNumber }) =>
    queryClient.fetchInfiniteQuery({
      ...billsQuery(serviceNumber),
      staleTime: BOOKS_STALE_TIME,
    }),
  // This follows each refresh of the services, which is when one is found to be unlinked.
  async fetchAhead() {
    const session = currentSession();
    const linked = cachedServices().map(service => service.serviceNumber);
    if (session) await keepOnlyPdfsOf(session.userId, linked);
  },
  onSignOut: ({ userId }) => removeAllPdfs(userId),
} satisfies Area;
