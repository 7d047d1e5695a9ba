import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

/** One device's screen, driven by role and label as a user would. A string matches a whole name. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  /** Ignores the screens and tabs that stay mounted behind the visible one. */
  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  getTile(name) {
    return this.getButton(new RegExp(`^${escapeRegExp(name)},`));
  }

  getBoardCard(tableNo) {
    return this.getByRole('group', `Table ${tableNo}`);
  }

  press(name) {
    return this.getButton(name).click();
  }

  choose(name) {
    return this.getByRole('radio', name).click();
  }

  fill(label, value) {
    return this.getByRole('textbox', label).fill(value);
  }

  openTab(name) {
    return this.getByRole('tab', name).click();
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Delays the requests that match `url` until the returned function is called. */
  async holdRequests(url) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await this.page.route(url, (route) => released.then(() => route.fallback()));
    return release;
  }

  async scanCode(text) {
    await expect(this.getByRole('radio', /^Scan(nen)?$/)).toBeChecked();
    await this.page.evaluate((code) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text', code);
      window.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
    }, text);
  }

  /** Presses a button and returns the bytes of the file that it shares. */
  async readSharedFile(buttonName) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.press(buttonName)]);
    return readFile(await download.path());
  }

  denyCamera() {
    return this.page.evaluate(() => window.dispatchEvent(new Event('denycamera')));
  }

  restart() {
    return this.page.goto('/');
  }

  async signIn({ email, password }) {
    await this.fill('E-mail', email);
    await this.fill('Password', password);
    await this.press('Sign in');
  }

  async openFestival(name) {
    await this.press(new RegExp(`^${escapeRegExp(name)}`));
    await this.waitUntilOnline();
  }

  /** A narrow header shows the connection badge as an icon. */
  waitUntilOnline() {
    return expect(this.getText('Live').or(this.getByRole('img', 'Live'))).toBeVisible();
  }

  async pressKeys(digits) {
    for (const digit of String(digits)) await this.press(digit);
  }

  async openTable(tableNo) {
    await this.pressKeys(tableNo);
    await this.press('Order');
  }

  async openBill(tableNo) {
    await this.pressKeys(tableNo);
    await this.press('Bill');
  }

  async addArticles(lines) {
    for (const [qty, name] of lines) {
      for (let index = 0; index < qty; index += 1) await this.getTile(name).click();
    }
  }

  async sendOrder(tableNo, lines) {
    await this.openTable(tableNo);
    await this.addArticles(lines);
    await this.press('Send');
    await expect(this.getByRole('heading', 'Tables')).toBeVisible();
  }
}
