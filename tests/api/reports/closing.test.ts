import { HOUR, MINUTE, toIso } from '@electricity-bill/domain/core/time';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { newReport } from '../../support/reports';
import { useWorld } from '../../support/useWorld';

const world = await useWorld();

const ago = (time: number) => toIso(world.context.now() - time);
const fault = (id: string, area: object) =>
  world.office.put(`/interruptions/${id}`, {
    kind: 'fault',
    area,
    startsAt: ago(3 * HOUR),
  });
const restore = (id: string, body = {}) =>
  world.office.post(`/interruptions/${id}/restoration`, body);

/** As the back office sees them, since a customer's own reading closes what is due. */
async function statuses(...reports: { id: string }[]) {
  await world.settle();
  const listed = await world.office.all('/reports');
  return reports.map(
    ({ id }) => listed.find(report => report.id === id).status,
  );
}

async function inTheDark() {
  const service = await world.addService();
  const ana = await world.signIn([service]);
  await fault('F1', { services: [service] });
  return {
    service,
    ana,
    report: (fields = {}) => ana.post('/reports', newReport(service, fields)),
  };
}

test('restoring the last running interruption closes the outage, and a new one can be opened', async () => {
  const { service, ana, report } = await inTheDark();
  await fault('F2', { communes: ['Valdivia'] });
  const [outage, incident] = [
    await report(),
    await report({ type: 'incident' }),
  ];
  await restore('F1');
  expect(await statuses(outage)).toEqual(['sent']);

  const { checkpoint } = await world.office.get('/reports');
  await restore('F2');
  expect(
    (await ana.get(`/services/${service}/supply`)).openOutage,
  ).toBeUndefined();
  expect(await statuses(outage, incident)).toEqual(['closed', 'sent']);
  expect(await world.office.all(`/reports?since=${checkpoint}`)).toMatchObject([
    { id: outage.id },
  ]);

  const stillDark = await report();
  await restore('F2');
  expect(await statuses(stillDark)).toEqual(['sent']);
});

test('an outage that arrives from a queue after the restoration is closed, and leaves a newer one open', async () => {
  const { report } = await inTheDark();
  await restore('F1', { at: ago(HOUR) });
  const newer = await report({ createdAt: ago(30 * MINUTE) });
  await world.advanceClock(72 * HOUR);
  const late = await report({ createdAt: ago(74 * HOUR) });
  expect(late).toMatchObject({
    status: 'closed',
    ticket: expect.not.stringMatching(newer.ticket),
  });
  expect(await statuses(newer)).toEqual(['sent']);
});

test('a report made after the hour that a restoration names stays open', async () => {
  const { report } = await inTheDark();
  const outage = await report();
  await restore('F1', { at: ago(HOUR) });
  expect(await statuses(outage)).toEqual(['sent']);
});

test('a partial restoration closes only its part, and a withdrawn fault closes nothing', async () => {
  const services = [
    await world.addService({ feeder: 'A' }),
    await world.addService({ feeder: 'B' }),
  ];
  const ana = await world.signIn(services);
  await fault('F1', { communes: ['Valdivia'] });
  const reports = await Promise.all(
    services.map(service => ana.post('/reports', newReport(service))),
  );
  await restore('F1', { area: { feeders: ['A'] } });
  expect(await statuses(...reports)).toEqual(['closed', 'sent']);
  await world.office.post('/interruptions/F1/cancellation');
  expect(await statuses(...reports)).toEqual(['closed', 'sent']);
});

test('withdrawing the fault that kept a restored service waiting closes its outage', async () => {
  const { service, report } = await inTheDark();
  await fault('F2', { services: [service] });
  const outage = await report();
  await restore('F1');
  await world.office.post('/interruptions/F2/cancellation');
  expect(await statuses(outage)).toEqual(['closed']);
});

test('before the background pass comes, a customer finds the outage closed and can open another', async () => {
  const { service, ana, report } = await inTheDark();
  const outage = await report();
  await restore('F1');
  await world.settle();
  const notReachedYet = () =>
    world.context.db.execute(
      sql`update reports set status = 'sent' where id = ${outage.id}`,
    );

  await notReachedYet();
  expect(await ana.all('/reports')).toMatchObject([{ status: 'closed' }]);
  await notReachedYet();
  expect(await ana.outcome('POST', '/reports', newReport(service))).toBe('200');
});

test('a report that the back office reopens is not closed again by the same restoration', async () => {
  const { report } = await inTheDark();
  const outage = await report();
  await restore('F1');
  expect(await statuses(outage)).toEqual(['closed']);
  await world.office.patch(`/reports/${outage.id}`, { status: 'inProgress' });
  expect(await statuses(outage)).toEqual(['inProgress']);
});

test('a restoration closes more reports than one batch holds', async () => {
  const { db } = world.context;
  await world.addService();
  await db.execute(sql`
    insert into services (service_number, holder_id_hash, company, address, commune, commune_key, tariff, time_zone)
    select n, '', company, address, commune, commune_key, tariff, time_zone from services, generate_series(1, 2500) n`);
  await db.execute(sql`
    insert into reports (id, service_number, type, status, description, created_at, received_at, opened_at, position)
    select gen_random_uuid(), service_number, 'outage', 'sent', '', at, at, at, nextval('feed_position')
    from services, cast(${ago(HOUR)} as timestamptz) at`);
  await fault('F1', { communes: ['Valdivia'] });
  await restore('F1');
  await world.settle();
  const listed = await world.office.all('/reports');
  expect(listed.filter(({ status }) => status === 'closed')).toHaveLength(2501);
});

test('an imported restoration closes the outage at once, on Home too', async () => {
  const service = await world.addService();
  const customer = await world.signIn([service]);
  const report = await customer.post('/reports', {
    ...newReport(service),
    createdAt: ago(2 * HOUR),
  });
  await world.load('interruptions', [
    {
      id: 'past',
      kind: 'fault',
      area: { services: [service] },
      startsAt: ago(3 * HOUR),
      restoredAt: ago(HOUR),
    },
  ]);
  const [{ supply }] = await customer.all('/services');
  expect([supply.state, supply.openOutage]).toEqual(['restored', undefined]);
  expect(await statuses(report)).toEqual(['closed']);
});
