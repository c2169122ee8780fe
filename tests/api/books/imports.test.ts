import { describe, expect, test } from 'vitest';
import { aBill, aPayment, aRunOfBills } from '../../support/bills';
import { POSTGRES } from '../../support/database';
import type { Customer } from '../../support/driver';
import { useWorld } from '../../support/useWorld';

const world = await useWorld();

async function aCustomer(now = '2026-03-10T12:00:00-03:00') {
  await world.setClock(now);
  const n = await world.addService();
  return { n, customer: await world.signIn([n]) };
}

const home = async (customer: Customer) =>
  (await customer.get('/services')).items[0];

const standings = async (customer: Customer, n: string) =>
  (await customer.all(`/services/${n}/bills`)).map(
    bill => `${bill.period} ${bill.status} ${bill.remainingClp}`,
  );

const ledger = async (customer: Customer, n: string) =>
  (await customer.all(`/services/${n}/statement`, 2)).map(
    entry =>
      `${entry.date} ${entry.kind} ${entry.amountClp} = ${entry.balanceClp}`,
  );

const refusals = async (kind: string, records: object[]) =>
  (await world.office.post(`/${kind}`, records)).rejected.map(
    ({ index, code }: any) => `${index} ${code}`,
  );

const paidAt = '2026-03-08T10:00:00-03:00';

test('Home, the bills and the statement agree on a part-paid account', async () => {
  const { n, customer } = await aCustomer();
  expect(await home(customer)).toMatchObject({
    balanceClp: 0,
    dueDate: null,
    lastBilledClp: null,
  });
  await world.load('bills', [
    aBill(n, '2026-02', { amountClp: 30_000 }),
    aBill(n, '2025-12', { amountClp: 10_000 }),
    aBill(n, '2026-01', { amountClp: 20_000, previousBalanceClp: 10_000 }),
  ]);
  await world.load('payments', [
    aPayment(n, 15_000, { paidAt }),
    aPayment(n, 1000, { paidAt, billIds: [`${n}_2026-02`] }),
  ]);

  expect(await home(customer)).toMatchObject({
    balanceClp: 44_000,
    creditClp: 0,
    dueDate: '2026-02-20',
    lastBilledClp: 30_000,
  });
  expect(await standings(customer, n)).toEqual([
    '2026-02 partiallyPaid 29000',
    '2026-01 overdue 15000',
    '2025-12 paid 0',
  ]);
  expect(await ledger(customer, n)).toEqual([
    '2026-03-08 payment -1000 = 44000',
    '2026-03-08 payment -15000 = 45000',
    '2026-03-05 charge 30000 = 60000',
    '2026-02-05 charge 20000 = 30000',
    '2026-01-05 charge 10000 = 10000',
  ]);
});

test('earlier debt counts until the bill that explains it arrives', async () => {
  const { n, customer } = await aCustomer();
  await world.load('bills', [
    aBill(n, '2026-02', { amountClp: 159_000, previousBalanceClp: 243_500 }),
  ]);
  expect((await home(customer)).balanceClp).toBe(402_500);
  expect(await customer.get(`/bills/${n}_2026-02`)).toMatchObject({
    remainingClp: 159_000,
    carriesOpeningBalance: true,
  });

  await world.load('bills', [
    aBill(n, '2026-01', { amountClp: 250_000, previousBalanceClp: -6500 }),
  ]);
  expect(await ledger(customer, n)).toEqual([
    '2026-03-05 charge 159000 = 402500',
    '2026-02-05 charge 250000 = 243500',
    '2026-02-05 adjustment -6500 = -6500',
  ]);
  expect(await customer.get(`/bills/${n}_2026-02`)).not.toHaveProperty(
    'carriesOpeningBalance',
  );
});

test('a correction adds an adjustment dated today, and a repeat adds nothing', async () => {
  const { n, customer } = await aCustomer('2026-03-10T23:30:00-03:00');
  const payment = aPayment(n, 45_000, { paidAt });
  await world.load('bills', [aBill(n, '2026-01')]);
  await world.load('payments', [payment]);
  const before = await customer.get(`/bills/${n}_2026-01`);

  const twice = [
    aBill(n, '2026-01', { amountClp: 99_000 }),
    aBill(n, '2026-01', { amountClp: 47_000 }),
  ];
  for (let run = 0; run < 2; run++) {
    await world.load('bills', twice);
    await world.load('payments', [{ ...payment, amountClp: 45_500 }]);
  }
  expect(await ledger(customer, n)).toEqual([
    '2026-03-10 adjustment -500 = 1500',
    '2026-03-10 adjustment 2000 = 2000',
    '2026-03-08 payment -45000 = 0',
    '2026-02-05 charge 45000 = 45000',
  ]);
  const after = await customer.get(`/bills/${n}_2026-01`);
  expect(after).toMatchObject({
    amountClp: 47_000,
    remainingClp: 1500,
    correction: { date: '2026-03-10', originalClp: 45_000 },
  });
  expect(after.pdfUrl).not.toBe(before.pdfUrl);
});

