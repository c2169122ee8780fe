import { test as base, expect } from '@playwright/test';
import { startWorld, type World } from '../../tests/support/world';
import { Phone } from './phone';

export { expect };

export const test = base.extend<
  { world: World; phone: Phone },
  { workerWorld: World }
>({
  workerWorld: [
    // Playwright reads a fixture's needs from this pattern, so it cannot be left out.
    async ({}, use) => {
      const world = await startWorld({ webApp: true });
      await use(world);
      await world.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  world: async ({ workerWorld }, use) => {
    await workerWorld.reset();
    await use(workerWorld);
  },

  baseURL: ({ world }, use) => use(world.url),

  phone: async ({ page }, use) => {
    const uncaught: Error[] = [];
    page.on('pageerror', error => uncaught.push(error));
    await use(new Phone(page));
    expect(uncaught).toEqual([]);
  },
});
