import { loadAreas } from './areas';
import { isTemporary } from './errors';
import { oneAtATime } from './oneAtATime';
import { useSelection } from './selection';
import { cachedServices } from './services';
import { currentSession } from './session';

async function fetchEverything(): Promise<void> {
  const session = currentSession();
  const areas = await loadAreas();
  const selected = useSelection.getState().serviceNumber;
  const services = [...cachedServices()].sort(
    (a, b) =>
      Number(b.serviceNumber === selected) -
      Number(a.serviceNumber === selected),
  );
  const steps = [
    ...services.flatMap(service =>
      areas.map(area => () => area.fetchAheadForService?.(service)),
    ),
    ...areas.map(area => () => area.fetchAhead?.()),
  ];
  for (const step of steps) {
    if (!session || session !== currentSession()) return;
    try {
      await step();
    } catch (error) {
      // A struggling server or signal is left alone until the next round.
      if (isTemporary(error)) return;
    }
  }
}

/**
 * Fetches what must open offline, one step at a time and the selected service first.
 * Calls made during a round share one more round.
 */
export const fetchAhead = oneAtATime(() =>
  fetchEverything().catch(console.warn),
);
