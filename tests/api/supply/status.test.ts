import { DAY, HOUR, MINUTE, toIso } from '@electricity-bill/domain/core/time';
import { deriveStatus } from '@electricity-bill/domain/supply/status';
import { beforeEach, expect, test } from 'vitest';
import type { Customer } from '../../support/driver';
import { Outage, publishCut, publishFault } from '../../support/supply';
import { useWorld } from '../../support/useWorld';

const world = await useWorld();
const NOON = Date.parse('2027-07-20T12:00:00-04:00');
let home: string;
let customer: Customer;

const supply = (service = home) => customer.get(`/services/${service}/supply`);
const ids = (items: { id: string }[]) => items.map(item => item.id);

beforeEach(async () => {
  await world.setClock(NOON);
  home = await world.addService({ commune: 'Ñuñoa', feeder: 'F1' });
  customer = await world.signIn([home]);
});

test('a fault leads, then a cut under way, a restoration and a cut to come', async () => {
  expect(await supply()).toMatchObject({
    state: 'normal',
    estimatePassed: false,
    interruptions: [],
  });
  const toCome = await publishCut(world, [home]);
  const restored = await (await publishFault(world, [home])).restore();
  const underWay = await publishCut(world, [home], {
    startsAt: NOON - HOUR,
    endsAt: NOON + HOUR,
    shortNotice: true,
  });
  const later = await publishFault(world, [], {
    area: { feeders: ['F1'], communes: ['  NUNOA'] },
  });
  const earlier = await publishFault(world, [home], {
    startsAt: NOON - 2 * HOUR,
    cause: 'Viento',
  });

  const status = await supply();
  expect(status).toMatchObject({
    state: 'fault',
    startsAt: toIso(NOON - 2 * HOUR),
    message: 'Viento',
  });
  expect(ids(status.interruptions)).toEqual(
    ids([earlier, later, underWay, restored, toCome]),
  );
  const [onHome] = await customer.all('/services');
  expect(ids(onHome.supply.interruptions)).toEqual(ids(status.interruptions));

  await earlier.cancel();
  await later.cancel();
  expect(await supply()).toMatchObject({
    state: 'scheduledCut',
    headline: 'cutUnderWay',
  });
  expect(ids((await supply()).cancelled).sort()).toEqual(
    ids([earlier, later]).sort(),
  );
  await underWay.cancel();
  expect((await supply()).state).toBe('restored');
  await world.setClock(NOON + DAY - MINUTE);
  expect((await supply()).state).toBe('restored');
  await world.setClock(NOON + DAY + MINUTE);
  expect(await supply()).toMatchObject({
    state: 'scheduledCut',
    headline: 'cutToCome',
    cancelled: [],
  });
});

test('silence never means restored, and a cached answer moves on as the server does', async () => {
  const start = NOON + 3 * DAY;
  await publishCut(world, [home], { startsAt: start, endsAt: start + HOUR });
  const [{ supply: cached }] = await customer.all('/services');
  for (const [after, headline, estimatePassed] of [
    [-MINUTE, 'cutToCome', false],
    [MINUTE, 'cutUnderWay', false],
    [7 * HOUR - MINUTE, 'cutUnderWay', true],
    [7 * HOUR + MINUTE, 'normal', false],
    [MINUTE, 'cutUnderWay', false],
  ] as const) {
    await world.setClock(start + after);
    expect(await supply()).toMatchObject({ headline, estimatePassed });
    expect(deriveStatus(cached.interruptions, start + after)).toMatchObject({
      headline,
      estimatePassed,
    });
  }
  await publishFault(world, [home], { estimatedRestore: start + HOUR });
  await world.setClock(start + 60 * DAY);
  expect(await supply()).toMatchObject({
    state: 'fault',
    estimatePassed: true,
  });
});

test('updates replace what was said, keep the earliest start and ignore old news', async () => {
  const fault = await publishFault(world, [home], {
    startsAt: NOON,
    stage: 'possible',
    asOf: NOON,
  });
  expect((await supply()).headline).toBe('possibleFault');
  await fault.update({
    stage: 'crewOnSite',
    startsAt: NOON + MINUTE,
    estimatedRestore: NOON - HOUR,
    asOf: NOON + 2 * MINUTE,
  });
  expect((await fault.update()).reply.changed).toBe(false);
  const old = await world.office.put(
    fault.path,
    fault.with({ cause: 'Antes', asOf: NOON + MINUTE }),
  );
  expect(old.changed).toBe(false);
  expect(await supply()).toMatchObject({
    startsAt: toIso(NOON),
    estimatedRestore: toIso(NOON - HOUR),
    estimatePassed: true,
    message: '',
  });

  await fault.update({ estimatedRestore: undefined });
  expect((await supply()).estimatedRestore).toBeUndefined();
  await fault.restore({ at: NOON + DAY });
  expect((await fault.update({ cause: 'Tarde' })).reply).toMatchObject({
    changed: false,
    state: 'restored',
  });
  expect((await fault.cancel()).reply.changed).toBe(false);
  const { state, restoredAt, interruptions } = await supply();
  expect(state).toBe('restored');
  expect(Date.parse(restoredAt)).toBeLessThan(NOON + HOUR);
  expect(interruptions[0].timeline).toMatchObject([
    { event: 'restored' },
    { event: 'updated', changes: ['estimate'] },
    {
      event: 'updated',
      changes: ['stage', 'estimate'],
      estimatedRestore: toIso(NOON - HOUR),
    },
    { event: 'published', stage: 'possible' },
  ]);

  const cut = await (await publishCut(world, [home])).cancel();
  expect((await cut.update()).reply.state).toBe('cancelled');
  expect((await cut.restore()).reply.state).toBe('cancelled');
});

test('a cut needs 48 hours to be announced, widened or brought forward', async () => {
  const neighbour = await world.addService({ commune: 'Ñuñoa', feeder: 'F2' });
  const attempt = (cut: Outage, changes = {}) =>
    world.office.outcome('PUT', cut.path, cut.with(changes));
  const start = NOON + 49 * HOUR;
  const cut = await publishCut(world, [], {
    area: { communes: ['Ñuñoa'] },
    startsAt: start,
    endsAt: start + HOUR,
    shortNotice: true,
  });
  expect((await supply()).interruptions).toMatchObject([
    { urgent: false, moved: false, customersAffected: 2 },
  ]);
  await world.setClock(NOON + 2 * HOUR);
  await cut.update({
    shortNotice: false,
    area: { feeders: ['F1'] },
    endsAt: start + 2 * HOUR,
  });
  expect(await attempt(new Outage(world, cut.said))).toBe(
    '422 NOTICE_TOO_SHORT',
  );
  expect(await attempt(cut, { startsAt: start - MINUTE })).toBe(
    '422 NOTICE_TOO_SHORT',
  );
  expect(await attempt(cut, { area: { services: [home, neighbour] } })).toBe(
    '422 NOTICE_TOO_SHORT',
  );
  expect((await supply()).interruptions).toMatchObject([
    { urgent: false, moved: true, customersAffected: 1 },
  ]);
  await cut.update({ startsAt: start - HOUR, shortNotice: true });
  await cut.update({ shortNotice: undefined, cause: 'Poda' });
  expect((await supply()).interruptions).toMatchObject([
    { urgent: true, cause: 'Poda' },
  ]);
});
