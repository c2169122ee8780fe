import type { Page } from '@playwright/test';

/** The browser's notifications, which the app shows through its service worker. */
export class Tray {
  page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Call it before opening the app. Chromium drops a notification that is listed while it is being shown, so the two take turns. */
  static async of(page: Page) {
    await page.addInitScript(() => {
      const registration = (globalThis as any).ServiceWorkerRegistration
        ?.prototype;
      let last: Promise<unknown> = Promise.resolve();
      for (const name of registration
        ? ['showNotification', 'getNotifications']
        : []) {
        const original = registration[name];
        registration[name] = function (...given: unknown[]) {
          const call = () => original.apply(this, given);
          return (last = last.then(call, call));
        };
      }
    });
    return new Tray(page);
  }

  ready() {
    return this.page.waitForFunction(() => navigator.serviceWorker.controller);
  }

  /** `title: body` of each. */
  list() {
    return this.page.evaluate(async () => {
      const worker = await navigator.serviceWorker.ready;
      const shown = await worker.getNotifications();
      return shown.map(({ title, body }) => `${title}: ${body}`).sort();
    });
  }

  /** No browser lets a test click one, so this gives the worker the event that a click would. */
  async tap(title: string) {
    const [worker] = this.page.context().serviceWorkers();
    await worker!.evaluate(async words => {
      const scope = globalThis as any;
      const shown: Notification[] = await scope.registration.getNotifications();
      const notification = shown.find(one => one.title.includes(words));
      const event = new scope.NotificationEvent('notificationclick', {
        notification,
      });
      // Only a real click may keep the worker alive, or bring a window to the front.
      event.waitUntil = (work: Promise<unknown>) => work.catch(() => {});
      scope.dispatchEvent(event);
    }, title);
  }
}
