import { FakePrinter } from '@/dev/fakes/FakePrinter';
import { expect, openPrinters, test } from '../browser/printingFixtures';

test('the admin adds a printer and tests it', async ({ openAppAs }) => {
  const printer = await new FakePrinter().start();
  const app = await openAppAs('admin');
  await openPrinters(app);

  await app.press('Add printer');
  await app.fill('Name', 'Kitchen');
  await app.fill('IP address', ` 127,0,0,001:${printer.port}`);
  await app.getByRole('checkbox', 'Grill').click();
  await app.press('Save');
  await app.press(/^Kitchen Grill/);
  await app.press('Test print');

  await expect(app.getText(/^The test slip is printed/)).toBeVisible();
  expect(printer.slips[0].text).toContain('ä ö ü Ä Ö Ü ß €');
  await printer.stop();
});

test('a test print detects a printer without status replies', async ({ openAppAs, festival, printing }) => {
  await printing.addPrinter(festival, { mode: 'noStatusReplies' });
  const app = await openAppAs('admin');
  await openPrinters(app);

  await app.press(/^Grill/);
  await app.press('Test print');
  await app.press('Yes, use without status reports');

  await expect.poll(() => festival.listRows('printers')).toMatchObject([{ hasStatusReplies: false }]);
});

test('the waiter prints a receipt', async ({ openAppAs, festival, printing }) => {
  const printer = await printing.addPrinter(festival);
  const app = await openAppAs('waiter');
  await app.openTable(7);
  await app.addArticles([[1, 'Beer']]);
  await app.press('Send & pay');
  await app.press('Take €4.00');

  await app.press('Print');

  await expect.poll(() => printer.slips[0]?.text).toContain('€4.00');
});
