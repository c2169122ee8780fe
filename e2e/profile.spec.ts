import { expect, test } from './support/journey';

test('acceptance 11: a phone of 7 digits is refused and nothing is saved; then phone and email change', async ({
  world,
  phone,
}) => {
  const customer = await world.signIn([await world.addService()]);
  await phone.signIn(customer, '/profile');
  await phone.field('Teléfono').fill('6123456');
  await phone.button('Guardar teléfono').click();
  await expect(phone.text('Escribe +56 y 9 dígitos')).toBeVisible();
  expect((await customer.get('/me')).phone).toBeNull();

  await phone.field('Teléfono').fill('9 6123 4567');
  await phone.button('Guardar teléfono').click();
  await expect(phone.field('Teléfono')).toHaveValue('+56961234567');

  const email = 'nuevo@example.com';
  await phone.button('Cambiar correo').click();
  await phone.field('Nuevo correo').fill(email);
  await phone.button('Enviar código').click();
  await phone.field('Código').waitFor();
  expect((await customer.get('/me')).email).toBe(customer.email);
  await phone.field('Código').fill(await world.latestCode(email));
  await phone.button('Confirmar correo').click();
  await expect(phone.text('Correo actualizado')).toBeVisible();
  expect(await customer.get('/me')).toMatchObject({
    email,
    phone: '+56961234567',
  });
});

test('a service is renamed and removed, and the account deleted', async ({
  world,
  phone,
}) => {
  const customer = await world.signIn([await world.addService()]);
  await phone.signIn(customer, '/profile');
  await phone.button('Cambiar el nombre de Los Notros 45').click();
  await phone.field('Nombre').fill('Parcela');
  await phone.button(/^Guardar$/).click();
  await phone.button('Quitar Parcela').click();
  await phone.button('Quitar servicio').click();
  await expect(phone.text('Servicio quitado')).toBeVisible();
  await phone.button('Volver').click();
  await expect(phone.text('Aún no tienes servicios')).toBeVisible();

  await phone.openTab('Más');
  await phone.button('Perfil').click();
  await phone.button('Eliminar mi cuenta').click();
  await phone.button('Eliminar cuenta').click();
  await expect(phone.text('Tu cuenta fue eliminada')).toBeVisible();
  await expect(phone.button('Enviar código')).toBeVisible();
  expect(await customer.outcome('GET', '/me')).toBe('401 UNAUTHORIZED');
  expect(await phone.storedText()).not.toContain(customer.email);
});
