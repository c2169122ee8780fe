import { focusManager, onlineManager } from '@tanstack/react-query';
import { removeAllPhotos } from '../../platform/photoFiles';
import type { Area } from '../areas';
import { fetchIfOld } from '../cache';
import { reportsQuery } from '../reports';
import { countDrafts } from './drafts';
import { isTextIn, isWaiting } from './items';
import { sendQueue, stopRetrying } from './send';
import { readQueue } from './store';

export default {
  fetchAhead: () => fetchIfOld(reportsQuery),
  whileSignedIn() {
    sendQueue();
    const stops = [
      onlineManager.subscribe(online => online && sendQueue()),
      focusManager.subscribe(inFront => inFront && sendQueue()),
      stopRetrying,
    ];
    return () => stops.forEach(stop => stop());
  },
  onBackgroundWake: sendQueue,
  async countUnsent(session) {
    const unsent = (await readQueue(session)).filter(
      item => isWaiting(item) || !isTextIn(item),
    );
    return unsent.length + (await countDrafts(session));
  },
  onSignOut: ({ userId }) => removeAllPhotos(userId),
} satisfies Area;
