import { aBillDueIn } from '../../tests/support/bills';
import type { World } from '../../tests/support/world';
import type { Phone } from './phone';

/** A service with an unpaid bill of each amount, oldest first. The newest is due in 3 days. */
export async function addBilledService(
  world: World,
  amounts: number[],
  fields: Record<string, unknown> = {},
) {
  const serviceNumber = await world.addService(fields);
  const bills = amounts.map((amountClp, index) =>
    aBillDueIn(serviceNumber, 3 - 31 * (amounts.length - 1 - index), {
      amountClp,
    }),
  );
  await world.load('bills', bills);
  return serviceNumber;
}

/** Goes through the Sign in screen, which `phone.signIn` skips. */
export async function signInByHand(phone: Phone, world: World, email: string) {
  await phone.field('Correo').fill(email);
  await phone.button('Enviar código').click();
  await phone.field('Código').waitFor();
  await phone.field('Código').fill(await world.latestCode(email));
  await phone.button('Ingresar').click();
}
