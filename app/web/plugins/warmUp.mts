import type { Plugin } from 'vite';

/** The browser is slow to open its time zones and its database, and idle while the app's script loads. */
const SCRIPT = `indexedDB.databases();new Intl.DateTimeFormat('en-GB',{timeZone:'America/Santiago',hour:'2-digit'})`;

export function warmUp(): Plugin {
  return {
    name: 'warm-up',
    transformIndexHtml: () => [
      { tag: 'script', injectTo: 'body', children: SCRIPT },
    ],
  };
}
