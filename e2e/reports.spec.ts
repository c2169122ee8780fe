import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  newReport,
  noisyPicture,
  plainPicture,
} from '../tests/support/reports';
import { expect, test } from './support/journey';
import type { Phone } from './support/phone';

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: -39.8, longitude: -73.2 },
});

async function pickPhotos(phone: Phone, ...photos: Buffer[]) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button('Elegir fotos').click();
  await (
    await chooser
  ).setFiles(
    photos.map((buffer, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
  await expect(phone.button(/^Quitar foto/)).toHaveCount(photos.length);
}

const smallPhotos = () =>
  Promise.all(
    ['red', 'blue'].map(colour => plainPicture(colour).jpeg().toBuffer()),
  );

/** Records each photo as it leaves the browser. */
async function watchUploads(page: Page) {
  const uploads: Buffer[] = [];
  await page.exposeFunction('recordUpload', (base64: string) =>
    uploads.push(Buffer.from(base64, 'base64')),
  );
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) {
        const reader = new FileReader();
        reader.onload = () =>
          (window as any).recordUpload(String(reader.result).split(',')[1]);
        reader.readAsDataURL(body.get('photo') as Blob);
      }
      send.call(this, body);
    };
  });
  return uploads;
}

test('acceptance 6: an outage with two large photos is queued in airplane mode, and sent on reconnecting', async ({
  page,
  phone,
  world,
}) => {
  const uploads = await watchUploads(page);
  await phone.signIn(await world.signIn([await world.addService()]));
  await phone.button('Reportar corte').click();
  await expect(phone.text('Enviaremos también tu ubicación.')).toBeVisible();
  await phone.goOffline();
  await pickPhotos(
    phone,
    await noisyPicture(4000, 3000)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
    await noisyPicture(1700, 1700).png().toBuffer(),
  );
  await phone.expectAccessible();
  await phone.button('Enviar reporte').click();
  await expect(phone.text('En cola')).toBeVisible();

  await phone.goOnline();
  await expect(phone.text(/^Enviado$/)).toBeVisible();
  const [report] = await world.office.all('/reports');
  await expect(phone.text(`Ticket ${report.ticket}`)).toBeVisible();
  expect(report).toMatchObject({
    type: 'outage',
    lat: -39.8,
    lng: -73.2,
    photoKeys: { length: 2 },
  });

  await expect.poll(() => uploads.length).toBe(2);
  for (const upload of uploads) {
    const { format, width, height } = await sharp(upload).metadata();
    expect(format).toBe('jpeg');
    expect(Math.max(width, height)).toBeLessThanOrEqual(1600);
    expect(upload.length).toBeLessThanOrEqual(1_000_000);
  }
  expect(await sharp(uploads[0]).metadata()).toMatchObject({
    width: 1200,
    height: 1600,
  });
});

test('acceptance 6: with a restart while offline and the connection lost between the photos', async ({
  page,
  phone,
  world,
}) => {
  await phone.signIn(await world.signIn([await world.addService()]), '/report');
  await phone.field(/Descripción/).fill('Se oyó una explosión');
  await expect.poll(() => phone.storedText()).toContain('explosión');
  await phone.goOffline();
  await phone.restart('/report');
  await expect(phone.field(/Descripción/)).toHaveValue('Se oyó una explosión');
  await pickPhotos(phone, ...(await smallPhotos()));
  await phone.button('Enviar reporte').click();
  await expect(phone.text('En cola')).toBeVisible();

  await phone.restart('/report');
  await expect(phone.text('Ya reportaste este corte')).toBeVisible();
  await phone.button('Mis reportes').click();
  await expect(phone.text('Se oyó una explosión')).toBeVisible();

  let uploads = 0;
  await page
    .context()
    .route('**/photos', route =>
      ++uploads === 1 ? route.continue() : route.abort(),
    );
  await phone.goOnline();
  await expect(phone.text('Falta enviar 1 foto.')).toBeVisible();
  await expect(phone.text('En cola')).toBeVisible();
  await expect(phone.text(/^Ticket R-/)).toBeVisible();

  await page.context().unroute('**/photos');
  await phone.restart('/my-reports');
  await expect(phone.text(/^Enviado$/)).toBeVisible();
  await expect(phone.text(/2 fotos/)).toBeVisible();
  expect(await world.office.all('/reports')).toMatchObject([
    { description: 'Se oyó una explosión', photoKeys: { length: 2 } },
  ]);
});

