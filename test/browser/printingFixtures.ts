import { providePrinting } from '../support/printingFixtures';
import { test as base } from './fixtures';

export { expect } from './fixtures';

export const test = base.extend({ printing: providePrinting });

export async function openPrinters(app) {
  await app.openTab('Admin');
  await app.press(/^Printers/);
}
