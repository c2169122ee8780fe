import { HOUR } from '@electricity-bill/domain/core/time';
import { services } from '@electricity-bill/server/services/tables';
import { expect, test } from 'vitest';
import {
  COMPANY,
  type Customer,
  HOLDER,
  OTHER_HOLDER,
} from '../support/driver';
import { useWorld } from '../support/useWorld';

const world = await useWorld();

const link = (customer: Customer, serviceNumber: string, holderId = HOLDER) =>
  customer.outcome('POST', '/services', { serviceNumber, holderId });

test('a service links with its holder, both typed freely', async () => {
  await world.addService({ serviceNumber: '1234567-4' });
  const customer = await world.signIn();
  await customer.post('/services', {
    serviceNumber: '01.234.567 4',
    holderId: '111111111',
    alias: ' Casa ',
  });
  expect(await customer.all('/services')).toMatchObject([
    {
      serviceNumber: '1234567-4',
      alias: 'Casa',
      companyName: COMPANY.name,
      balanceClp: 0,
      dueDate: null,
    },
  ]);
  expect(
    JSON.stringify(await world.context.db.select().from(services)),
  ).not.toContain('11111111');
});

test('each refusal has its code, and links nothing', async () => {
  const number = await world.addService();
  const customer = await world.signIn();
  expect(await link(customer, '1234567-5')).toBe('400 INVALID_INPUT');
  expect(await link(customer, '1234567-4')).toBe('404 NOT_FOUND');
  expect(await link(customer, number, OTHER_HOLDER)).toBe('422 ID_MISMATCH');
  expect(await customer.all('/services')).toEqual([]);
  expect(await link(customer, number)).toBe('200');
  expect(await link(customer, number)).toBe('409 ALREADY_LINKED');
});

test('ten services fit, also when asked for at once', async () => {
  const numbers = [];
  for (let count = 0; count < 12; count++)
    numbers.push(await world.addService());
  const customer = await world.signIn();
  const outcomes = await Promise.all(
    numbers.map(number => link(customer, number)),
  );
  expect(
    outcomes.filter(outcome => outcome === '409 TOO_MANY_SERVICES'),
  ).toHaveLength(2);
  expect(await customer.all('/services', 3)).toHaveLength(10);
});

test('a user gets 10 failed guesses an hour, and a service 30', async () => {
  const number = await world.addService();
  for (let guessers = 0; guessers < 3; guessers++) {
    const guesser = await world.signIn();
    for (let guess = 0; guess < 10; guess++)
      expect(await link(guesser, number, OTHER_HOLDER)).toBe('422 ID_MISMATCH');
    expect(await link(guesser, '1234567-4')).toBe('429 RATE_LIMITED');
  }
  const holder = await world.signIn();
  expect(await link(holder, number)).toBe('429 RATE_LIMITED');
  await world.advanceClock(HOUR + 1000);
  expect(await link(holder, number)).toBe('200');
});

test("renaming and removing touch only one's own link", async () => {
  const number = await world.addService();
  const [first, second] = [
    await world.signIn([number]),
    await world.signIn([number]),
  ];
  expect(
    (await first.patch(`/services/${number}`, { alias: 'Parcela' })).alias,
  ).toBe('Parcela');
  await first.delete(`/services/${number}`);
  expect(await first.outcome('DELETE', `/services/${number}`)).toBe(
    '404 NOT_FOUND',
  );
  expect(await second.all('/services')).toMatchObject([
    { serviceNumber: number, alias: null },
  ]);
});

test('a new holder ends the links; the same holder typed another way does not', async () => {
  const serviceNumber = await world.addService();
  const customer = await world.signIn([serviceNumber]);
  await world.addService({
    serviceNumber,
    holderId: '11111111-1',
    address: 'Los Notros 46',
    feeder: null,
  });
  expect(await customer.all('/services')).toMatchObject([
    { address: 'Los Notros 46' },
  ]);
  await world.addService({ serviceNumber, holderId: OTHER_HOLDER });
  expect(await customer.all('/services')).toEqual([]);
  expect(await link(customer, serviceNumber)).toBe('422 ID_MISMATCH');
});

test('an import keeps the good records and names the others', async () => {
  const taken = await world.addService();
  await world.load('companies', [{ ...COMPANY, id: 'norte' }]);
  const good = {
    serviceNumber: '1234567-4',
    holderId: HOLDER,
    company: 'norte',
    address: 'Uno 1',
    commune: 'Arica',
    tariff: 'BT1',
  };
  const records = [
    { ...good, serviceNumber: taken },
    good,
    { ...good, company: 'este' },
    { ...good, holderId: '1-1' },
    7,
  ];
  expect(await world.office.post('/services', records)).toMatchObject({
    accepted: 1,
    rejected: [
      { index: 0, code: 'ID_CONFLICT' },
      { index: 2, code: 'NOT_FOUND' },
      {
        index: 3,
        code: 'INVALID_INPUT',
        message: expect.stringMatching(/^holderId/),
      },
      { index: 4, code: 'INVALID_INPUT' },
    ],
  });
});

test('customers who ask at the same moment each get their own services, newest first', async () => {
  const customers = [];
  for (const count of [2, 0, 1, 3]) {
    const numbers = [];
    while (numbers.length < count) numbers.push(await world.addService());
    customers.push({
      numbers: numbers.toReversed(),
      client: await world.signIn(numbers),
    });
  }
  const asked = Array.from({ length: 20 }, () => customers).flat();
  const answers = await Promise.all(
    asked.map(({ client }) =>
      world.sandbox.server.app.inject({
        url: '/v1/services',
        headers: { authorization: `Bearer ${client.token}` },
      }),
    ),
  );
  expect(
    answers.map(answer =>
      answer.json().items.map(service => service.serviceNumber),
    ),
  ).toEqual(asked.map(({ numbers }) => numbers));
});
