import { readFile } from 'node:fs/promises';
import { DAY, HOUR, MINUTE } from '@electricity-bill/domain/core/time';
import { pastFault, publishCut, publishFault } from '../tests/support/supply';
import { expect, test } from './support/journey';

/** A Tuesday. */
const NOON = Date.parse('2027-03-02T12:00:00-03:00');

test('a fault is followed live from possible to restored, and into the history', async ({
  world,
  phone,
  page,
}) => {
  await world.setClock(NOON);
  const number = await world.addService();
  await world.load('interruptions', [pastFault([number], NOON - 40 * DAY)]);
  await phone.signIn(await world.signIn([number]));
  await phone.button('Suministro normal').click();
  const headline = page.getByTestId('headline');
  const card = page.getByTestId('interruption');
  await expect(headline).toContainText('¿Sin luz?');
  await expect(page.getByTestId('history')).toContainText(
    '1 interrupción · 2 h sin luz',
  );

  const fault = await publishFault(world, [number], {
    stage: 'possible',
    startsAt: NOON,
  });
  await expect(headline).toContainText('Posible falla');
  await fault.update({ stage: 'confirmed', cause: 'Caída de un árbol' });
  await expect(headline).toContainText('Hora de reposición en evaluación');
  await fault.update({
    stage: 'crewAssigned',
    estimatedRestore: NOON + 2 * HOUR,
  });
  await expect(headline).toContainText('Reposición estimada a las 14:00');

  await world.setClock(NOON + 3 * HOUR);
  await fault.update({ stage: 'crewOnSite' });
  await expect(headline).toContainText('La hora estimada (14:00) ya pasó');
  await expect(card).toContainText('Paso 4 de 5');
  await fault.update({ estimatedRestore: NOON + 13 * HOUR });
  await expect(headline).toContainText(
    'Reposición estimada el 3 mar a las 01:00',
  );
  await expect(
    card.getByRole('listitem').filter({ hasText: 'Cuadrilla asignada' }),
  ).toContainText('Reposición estimada: 14:00');

  await world.setClock(NOON + 7 * HOUR);
  await fault.restore({ at: NOON + 6 * HOUR + 42 * MINUTE });
  await expect(headline).toContainText('Repuesto a las 18:42');
  await expect(page.getByTestId('history')).toContainText(
    '2 interrupciones · 8 h 42 min sin luz',
  );

  await phone.button('¿Sigues sin luz?').click();
  await phone.button('Enviar reporte').click();
  await phone.button('Sí, enviar').click();
  await expect(phone.text(/^Ticket /).first()).toBeVisible();
  await phone.openTab('Inicio');
  await expect(page.getByTestId('supply')).toContainText(
    /Corte reportado.*Ticket /,
  );
  await phone.button('Cambiar de servicio').click();
  await expect(page.getByRole('radio')).toContainText('Corte reportado');
});

test('a cut is added to the calendar, moved and cancelled', async ({
  world,
  phone,
  page,
}) => {
  await world.setClock(NOON);
  const number = await world.addService();
  const startsAt = Date.parse('2027-03-09T09:00:00-03:00');
  const cut = await publishCut(world, [number], {
    startsAt,
    endsAt: startsAt + 6 * HOUR,
    cause: 'Poda, cambio de postes',
  });
  await phone.signIn(await world.signIn([number]));
  await phone.button('Martes 9 mar, 09:00–15:00').click();
  const card = page.getByTestId('interruption');
  await expect(card).toContainText(/Empieza en 6 d 2[01] h/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.button('Agregar al calendario').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'DTSTART:20270309T120000Z\r\nDTEND:20270309T180000Z',
  );

  await cut.update({
    startsAt: NOON + 10 * HOUR,
    endsAt: NOON + 14 * HOUR,
    shortNotice: true,
  });
  await expect(page.getByTestId('headline')).toContainText(
    /Corte urgente.*Hoy, 22:00 – miércoles 3 mar, 02:00/,
  );
  await expect(card).toContainText('Reprogramado');
  await expect(card.getByRole('listitem').last()).toContainText(
    'Martes 9 mar, 09:00–15:00',
  );

  await cut.cancel();
  await expect(page.getByTestId('headline')).toContainText('Suministro normal');
  await expect(card).toContainText('Cancelado');
});

test('with no network the status moves by the clock, and never claims that all is well', async ({
  world,
  phone,
  page,
}) => {
  await world.setClock(NOON);
  const number = await world.addService();
  await publishCut(world, [number], {
    startsAt: NOON + 3 * DAY,
    endsAt: NOON + 3 * DAY + 4 * HOUR,
  });
  await phone.signIn(await world.signIn([number]));
  await expect.poll(() => phone.storedText()).toContain('timeline');
  await phone.goOffline();
  const headline = page.getByTestId('headline');

  await page.clock.install({ time: Date.now() + 3 * DAY - 5 * MINUTE });
  await phone.restart(`/supply?serviceNumber=${number}`);
  await expect(headline).toContainText(
    /Corte programado.*Hoy, 12:00–16:00.*Último dato: 2 mar, 12:0/,
  );
  await expect(phone.text('cables caídos')).toBeVisible();
  await page.clock.fastForward(10 * MINUTE);
  await expect(headline).toContainText(/Corte en curso.*a las 16:00/);
  await page.clock.fastForward(5 * HOUR);
  await expect(headline).toContainText('La hora estimada (16:00) ya pasó');
  await page.clock.fastForward(6 * HOUR);
  await expect(headline).toContainText('Sin datos recientes');
});
