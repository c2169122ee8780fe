import { usePreferences } from '../config/preferences';
import { sendLanguage } from './account';
import type { Area } from './areas';

export default {
  // This also delivers a language that was chosen with no network.
  fetchAhead: sendLanguage,
  whileSignedIn: () =>
    usePreferences.subscribe((preferences, before) => {
      if (preferences.language !== before.language)
        sendLanguage().catch(console.warn);
    }),
} satisfies Area;
