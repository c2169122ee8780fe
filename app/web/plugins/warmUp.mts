import type { Plugin } from 'vite';

/** The browser is slow to open its database, and idle while the app's script loads. */
const SCRIPT = 'indexedDB.databases()';

export function warmUp(): Plugin {
  return {
    name: 'warm-up',
    transformIndexHtml: () => [
      { tag: 'script', injectTo: 'body', children: SCRIPT },
    ],
  };
}
