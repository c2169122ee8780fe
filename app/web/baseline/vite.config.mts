import { join } from 'node:path';
import { defineConfig } from 'vite';
import { eagerCompile } from '../plugins/eagerCompile.mts';
import { offline } from '../plugins/offline.mts';
import app from '../vite.config.mts';

/** The app's own page and build settings, around another entry and with none of its additions to the page. */
export default defineConfig({
  ...app,
  plugins: [
    {
      name: 'baseline-entry',
      enforce: 'pre',
      resolveId: (id, importer) =>
        id === './main.tsx' && importer?.endsWith('index.html')
          ? join(import.meta.dirname, id)
          : null,
    },
    eagerCompile(),
    offline(join(import.meta.dirname, '../serviceWorker.js')),
  ],
});