test('acceptance 7: a second outage shows the open ticket, also when it comes from the queue', async ({
  phone,
  world,
}) => {
  const service = await world.addService();
  const housemate = await world.signIn([service]);
  await world.office.put('/interruptions/F1', {
    kind: 'fault',
    area: { services: [service] },
    startsAt: new Date().toISOString(),
  });
  await phone.signIn(await world.signIn([service]), '/report');
  await expect(
    phone.text('Ya sabemos de una falla en tu sector. Igual puedes'),
  ).toBeVisible();
  await phone.goOffline();
  await phone.field(/Descripción/).fill('Hay un cable en el suelo');
  await phone.button('Enviar reporte').click();
  const { ticket } = await housemate.post('/reports', newReport(service));

  await phone.goOnline();
  await expect(
    phone.text(`ya tenía abierto el ticket ${ticket}`),
  ).toBeVisible();
  await phone.button('Enviar como incidente').click();
  await expect(phone.text('Reporte enviado')).toBeVisible();
  expect(await world.office.all('/reports')).toMatchObject([
    { type: 'incident', description: 'Hay un cable en el suelo' },
    { ticket },
  ]);

  await phone.openTab('Inicio');
  await phone.button('Reportar corte').click();
  await expect(phone.text(`Ticket ${ticket}`)).toBeVisible();
  await expect(phone.button('Enviar reporte')).toHaveCount(0);

  await phone.button('Reportar otro incidente').click();
  await phone.button('Enviar reporte').click();
  await expect(
    phone.text('Cuéntanos qué ocurre o agrega una foto.'),
  ).toBeVisible();
});

test('acceptance 12: the call centre is dialled; a message is checked, guarded, queued, refused and sent', async ({
  page,
  phone,
  world,
}) => {
  const service = await world.addService();
  const customer = await world.signIn([
    service,
    await world.addService({ address: 'Picarte 900' }),
  ]);
  await phone.signIn(
    customer,
    `/contact?serviceNumber=${service}&category=billing&body=Boleta:`,
  );
  await expect(phone.field('Mensaje')).toHaveValue('Boleta:');
  await phone.button('Enviar mensaje').click();
  await expect(
    phone.text('Escribe entre 10 y 1.000 caracteres.'),
  ).toBeVisible();
  await phone.field('Mensaje').fill('Boleta: ¿por qué subió?');
  await phone.button('Volver').click();
  await phone.button('Seguir editando').click();

  await phone.goOffline();
  await phone.button('Enviar mensaje').click();
  await expect(phone.text('Mensaje en cola')).toBeVisible();
  await phone.goOnline();
  await expect(phone.text('Mensaje enviado')).toBeVisible();
  expect(await world.office.all('/messages')).toMatchObject([
    {
      serviceNumber: service,
      category: 'billing',
      body: 'Boleta: ¿por qué subió?',
    },
  ]);

  await phone.button('Escribir otro mensaje').click();
  await phone.field('Mensaje').fill('Ya no vivo en esta casa');
  await customer.delete(`/services/${service}`);
  await phone.button('Enviar mensaje').click();
  await expect(
    phone.text('Este servicio ya no está en tu cuenta.'),
  ).toBeVisible();
  await expect(phone.text('Ya no vivo en esta casa')).toBeVisible();

  // Last, because the browser's own question about the link blocks the page.
  const dialled = page.waitForRequest(/^tel:/);
  await phone.button(/Llamar al call center/).click();
  expect((await dialled).url()).toBe('tel:6001234567');
});
