import { SECOND } from '@electricity-bill/domain/core/time';
import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';
import type { Api } from '../infra/area';
import { requireBackofficeKey } from '../infra/backofficeKey';
import type { Context } from '../infra/context';

/** Times every route added after it, and serves this instance's figures to Prometheus. */
export function addMetrics(app: Api, context: Context): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from a request to the end of its reply',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [registry],
  });

  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    durations.observe(
      { method, route: routeOptions.url ?? 'none', status: reply.statusCode },
      reply.elapsedTime / SECOND,
    );
    done();
  });

  app.get(
    '/metrics',
    { onRequest: requireBackofficeKey(context) },
    async (_request, reply) =>
      reply.type(registry.contentType).send(await registry.metrics()),
  );
}
