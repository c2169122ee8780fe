import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { Customer } from '../../tests/support/driver';
import { findMisfits } from './findMisfits';

/** What a customer does to the phone itself, as opposed to the app's screens. */
export class Phone {
  page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Opens the app as a customer from `world.signIn`, past the Sign in screen. */
  async signIn({ token, user }: Customer, path = '/') {
    await this.page.goto('/icon.svg');
    await this.page.evaluate(
      session => localStorage.setItem('session', session),
      JSON.stringify({ token, userId: user.id }),
    );
    await this.page.goto(path);
  }

  /** Text on the screen in front. `page.getByText` also finds the screens behind it. */
  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name });
  }

  field(name: string | RegExp) {
    return this.page.getByRole('textbox', { name });
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** Airplane mode, once the app is installed. */
  async goOffline() {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller);
    await this.page.context().setOffline(true);
  }

  goOnline() {
    return this.page.context().setOffline(false);
  }

  /** Closes the app and opens it again, with only what it had stored. */
  async restart(path = '/') {
    await this.page.goto('about:blank');
    await this.page.goto(path);
  }

  /** 2 is 200%. Call it before opening the app, or restart after it. */
  async setTextScale(scale: number) {
    const browser = await this.page.context().newCDPSession(this.page);
    await browser.send('Page.enable');
    await browser.send('Page.setFontSizes', {
      fontSizes: { standard: 16 * scale },
    });
  }

  /** All that the app has stored, as one text. Poll it to wait for a fetch ahead. */
  async storedText() {
    const { origins } = await this.page
      .context()
      .storageState({ indexedDB: true });
    return JSON.stringify(origins);
  }

  /** What axe finds against WCAG 2.2 AA. */
  async violations() {
    const { violations } = await new AxeBuilder({ page: this.page })
      .options({ resultTypes: ['violations'] })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .setLegacyMode()
      .analyze();
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
  }

  /** Whatever sticks out, is cut off or split, or is too small for a thumb. */
  misfits() {
    return this.page.evaluate(findMisfits);
  }

  /** For a state that the accessibility journey does not stop at. */
  async expectAccessible() {
    expect(await this.violations()).toEqual([]);
    expect(await this.misfits()).toEqual([]);
  }
}
