import { expect, test } from '../browser/fixtures';

test.beforeEach(({ festival }) =>
  festival.bookOrder(7, [
    [2, 'Weizen'],
    [1, 'Sausage'],
  ]),
);

test('€20 for €12.50 with a €1 tip gives €6.50 change on the next receipt number', async ({ openAppAs, festival }) => {
  await festival.bookOrder(1, [[1, 'Beer']]);
  const waiter = await openAppAs('waiter');
  await waiter.openBill(1);
  await waiter.press('Take €4.00');
  await expect(waiter.getByRole('heading', 'Receipt 1')).toBeVisible();
  await waiter.press('Next table');

  await waiter.openBill(7);
  await waiter.choose('€20');
  await waiter.choose('€1.00');
  await expect(waiter.getByRole('status', 'Change €6.50')).toBeVisible();
  await waiter.press('Take €13.50');

  await expect(waiter.getByRole('heading', 'Receipt 2')).toBeVisible();
  await expect
    .poll(() => festival.listRows('receipts'))
    .toContainEqual(expect.objectContaining({ number: 2, totalCents: 1250, tipCents: 100, cashGivenCents: 2000 }));
});

test('€13 is refused as €0.50 short after a €1 tip', async ({ openAppAs }) => {
  const waiter = await openAppAs('waiter');
  await waiter.openBill(7);

  await waiter.press('Other amount');
  await waiter.pressKeys(13);
  await waiter.press('Apply');
  await waiter.choose('€1.00');

  await expect(waiter.getText('€0.50 short')).toBeVisible();
  await expect(waiter.getButton('Take €13.50')).toBeDisabled();
});

test('"make it 16" sets the tip to the difference', async ({ openAppAs }) => {
  const waiter = await openAppAs('waiter');
  await waiter.openBill(7);

  await waiter.press('Other tip');
  await waiter.pressKeys(16);
  await waiter.press('Apply');

  await expect(waiter.getByRole('radio', '€3.50')).toBeChecked();
});
