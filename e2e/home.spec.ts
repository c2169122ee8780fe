import { DAY } from '@electricity-bill/domain/core/time';
import { expect, test } from './support/journey';
import { addBilledService } from './support/steps';

test('Home keeps its figures through a slow backend, a dead one and a week offline', async ({
  page,
  world,
  phone,
}) => {
  const setFault = (mode: string) => world.controls.put('/faults', { mode });
  const other = await addBilledService(world, [5045], {
    address: 'El Canelo 86',
  });
  const ana = await world.signIn([
    other,
    await addBilledService(world, [122_060]),
  ]);
  const balance = page.getByTestId('balance');

  await test.step('with nothing stored, a dead backend shows no figure at all', async () => {
    await setFault('fail');
    await phone.signIn(ana);
    await expect(phone.text('no está disponible')).toBeVisible();
    await expect(page.locator('body')).not.toContainText(/\$|Aún no tienes/);
    await setFault('none');
    // The app's own retry may come first, and take the button away.
    await phone
      .button('Reintentar')
      .evaluateAll(buttons =>
        buttons.forEach(button => (button as HTMLElement).click()),
      );
    await expect(balance).toContainText('$122.060');
    await expect.poll(() => phone.storedText()).toContain(`${other}_due3`);
  });

  await test.step('a backend that never answers, then one that fails, show what was stored', async () => {
    await page.route('**/v1/**', () => {});
    await phone.restart();
    await expect(balance).toContainText('$122.060');

    await setFault('fail');
    await page.goto('about:blank');
    await page.unrouteAll();
    await phone.restart();
    await expect(phone.text('No se pudo actualizar')).toBeVisible();
    await expect(balance).toContainText(/\$122\.060.*Vence el/);
    await setFault('none');
  });

  await test.step('a week later and offline, every service opens, dated and now overdue', async () => {
    await phone.goOffline();
    await page.clock.setSystemTime(Date.now() + 7 * DAY);
    await phone.restart();
    await expect(phone.text(/^Sin conexión$/)).toBeVisible();
    await expect(phone.text(/Última actualización: \d+ \w{3}/)).toBeVisible();
    await expect(balance).toContainText(/Con deuda vencida\$122\.060/);
    await expect(phone.button('Pagar')).toBeInViewport({ ratio: 1 });

    await phone.button('Cambiar de servicio').click();
    await page.getByRole('radio', { name: 'El Canelo 86' }).click();
    await expect(balance).toContainText('$5.045');
    await phone.restart();
    await expect(balance).toContainText('$5.045');
  });

  await test.step('back online, the server corrects the phone’s clock', async () => {
    await phone.goOnline();
    await expect(balance).toContainText(/\$5\.045.*Vence el/);
    await expect(phone.text(/^Última actualización: \d\d:\d\d$/)).toBeVisible();
  });
});

test('text follows the phone’s size, and a chosen theme outlasts a restart', async ({
  page,
  world,
  phone,
}) => {
  await phone.setTextScale(2);
  await phone.signIn(await world.signIn([await world.addService()]));
  await expect(phone.text('Saldo por pagar')).toHaveCSS('font-size', '28px');

  await phone.openTab('Más');
  await phone.button('Tema').click();
  await page.getByRole('radio', { name: 'Oscuro' }).click();
  await expect.poll(() => phone.storedText()).toContain('dark');
  await phone.restart();
  await expect(page.getByRole('banner')).toHaveCSS(
    'background-color',
    'rgb(30, 30, 30)',
  );
});

test('a wide window frames the app beside the sandbox’s panel', async ({
  page,
  phone,
}) => {
  const panel = page.getByRole('complementary', { name: 'Sandbox' });
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/');
  await phone.field('Correo').fill('ana@example.com');
  await phone.button('Enviar código').click();
  await phone
    .field('Código')
    .fill(await panel.getByRole('button', { name: /^\d{6}$/ }).innerText());

  await panel.getByRole('combobox', { name: 'Backend' }).selectOption('fail');
  await phone.button('Ingresar').click();
  await expect(phone.text('no está disponible')).toBeVisible();
  await expect(page.locator('#root')).toHaveCSS('width', '375px');

  await page.setViewportSize({ width: 412, height: 800 });
  await expect(panel).toBeHidden();
  await expect(page.locator('#root')).toHaveCSS('width', '412px');
});

test('a link with nothing in it explains itself, and leads back to Home', async ({
  page,
  world,
  phone,
}) => {
  await phone.signIn(
    await world.signIn([await addBilledService(world, [45_000])]),
  );
  for (const [path, words] of [
    ['/pay', 'Pagar $45.000'],
    ['/pay-result', 'No encontramos lo que buscas'],
    ['/bill', 'no está en tu cuenta'],
    ['/bill-pdf', 'no está en tu cuenta'],
  ]) {
    await page.goto(path);
    await expect(page.getByRole('main')).toContainText(words);
    await phone.button('Volver').click();
    await expect(page.getByTestId('balance')).toBeVisible();
  }
});
