import { errorReply } from '@electricity-bill/domain/core/lists';
import { expect, test } from 'vitest';
import { useWorld } from '../../support/useWorld';
import { callRoute, isDescribed, type RawCall, readOpenApi } from './calls';
import { type Call, classifyRoutes, endsSession } from './routes';
import {
  BROKEN_BODIES,
  forgeCursors,
  ODD_HEADERS,
  spoil,
  spoilParameter,
} from './wrongValues';

const world = await useWorld();

/** A repeated id is answered from what is stored, so each body takes the id of a new call. */
function withFreshId(wrong: any, right: any, fresh: any): unknown {
  if (Array.isArray(wrong) && Array.isArray(right) && wrong.length > 0)
    return [withFreshId(wrong[0], right[0], fresh[0]), ...wrong.slice(1)];
  return right?.id && wrong?.id === right.id
    ? { ...wrong, id: fresh.id }
    : wrong;
}

function* wrongCalls(
  route: string,
  { parameters = [], requestBody }: any,
  call: () => Call,
): Generator<RawCall> {
  for (const { name, in: place, schema } of parameters) {
    for (const value of spoilParameter(schema)) {
      const right = call();
      if (place === 'path')
        yield { ...right, params: { ...right.params, [name]: value } };
      else if (place === 'header') yield { headers: { [name]: value } };
      else yield { ...right, query: `${name}=${value}` };
    }
    if (place === 'query') yield { ...call(), query: `${name}=1&${name}=2` };
  }
  const [content] = Object.values<any>(requestBody?.content ?? {});
  const { body: right } = call();
  for (const wrong of content ? spoil(content.schema, right) : []) {
    const fresh = call();
    yield { ...fresh, body: withFreshId(wrong, right, fresh.body) };
  }
  for (const [type, raw] of route.startsWith('GET') ? [] : BROKEN_BODIES)
    yield { ...call(), raw, headers: { 'content-type': type } };
  for (const headers of ODD_HEADERS) yield { ...call(), headers };
}

test('no wrong input makes any route, or the work that it leaves, fail', async () => {
  const { operations } = await readOpenApi(world);
  const { routes, owner } = await classifyRoutes(world);
  const failures: string[] = [];
  const statuses = new Set<number>();

  let { token } = owner;
  for (const [route, [access, call = () => ({})]] of Object.entries(routes)) {
    const operation = operations.get(route);
    if (!operation) continue;
    const key = access === 'office' ? world.office.token : token;
    async function attempt(wrong: RawCall) {
      const reply = await callRoute(world, route, key, wrong);
      const { status, type, text } = reply;
      statuses.add(status);
      // An address that is no route's is refused as JSON, also beside the gateway's pages.
      const isProper =
        status >= 400 && type === 'application/json'
          ? status < 500 && errorReply.safeParse(JSON.parse(text)).success
          : isDescribed(operation, reply);
      if (!isProper)
        failures.push(
          `${route} gave ${status} for ${JSON.stringify(wrong).slice(0, 400)}`,
        );
      return reply;
    }

    for (const wrong of wrongCalls(route, operation, call))
      await attempt(wrong);
    if (operation.parameters?.some(({ name }: any) => name === 'cursor')) {
      const { text } = await attempt({ ...call(), query: 'limit=1' });
      for (const cursor of forgeCursors(JSON.parse(text).next))
        await attempt({ ...call(), query: `cursor=${cursor}` });
    }
    if (endsSession(route)) ({ token } = await world.signIn());
  }

  await world.settle();
  expect(failures).toEqual([]);
  expect(world.logs.filter(line => JSON.parse(line).level >= 50)).toEqual([]);
  expect([...statuses]).toEqual(expect.arrayContaining([200, 400, 404, 409]));
}, 300_000);
