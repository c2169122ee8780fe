import { buildApp } from './app';
import { AREAS } from './areas';
import type { Api } from './infra/area';
import { type Context, openContext, type Surroundings } from './infra/context';
import { startSchedule } from './infra/schedule';
import { requireSameSecret } from './operations/secretCheck';

export interface Server {
  app: Api;
  context: Context;
  /** Starts the background work and listens. Gives the address. */
  listen(): Promise<string>;
  /** Finishes the requests and duties under way, then lets go of everything. */
  close(): Promise<void>;
}

export async function createServer(
  surroundings: Surroundings,
  extend?: (app: Api) => void,
): Promise<Server> {
  const context = await openContext(surroundings, AREAS);
  await requireSameSecret(context).catch(async (error: unknown) => {
    await context.close();
    throw error;
  });
  const app = await buildApp(context, extend);
  let stopSchedule: (() => Promise<void>) | undefined;
  return {
    app,
    context,
    async listen() {
      stopSchedule = await startSchedule(context);
      return app.listen({
        port: context.settings.PORT,
        host: context.settings.HOST,
      });
    },
    async close() {
      await Promise.all([app.close(), stopSchedule?.()]);
      await context.close();
    },
  };
}
