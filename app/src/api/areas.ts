import { sum } from '@electricity-bill/domain/core/numbers';
import type { LinkedService } from '@electricity-bill/domain/services/schemas';
import type { Session } from './session';

/** What a part of the app does apart from its screens. None of it needs React. */
export interface Area {
  /** Fetches what must open offline, with `fetchIfOld`. Called for one service at a time. */
  fetchAheadForService?(service: LinkedService): Promise<unknown>;
  /** The same, for what belongs to no service. */
  fetchAhead?(): Promise<unknown>;
  /** Starts after the first screen has drawn. Returns how to stop, on a sign-out or a 401. */
  whileSignedIn?(session: Session): () => void;
  /** Runs when the system wakes the app in the background, for a few seconds and with no screens. */
  onBackgroundWake?(session: Session): Promise<unknown>;
  /** Clears what lies outside `userStorage`, such as files and reminders. Not called on a 401. */
  onSignOut?(session: Session): Promise<unknown>;
  /** How many items a sign-out would lose. */
  countUnsent?(session: Session): Promise<number>;
}

const AREAS: (() => Promise<{ default: Area }>)[] = [
  () => import('./accountArea'),
  () => import('./inbox/inboxArea'),
  () => import('./queue/queueArea'),
  () => import('./supplyArea'),
  () => import('./billsArea'),
  () => import('./officesArea'),
  () => import('./statementArea'),
];

export function loadAreas(): Promise<Area[]> {
  return Promise.all(AREAS.map(async load => (await load()).default));
}

export async function countUnsent(session: Session): Promise<number> {
  const areas = await loadAreas();
  return sum(
    await Promise.all(areas.map(area => area.countUnsent?.(session) ?? 0)),
  );
}
