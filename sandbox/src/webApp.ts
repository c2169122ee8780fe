import { fileURLToPath } from 'node:url';
import type { Api } from '@electricity-bill/server/infra/area';
import serveStatic from '@fastify/static';

const BUILD = fileURLToPath(new URL('../../app/dist', import.meta.url));

/** Serves the app's browser build at `/`. */
export async function addWebApp(app: Api): Promise<void> {
  await app.register(serveStatic, { root: BUILD, preCompressed: true });
}
