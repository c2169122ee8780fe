import { onlineManager } from '@tanstack/react-query';
import { startCrashReports } from './api/crashReports';
import { cachedServices } from './api/services';
import { restoreSession, useSession } from './api/session';
import { afterFirstDraw } from './navigation/firstDraw';

async function finishSigningOut(): Promise<void> {
  if (!onlineManager.isOnline() || (await restoreSession())) return;
  await (await import('./api/account')).revokeEndedToken();
}

/** Starts all that runs beside the screens, most of it once the first one has drawn. */
export function startBackgroundWork(): void {
  // The storage is read while React mounts. App asks again, and shows any failure.
  restoreSession().catch(console.warn);
  afterFirstDraw(startCrashReports);
  afterFirstDraw(async () =>
    (await import('./api/connection')).watchConnection(),
  );
  afterFirstDraw(finishSigningOut);
  onlineManager.subscribe(finishSigningOut);

  const follow = ({ session } = useSession.getState()): void => {
    if (!session) return;
    const known = cachedServices();
    afterFirstDraw(async () =>
      (await import('./api/signedInWork')).workWhileSignedIn(session, known),
    );
  };
  useSession.subscribe(follow);
  follow();
}
