import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Plugin } from 'vite';

/** Emits the service worker with the list of this build's files. */
export function offline(workerPath: string): Plugin {
  return {
    name: 'offline',
    enforce: 'post',
    generateBundle(_options, bundle) {
      const assets = Object.keys(bundle).filter(name => name !== 'index.html');
      const files = ['/', '/icon.svg', ...assets.map(name => `/${name}`)];
      // Asset names carry a hash of their content.
      const id = createHash('sha256').update(files.join()).digest('hex');
      this.emitFile({
        type: 'asset',
        fileName: 'service-worker.js',
        source: `const BUILD = ${JSON.stringify({ id, files })};\n${readFileSync(workerPath, 'utf8')}`,
      });
    },
  };
}
