import { DEMO_MENU } from '@/dev/demo/demoMenu';
import { expect, openPrinters, test } from '../browser/printingFixtures';
import { captureState } from './captureState';

test.use({ festivalOptions: { menu: DEMO_MENU } });

async function seedFailure(festival, printing) {
  const grill = await printing.addPrinter(festival, { mode: 'paperOut', isPaperOnly: true });
  await printing.addPrinter(festival, { name: 'Theke', categoryNames: ['Bier & Wein', 'Alkoholfrei'] });
  const register = festival.createRegister('cashier');
  register.takeOrder(Date.now(), 14, [
    [2, 'Bratwurst', { note: 'Ohne Senf' }],
    [1, 'Pommes', { takeAway: true }],
    [3, 'Helles'],
    [1, 'Kaffee'],
  ]);
  await festival.bookRegisters(register);
  return grill;
}

test('failure notice', async ({ openAppAs, festival, printing }) => {
  await seedFailure(festival, printing);
  const app = await openAppAs('cashier');
  await expect(app.getButton(/not printed/)).toBeVisible();
  await app.openTab('Counter');
  await captureState(app, 'print-banner');
  await app.press('More');
  await app.getByRole('switch', 'Print from this device').click();
  await captureState(app, 'print-relay');
  await app.press('Close');
  await app.press(/not printed/);
  await captureState(app, 'print-failures');
  await app.press('Another printer');
  await captureState(app, 'print-picker');
  await app.press('Close');
  await app.press('I told the kitchen');
  await expect(app.getText('Nothing to do')).toBeVisible();
  await captureState(app, 'print-failures-empty');
});

test('printer setup', async ({ openAppAs }) => {
  const app = await openAppAs('admin');
  await openPrinters(app);
  await captureState(app, 'printers-empty');
  await app.press(/^Recent slips/);
  await expect(app.getText('No slips yet')).toBeVisible();
  await captureState(app, 'slips-empty');
  await app.press('Back');
  await app.press('Add printer');
  await app.fill('IP address', '127.0.1');
  await app.getByRole('checkbox', 'Grill').click();
  await app.press('Save');
  await captureState(app, 'printer-form-errors');
});

test('printers and slips', async ({ openAppAs, festival, printing }) => {
  const grill = await seedFailure(festival, printing);
  const app = await openAppAs('admin');
  await openPrinters(app);
  await expect(app.getText('Out of paper')).toBeVisible();
  await captureState(app, 'printers');
  await app.press(/^Recent slips/);
  await captureState(app, 'slips');
  await app.press(/Not printed$/);
  await captureState(app, 'slip');
  await app.press('Close');
  await app.press('Back');
  grill.mode = 'noStatusReplies';
  await app.press(/^Grill/);
  await app.press('Test print');
  await expect(app.getButton(/^Yes/)).toBeVisible();
  await captureState(app, 'printer-test');
  await app.press('Edit printer');
  await captureState(app, 'printer-form', () => app.getButton('Delete').scrollIntoViewIfNeeded());
  await app.press('Back');
  await app.setOffline(true);
  await expect(app.getButton(/^Offline/).first()).toBeVisible();
  await captureState(app, 'printers-offline');
});
