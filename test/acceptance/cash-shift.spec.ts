import { enterFloat, fillWithdrawal, getPurse, reverseShownReceipt, typeVoucherCode } from '../browser/cashSteps';
import { expect, test } from '../browser/fixtures';
import { renderSharedPdf } from '../browser/renderSharedPdf';
import { addPromotion, getAs } from '../support/cashActions';

test('a shift with every kind of cash movement, partly offline, closes with no difference', async ({
  openAppAs,
  festival,
}) => {
  test.slow();
  await addPromotion(festival);
  await festival.bookOrder(1, [[3, 'Stein']]);
  await festival.bookOrder(2, [[2, 'Beer']]);
  await festival.bookOrder(3, [[1, 'Sausage']]);
  const app = await openAppAs('cashier');
  await enterFloat(app, 100);

  await app.openTab('Tables');
  await app.openBill(1);
  await app.choose('€1.00');
  await app.choose('€50');
  await app.press('Take €19.00');
  await app.press('Next table');

  await app.setOffline(true);
  await app.openBill(2);
  await typeVoucherCode(app, 'fest');
  await app.press('Take €3.00');
  await app.press('Next table');
  await app.openBill(3);
  await app.press('Take €3.50');
  await reverseShownReceipt(app, 'Reverse and pay out €3.50');
  await app.press('Next table');

  await app.openTab('Cash');
  await app.press('Deposit return');
  await app.press('One more: €2.00 deposit');
  await app.press('Pay out €2.00');
  await app.press('Done');
  await fillWithdrawal(app, '50,5');
  await app.press('Book cash out');
  await expect(getPurse(app, '€69.50')).toBeVisible();

  await app.press('Close shift');
  await app.choose('Notes and coins');
  for (const [label, count] of [
    ['€20', '3'],
    ['€2', '4'],
    ['€0.50', '3'],
  ])
    await app.fill(label, count);
  await app.press('Close with €69.50');
  await expect(app.getByRole('heading', 'Closing report 1')).toBeVisible();
  await expect(app.getText('No difference')).toBeVisible();
  await app.press('Share PDF');
  expect(await renderSharedPdf(app, 'closing-report')).toEqual([
    expect.stringMatching(/Tips €1.00.*Expected €69.50.*Difference €0.00/s),
  ]);

  await app.setOffline(false);
  await expect
    .poll(async () => (await getAs(festival, 'cashier', '/shifts')).body)
    .toMatchObject([{ expectedCents: 6950, countedCents: 6950, lateMovementCount: 0 }]);
});

test('closing warns about the open tables of the user', async ({ openAppAs, festival }) => {
  await festival.bookOrder(7, [[2, 'Beer']]);
  const waiter = await openAppAs('waiter');
  await enterFloat(waiter, 50);
  await waiter.press('Close shift');

  await expect(waiter.getText(/^Table 7 still owes €8.00/)).toBeVisible();
});

test('a phone learns that a lead closed its shift', async ({ openAppAs, festival }) => {
  const waiter = await openAppAs('waiter');
  await enterFloat(waiter, 50);
  await expect.poll(() => festival.listRows('shifts')).toHaveLength(1);
  const lead = await openAppAs('cashier');
  await lead.openTab('Cash');
  await lead.press('All shifts');
  await lead.press(/^Lena.*Last contact.*€50.00/);
  await lead.press('Close shift');
  await lead.fill('Counted', '48');
  await lead.press('Close with €48.00');

  await expect(lead.getByRole('heading', 'Closing report 1')).toBeVisible();
  await expect(waiter.getText(/^Your shift was closed on another phone/)).toBeVisible();
});

test('a cash book entry is corrected by a counter-entry', async ({ openAppAs, festival }) => {
  const app = await openAppAs('cashier');
  await app.openTab('Cash');
  await fillWithdrawal(app, '1.234,50');
  await app.press('Book cash out');
  await app.press(/^Cash out/);
  await app.choose('Wrong amount');
  await app.press('Book +€1,234.50');

  await expect(getPurse(app, '€0.00')).toBeVisible();
  await expect.poll(() => festival.listRows('cashBookEntries')).toHaveLength(2);
});

test('returned glasses turn a bill into a payout', async ({ openAppAs, festival }) => {
  await festival.bookOrder(7, [[1, 'Stein']]);
  const waiter = await openAppAs('waiter');
  await waiter.openBill(7);
  await waiter.press('Deposit return');
  for (let count = 0; count < 4; count += 1) await waiter.press('One more: €2.00 deposit');
  await waiter.press('Deduct €8.00');
  await waiter.press('Pay out €2.00');

  await expect.poll(() => festival.listRows('receipts')).toMatchObject([{ totalCents: -200 }]);
  expect(await festival.listRows('depositReturns')).toMatchObject([{ count: 4, depositCents: 200, vatRate: 19 }]);
});
