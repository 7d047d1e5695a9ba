import { DAY_MS } from '@wimpel/domain/common/time';
import { getPurse, reverseShownReceipt } from '../browser/cashSteps';
import { expect, test } from '../browser/fixtures';
import { renderSharedPdf } from '../browser/renderSharedPdf';

test('a cashier finds, shares and reverses an old receipt of another phone', async ({ openAppAs, festival }) => {
  const waiter = festival.createRegister('waiter');
  const timeMs = Date.now() - DAY_MS;
  for (const tableNo of [7, 8]) waiter.payOrder(timeMs, waiter.takeOrder(timeMs, tableNo, [[2, 'Beer']]));
  await festival.bookRegisters(waiter);
  const app = await openAppAs('cashier');
  await app.openTab('Cash');
  await app.press('See all');
  await app.press('All tables');
  await app.pressKeys(7);
  await app.press('Apply');
  await expect(app.getButton(/^Paid/)).toHaveCount(1);

  await app.press(/^Paid · Table 7/);
  await app.press('Share');
  expect(await renderSharedPdf(app, 'receipt')).toEqual([expect.stringContaining('2 × Beer €8.00')]);

  await reverseShownReceipt(app, 'Reverse and pay out €8.00');
  await app.press(/^Receipt 1/);
  await expect(app.getButton(/^Reversal receipt 1/)).toBeVisible();
});

test('a deposit return is opened from the history and reversed without a server', async ({ openAppAs, server }) => {
  const app = await openAppAs('cashier');
  await server.stop();
  await app.openTab('Cash');
  await app.press('Deposit return');
  await app.press('10 more: €2.00 deposit');
  await app.press('Pay out €20.00');
  await app.press('Done');
  await app.page.goto('/history');
  await app.press(/^Deposit returned/);
  await reverseShownReceipt(app, 'Reverse and take €20.00');
  await app.press('Done');

  await expect(getPurse(app, '€0.00')).toBeVisible();
});
