import { expect } from '@playwright/test';
import { OUTPUT_DIRECTORY, waitForStableDocument } from '../screenshots/captureState';
import { findLayoutProblems } from '../screenshots/findLayoutProblems';
import { AppPage } from './AppPage';
import { SMALL_PHONE } from './fixtures';

/** The app in German on the smallest phone. */
export class GermanPhone extends AppPage {
  static async open(openApp, options) {
    const { page } = await openApp({ viewport: SMALL_PHONE, locale: 'de-DE', reducedMotion: 'reduce', ...options });
    return new GermanPhone(page);
  }

  /** Saves the screen as it is, and checks it for layout problems. */
  async captureScreen(name) {
    await this.page.evaluate(waitForStableDocument);
    await this.page.screenshot({ path: `${OUTPUT_DIRECTORY}/full-festival/${name}.png` });
    expect.soft(await this.page.evaluate(findLayoutProblems), name).toEqual([]);
  }

  async joinTeam(joinLink, displayName) {
    await this.press('Als Helfer beitreten');
    await this.scanCode(joinLink);
    await this.fill('Dein Name', displayName);
    await this.press('Beitreten');
    await this.waitUntilOnline();
  }

  async openTable(tableNo) {
    await this.pressKeys(tableNo);
    await this.press('Bestellen');
  }

  async openBill(tableNo) {
    await this.pressKeys(tableNo);
    await this.press('Rechnung');
  }

  getBoardCard(tableNo) {
    return this.getByRole('group', `Tisch ${tableNo}`);
  }

  async deliverTable(tableNo) {
    await this.getBoardCard(tableNo)
      .getByRole('button', { name: /^Alles/ })
      .click();
    await expect(this.getBoardCard(tableNo)).toBeHidden();
  }

  async closeShift(countedAmount) {
    await this.openTab('Kasse');
    await this.press('Schicht beenden');
    await this.fill('Gezählt', countedAmount);
    await this.press(`Mit ${countedAmount} € beenden`);
    await expect(this.getButton('PDF teilen')).toBeVisible();
  }
}