test('a bill turns overdue at the end of its due date in the zone of its service', async () => {
  await world.setClock('2026-06-20T23:30:00-04:00');
  const santiago = await world.addService();
  const aysen = await world.addService({ timeZone: 'America/Coyhaique' });
  const customer = await world.signIn([santiago, aysen]);
  await world.load('bills', [
    aBill(santiago, '2026-05'),
    aBill(aysen, '2026-05'),
  ]);
  expect(await standings(customer, santiago)).toEqual(['2026-05 open 45000']);
  expect(await standings(customer, aysen)).toEqual(['2026-05 overdue 45000']);
});

test('an import keeps its good records and names the cause of the others', async () => {
  const { n, customer } = await aCustomer();
  const other = await world.addService();
  await world.load('bills', [aBill(other, '2026-01', { id: 'taken' })]);
  await world.load('payments', [aPayment(other, 1, { id: 'taken' })]);

  expect(
    await refusals('bills', [
      aBill(n, '2026-01', { id: 'taken' }),
      { ...aBill(n, '2026-01'), amountClp: 1 },
      aBill('1234567-4', '2026-01'),
      aBill(n, '2026-02', { id: 'good' }),
      aBill(other, '2026-02', { id: 'good' }),
      aBill(n, '2026-01', { id: `earlier-debt-${n}` }),
    ]),
  ).toEqual([
    '0 ID_CONFLICT',
    '1 INVALID_INPUT',
    '2 NOT_FOUND',
    '4 ID_CONFLICT',
    '5 INVALID_INPUT',
  ]);
  expect(
    await refusals('payments', [
      aPayment(n, 500, { id: 'taken' }),
      aPayment(n, 0),
      aPayment('1234567-4', 500),
      aPayment(n, 500, { paidAt: '2026-03-08T10:00:00.123456+23:00' }),
    ]),
  ).toEqual(['0 ID_CONFLICT', '1 INVALID_INPUT', '2 NOT_FOUND']);
  expect((await home(customer)).balanceClp).toBe(44_500);
});

test('every page of bills compares with the bills beyond it', async () => {
  const { n, customer } = await aCustomer();
  const kwhs = Array.from({ length: 26 }, (_, month) => 100 + month);
  await world.load('bills', aRunOfBills(n, '2024-01', kwhs));
  const paged = await customer.all(`/services/${n}/bills`, 3);

  expect(paged.map(bill => bill.kwh)).toEqual(kwhs.toReversed());
  expect(paged[2].comparison).toMatchObject({
    previous: { billId: `${n}_2025-11` },
    lastYear: { billId: `${n}_2024-12` },
  });
  expect(paged.flatMap(bill => bill.findings)).toEqual([]);
  expect(await customer.get(`/bills/${paged[2].id}`)).toEqual(paged[2]);
  for (const list of ['bills', 'statement']) {
    expect(
      await customer.outcome('GET', `/services/${n}/${list}?cursor=IngiCg`),
    ).toBe('400 INVALID_INPUT');
  }
});

test("an id may be any text, and another user's books are not found", async () => {
  const { n, customer } = await aCustomer();
  const id = 'Nº 12/3 "a"?\\';
  await world.load('bills', [aBill(n, '2026-01', { id })]);
  await world.load('payments', [aPayment(n, 5, { billIds: [id] })]);
  const path = `/bills/${encodeURIComponent(id)}`;
  const bill = await customer.get(path);
  expect(bill).toMatchObject({ id, remainingClp: 44_995 });
  expect(bill.pdfUrl).toContain(`/v1${path}/pdf?v=`);

  const stranger = await world.signIn([await world.addService()]);
  for (const url of [path, `/services/${n}/bills`, `/services/${n}/statement`])
    expect(await stranger.outcome('GET', url)).toBe('404 NOT_FOUND');
});

describe('imports at the same moment', () => {
  const rounds = POSTGRES ? 12 : 3;

  test('leave each service with the balance of all of them', async () => {
    const numbers = [await world.addService(), await world.addService()];
    const customer = await world.signIn(numbers);
    await Promise.all(
      Array.from({ length: rounds }, (_, round) => {
        const inOrder = round % 2 ? numbers : numbers.toReversed();
        const bills = inOrder.map(n => aBill(n, `${2010 + round}-01`));
        const payments = inOrder.map(n => aPayment(n, 5000));
        return [bills, bills]
          .map(batch => world.load('bills', batch))
          .concat(world.load('payments', payments));
      }).flat(),
    );
    const { items } = await customer.get('/services');
    expect(items.map((service: any) => service.balanceClp)).toEqual([
      rounds * 40_000,
      rounds * 40_000,
    ]);
  });

  test('give a contested id to one service and refuse the other', async () => {
    const numbers = [await world.addService(), await world.addService()];
    for (let round = 0; round < rounds; round++) {
      const replies = await Promise.all(
        numbers.map(n =>
          refusals('bills', [aBill(n, '2026-01', { id: `id-${round}` })]),
        ),
      );
      expect(replies.flat()).toEqual(['0 ID_CONFLICT']);
    }
  });
});
