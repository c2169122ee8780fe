import { DEMO_OFFICES } from '@electricity-bill/sandbox/demo/offices';
import { expect, test } from 'vitest';
import { useWorld } from '../../support/useWorld';

const world = await useWorld();
const [arica, antofagasta] = DEMO_OFFICES;

test('a customer pages through every imported office', async () => {
  await world.load('offices', DEMO_OFFICES);
  await world.load('offices', DEMO_OFFICES);
  const listed = await (await world.signIn()).all('/offices', 5);
  expect(listed).toHaveLength(12);
  expect(listed).toEqual(expect.arrayContaining(DEMO_OFFICES));
  expect(await world.guest.outcome('GET', '/offices')).toBe('401 UNAUTHORIZED');
});

test('an office is changed by its id, and removed when it closes', async () => {
  const moved = { ...arica, address: 'Los Cactus 9, Arica' };
  await world.load('offices', [arica, antofagasta, moved]);
  const path = `/offices/${antofagasta.id}`;
  expect(await world.office.outcome('DELETE', path)).toBe('204');
  expect(await world.office.outcome('DELETE', path)).toBe('404 NOT_FOUND');
  expect(await (await world.signIn()).all('/offices')).toEqual([moved]);
});

test('swapped or unsigned coordinates are refused', async () => {
  const { accepted, rejected } = await world.office.post('/offices', [
    { ...arica, lat: arica.lng, lng: arica.lat },
    { ...arica, lat: -arica.lat },
    { ...arica, name: 'Hanga Roa', lat: -27.15, lng: -109.43 },
  ]);
  expect(accepted).toBe(1);
  expect(rejected).toMatchObject([
    { index: 0, message: expect.stringContaining('lng: must lie in Chile') },
    { index: 1, message: expect.stringContaining('lat: must lie in Chile') },
  ]);
});
