import { expect, test } from '../browser/fixtures';

test('a waiter at a stand returns to the grid with the lines delivered', async ({ openAppAs, festival }) => {
  const waiter = await openAppAs('waiter');
  await waiter.press('Counter sale');
  await waiter.pressKeys(90);
  await waiter.press('Start selling');
  for (const [name, amount] of [
    ['Beer', '€4.00'],
    ['Cola', '€2.50'],
  ]) {
    await waiter.addArticles([[1, name]]);
    await waiter.press('Send & pay');
    await waiter.press(`Take ${amount}`);
  }

  const expectedOrder = { tableNo: 90, status: 'delivered', dueCents: 0 };
  await expect.poll(() => festival.listRows('orders')).toMatchObject([expectedOrder, expectedOrder]);
  await waiter.press('Last receipt');
  await expect(waiter.getByRole('heading', 'Receipt 2')).toBeVisible();
});
