import { loadAreas } from './areas';
import { restoreSession } from './session';

/** What the app does when the system wakes it. The areas run side by side, so an upload holds up no alert. */
export async function wake(): Promise<void> {
  const session = await restoreSession();
  if (!session) return;
  const areas = await loadAreas();
  await Promise.allSettled(
    areas.map(async area => area.onBackgroundWake?.(session)),
  );
}
