import { expect, test } from '../browser/printingFixtures';

const BANNER_NAME = /^Table 12: not printed/;

async function sendOrderAsWaiter(openAppAs) {
  const app = await openAppAs('waiter');
  await app.sendOrder(12, [[2, 'Sausage']]);
  await expect(app.getButton(BANNER_NAME)).toBeVisible({ timeout: 15_000 });
  return app;
}

test('an unreachable printer fails the slip, keeps the order and tells the waiter', async ({
  openAppAs,
  festival,
  printing,
}) => {
  await printing.addUnreachablePrinter(festival);

  const app = await sendOrderAsWaiter(openAppAs);

  await expect(app.getText('Grill: Not reachable')).toBeVisible();
  expect(await festival.listRows('orders')).toMatchObject([{ tableNo: 12, dueCents: 700 }]);
  expect(await festival.listRows('slips')).toMatchObject([{ state: 'failed', attempts: 3 }]);
});

test('the waiter retries once the printer is back', async ({ openAppAs, festival, printing }) => {
  const printer = await printing.addUnreachablePrinter(festival);
  const app = await sendOrderAsWaiter(openAppAs);
  await printer.start();

  await app.press(BANNER_NAME);
  await app.press('Try again');

  await expect(app.getText('Nothing to do')).toBeVisible();
  await expect.poll(() => printer.slips[0]?.text).toContain('2x Sausage');
});

test('the waiter sends the slip to another printer', async ({ openAppAs, festival, printing }) => {
  const bar = await printing.addPrinter(festival, { name: 'Bar', categoryNames: ['Drinks'] });
  await printing.addUnreachablePrinter(festival);
  const app = await sendOrderAsWaiter(openAppAs);

  await app.press(BANNER_NAME);
  await app.press('Another printer');
  await app.press('Bar');

  await expect.poll(() => bar.slips[0]?.text).toContain('2x Sausage');
});

test('the notice stays over a restart until the waiter has told the kitchen', async ({
  openAppAs,
  festival,
  printing,
}) => {
  await printing.addUnreachablePrinter(festival);
  const app = await sendOrderAsWaiter(openAppAs);
  await app.restart();

  await app.press(BANNER_NAME);
  await app.press('I told the kitchen');
  await app.press('Done');

  await expect(app.getByRole('heading', 'Tables')).toBeVisible();
  await expect(app.getButton(BANNER_NAME)).toBeHidden();
});
