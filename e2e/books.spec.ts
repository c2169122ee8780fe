import { aBill, aPayment, aRunOfBills } from '../tests/support/bills';
import { expect, test } from './support/journey';

test('acceptance 9: 24 bars, and a period with no reading left out of the average', async ({
  page,
  world,
  phone,
}) => {
  const n = await world.addService();
  const kwhs = [9000, ...Array(24).fill(200)];
  kwhs[6] = 0;
  kwhs[7] = 1120;
  await world.load('bills', aRunOfBills(n, '2023-12', kwhs));
  await phone.signIn(await world.signIn([n]));
  await phone.button(/Consumo.*200 kWh · diciembre 2025/).click();

  const bars = page.getByTestId('bar');
  await expect(bars).toHaveCount(24);
  await expect(bars.nth(6)).toHaveAttribute('height', '144');
  await expect(page.getByTestId('average')).toHaveText('Promedio: 240 kWh');
  await expect(page.getByTestId('highest')).toHaveText(
    'Más alto: 1.120 kWh, julio 2024',
  );
  await expect(page.getByTestId('noReading')).toHaveText(
    'Sin lectura: junio 2024',
  );

  const picked = page.getByTestId('picked');
  await page.getByTestId('column-2024-06').click();
  await expect(picked).toHaveText(/Junio 2024.*Sin lectura.*\$1\.000/);
  await phone.button('Período siguiente').click();
  await expect(picked).toHaveText(/Julio 2024.*1\.120 kWh.*\$247\.400/);
  await expect(page.getByTestId('periods')).toContainText(
    'Junio 2024Sin lectura · $1.000',
  );
});

test('the statement shows the running balance and the last 12 payments, offline too', async ({
  page,
  world,
  phone,
}) => {
  const n = await world.addService();
  await world.load('bills', [
    aBill(n, '2026-01', { amountClp: 159_000, previousBalanceClp: 243_500 }),
  ]);
  await world.load(
    'payments',
    Array.from({ length: 13 }, (_, day) =>
      aPayment(n, 1001 + day, { paidAt: `2026-02-${10 + day}T23:30:00-03:00` }),
    ),
  );
  await phone.signIn(await world.signIn([n]));
  await expect.poll(() => phone.storedText()).toContain('opening');
  await phone.goOffline();
  await phone.restart();
  await phone.button('Estado de cuenta').click();

  await expect(page.getByTestId('statement-balance')).toContainText('$389.409');
  await expect(page.getByTestId('entry').first()).toHaveText(
    'Pago · Caja Vecina-$1.01322 feb 2026Saldo $389.409',
  );
  await expect(phone.text(/Última actualización/).last()).toBeVisible();

  const scrollTo = (text: string, by: number) =>
    expect(async () => {
      await page.mouse.wheel(0, by);
      await expect(phone.text(text).first()).toBeInViewport({ timeout: 300 });
    }).toPass();
  await scrollTo('Deuda anterior', 2000);
  await scrollTo('Últimos pagos', -2000);
  await phone.openTab('Últimos pagos');
  await expect(page.getByTestId('payment').first()).toContainText('$1.013');
  await scrollTo('$1.002', 2000);
  await expect(phone.text('$1.001')).toHaveCount(0);
});
