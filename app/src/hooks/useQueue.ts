import { useEffect } from 'react';
import type { QueueItem } from '../api/queue/items';
import { readQueue, useQueueState } from '../api/queue/store';
import { useSession } from '../api/session';

const NONE: QueueItem[] = [];

/** The signed-in user's unsent and refused items, oldest first. */
export function useQueue(): QueueItem[] {
  const session = useSession(state => state.session);
  useEffect(() => {
    if (session) readQueue(session).catch(console.warn);
  }, [session]);
  return useQueueState(state =>
    state.session === session ? state.items : NONE,
  );
}
