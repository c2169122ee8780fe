import { withCheckDigit } from '@electricity-bill/domain/core/identifiers';
import { DAY, MINUTE } from '@electricity-bill/domain/core/time';
import { beforeEach, expect, test } from 'vitest';
import type { Customer } from '../../support/driver';
import { pastFault, publishCut, publishFault } from '../../support/supply';
import { useWorld } from '../../support/useWorld';

const world = await useWorld();
const NOON = Date.parse('2027-07-20T12:00:00-04:00');
let home: string;
let customer: Customer;

const supply = (service = home) => customer.get(`/services/${service}/supply`);

beforeEach(async () => {
  await world.setClock(NOON);
  home = await world.addService({ commune: 'Ñuñoa', feeder: 'F1' });
  customer = await world.signIn([home]);
});

test('a part is restored in its own terms, and no later update undoes it', async () => {
  const dark = await world.addService({ commune: 'Ñuñoa', feeder: 'F2' });
  const elsewhere = await world.addService({ commune: 'Macul', feeder: 'F1' });
  await world.addService({ commune: 'Macul', feeder: 'F9' });
  customer = await world.signIn([home, dark, elsewhere]);
  const states = async () =>
    (await Promise.all([home, dark, elsewhere].map(supply))).map(
      status => status.state,
    );
  const missing = withCheckDigit(999_999);
  const fault = await publishFault(world, [], {
    area: {
      communes: ['ñuñoa', 'Atlántida'],
      feeders: ['F7'],
      services: [home.replace('-', ''), missing, 'x'],
    },
  });
  expect(fault.reply).toMatchObject({
    matched: 2,
    unmatched: {
      services: [missing, 'x'],
      feeders: ['F7'],
      communes: ['Atlántida'],
    },
  });

  await fault.restore({ area: { feeders: ['F1', 'F9'] } });
  expect(fault.reply).toMatchObject({
    state: 'open',
    matched: 1,
    waiting: 1,
    unmatched: { feeders: ['F9'] },
  });
  expect(await states()).toEqual(['restored', 'fault', 'normal']);
  expect((await supply()).interruptions[0].timeline[0].event).toBe('restored');
  await fault.update({ area: { feeders: ['F2'] } });
  expect(await states()).toEqual(['restored', 'fault', 'normal']);
  await fault.update({ area: { feeders: ['F1', 'F2'] } });
  expect(await states()).toEqual(['restored', 'fault', 'fault']);
  expect(fault.reply).toMatchObject({ matched: 3, waiting: 2 });

  await world.advanceClock(2 * DAY);
  expect(await states()).toEqual(['normal', 'fault', 'fault']);
  await fault.restore({ area: { feeders: ['F1'], services: [dark] } });
  expect(fault.reply).toMatchObject({ state: 'restored', waiting: 0 });
  expect(await states()).toEqual(['normal', 'restored', 'restored']);
});

test('twelve months of history come from imports and from what ended here', async () => {
  const old = pastFault([home], NOON - 400 * DAY);
  const winter = pastFault([], NOON - 30 * DAY, {
    area: { feeders: ['F1'], communes: ['Ñuñoa'] },
  });
  const running = await publishFault(world, [home]);
  const records = [
    old,
    winter,
    pastFault([home], NOON + DAY),
    pastFault([home], NOON - DAY, { id: running.id }),
  ];
  expect(await world.office.post('/interruptions', records)).toMatchObject({
    accepted: 2,
    rejected: [
      { index: 2, code: 'INVALID_INPUT' },
      { index: 3, code: 'ID_CONFLICT' },
    ],
  });
  await world.load('interruptions', [old, { ...winter, cause: 'Nieve' }]);
  await (await publishCut(world, [home])).cancel();
  const unconfirmed = await publishCut(world, [home]);
  await world.advanceClock(45 * MINUTE);
  await running.restore();
  await world.advanceClock(5 * DAY);

  const history = await customer.all(`/services/${home}/interruptions`, 1);
  expect(history).toMatchObject([
    { id: unconfirmed.id },
    { id: running.id, minutes: 45 },
    { id: winter.id, minutes: 120, cause: 'Nieve' },
  ]);
  expect(history[0].restoredAt).toBeUndefined();
});

test('bad input is refused, and a long list of services is not', async () => {
  const fault = await publishFault(world, [home]);
  const attempt = (changes: Record<string, unknown>) =>
    world.office.outcome('PUT', fault.path, fault.with(changes));
  for (const changes of [
    { area: {} },
    { area: { communes: ['a\0'] } },
    { area: { feeders: Array(5001).fill('F') } },
    { kind: 'scheduledCut' },
    { kind: 'scheduledCut', endsAt: NOON + DAY, shortNotice: true },
    { startsAt: '2027-07-20 12:00' },
  ])
    expect(await attempt(changes)).toBe('400 INVALID_INPUT');
  expect(await attempt({ estimatedRestore: null, cause: null })).toBe('200');
  for (const step of ['restoration', 'cancellation'])
    expect(
      await world.office.outcome('POST', `/interruptions/none/${step}`),
    ).toBe('404 NOT_FOUND');
  const stranger = await world.signIn();
  for (const route of ['supply', 'interruptions'])
    expect(await stranger.outcome('GET', `/services/${home}/${route}`)).toBe(
      '404 NOT_FOUND',
    );

  const services = Array.from({ length: 100_000 }, (_, i) =>
    withCheckDigit(100_000_000 + i),
  );
  await fault.restore({ area: { services: [...services, home] } });
  expect(fault.reply).toMatchObject({ matched: 1, state: 'restored' });
  expect(fault.reply.unmatched.services).toHaveLength(100_000);
});
