import { DAY } from '@electricity-bill/domain/core/time';
import { usePreferences } from '../config/preferences';
import { sendLanguage } from './account';
import type { Area } from './areas';
import { fetchIfOld } from './cache';
import { api } from './client';
import { adoptStoredTimeZones, TIME_ZONES_KEY } from './timeZones';

export default {
  async fetchAhead() {
    // This also delivers a language that was chosen with no network.
    await sendLanguage();
    await fetchIfOld(
      { queryKey: TIME_ZONES_KEY, queryFn: () => api.get('/time-zones') },
      7 * DAY,
    );
    adoptStoredTimeZones();
  },
  whileSignedIn: () =>
    usePreferences.subscribe((preferences, before) => {
      if (preferences.language !== before.language)
        sendLanguage().catch(console.warn);
    }),
} satisfies Area;
