import { Refusal } from '@electricity-bill/domain/core/errors';
import type { Area, Routes } from '../infra/area';
import { pruneSignIns, vacuumEmbedded } from './housekeeping';

const publicRoutes: Routes = (api, context) => {
  api.get(
    '/health',
    { schema: { summary: 'Whether the process answers' } },
    async () => ({ status: 'ok' }),
  );

  api.get(
    '/ready',
    { schema: { summary: 'Whether this instance can take requests' } },
    async () => {
      await context.prepared('ready', 'select 1', []).catch(() => {
        throw new Refusal('UNAVAILABLE', 'The database does not answer.');
      });
      return { status: 'ok' };
    },
  );
};

export const operations: Area = {
  publicRoutes,
  duties: [pruneSignIns, vacuumEmbedded],
};
