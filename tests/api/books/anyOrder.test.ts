import { addMonths } from '@electricity-bill/domain/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aBill, aPayment } from '../../support/bills';
import { useWorld } from '../../support/useWorld';

const world = await useWorld();

const amount = (min: number) => fc.integer({ min, max: 9 }).map(n => n * 5000);
const history = fc.record({
  bills: fc.array(fc.tuple(amount(-2), amount(-2)), {
    minLength: 2,
    maxLength: 5,
  }),
  payments: fc.array(fc.tuple(amount(1), fc.nat(7)), {
    minLength: 1,
    maxLength: 4,
  }),
  ranks: fc.array(fc.nat(), { minLength: 9, maxLength: 9 }),
});
const histories = fc.sample(history, { seed: 2027, numRuns: 8 });

function recordsOf(n: string, { bills, payments }: (typeof histories)[number]) {
  const period = (month: number) => addMonths('2025-01', month);
  return [
    ...bills.map(([amountClp, previousBalanceClp], month) => ({
      kind: 'bills',
      record: aBill(n, period(month), { amountClp, previousBalanceClp }),
    })),
    ...payments.map(([amountClp, month], index) => ({
      kind: 'payments',
      record: aPayment(n, amountClp, {
        id: `${n}_p${index}`,
        paidAt: `${period(month)}-15T12:00:00-03:00`,
        billIds: index % 2 ? [`${n}_${period(month % 5)}`] : undefined,
      }),
    })),
  ];
}

test('records imported one by one in any order give the books of one file', async () => {
  const customer = await world.signIn();

  async function booksOf(n: string) {
    const home = await customer.post('/services', {
      serviceNumber: n,
      holderId: '11.111.111-1',
    });
    const bills = await customer.all(`/services/${n}/bills`);
    const ledger = await customer.all(`/services/${n}/statement`, 3);
    await customer.delete(`/services/${n}`);
    expect(ledger[0].balanceClp).toBe(home.balanceClp - home.creditClp);
    return JSON.stringify([
      [home.balanceClp, home.creditClp, home.dueDate, home.lastBilledClp],
      bills.map(({ pdfUrl, ...bill }) => bill),
      ledger,
    ]).replaceAll(n, '');
  }

  for (const each of histories) {
    const [inOrder, shuffled] = [
      await world.addService(),
      await world.addService(),
    ];
    for (const kind of ['bills', 'payments']) {
      const ofKind = recordsOf(inOrder, each).filter(
        item => item.kind === kind,
      );
      await world.load(
        kind,
        ofKind.map(({ record }) => record),
      );
    }
    const items = recordsOf(shuffled, each)
      .map((item, index) => ({ ...item, rank: each.ranks[index] }))
      .sort((a, b) => a.rank - b.rank);
    for (const { kind, record } of items) await world.load(kind, [record]);
    expect(await booksOf(shuffled)).toBe(await booksOf(inOrder));
  }
});
