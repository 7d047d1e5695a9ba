import { expect, test } from '../browser/fixtures';

test('cancelling a paid line is refused, and the offered reversal refunds it', async ({ openAppAs, festival }) => {
  await festival.bookOrder(7, [
    [1, 'Beer'],
    [1, 'Sausage'],
  ]);
  const waiter = await openAppAs('waiter');
  await waiter.openBill(7);
  await waiter.press('Take €7.50');
  await waiter.press('Next table');

  await waiter.openBill(7);
  await waiter.press(/^1 × Beer/);
  await waiter.press('Cancel items');
  await expect(waiter.getText(/^A paid item cannot be cancelled/)).toBeVisible();
  await waiter.press('Create reversal receipt');
  await waiter.choose('Complaint');
  await waiter.press('Reverse and pay out €4.00');

  await expect(waiter.getByRole('heading', 'Reversal receipt 2')).toBeVisible();
  await expect
    .poll(() => festival.listRows('orderLines'))
    .toContainEqual(expect.objectContaining({ name: 'Beer', paidQty: 0, cancelledQty: 1 }));
});
