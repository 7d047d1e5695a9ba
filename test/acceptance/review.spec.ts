import { expect, test } from '../browser/fixtures';
import { bookDoublePayment } from '../support/cashActions';
import { addBeerRecipe } from '../support/stockFixtures';

test('refunding a double payment resolves it and keeps the goods sold', async ({ openAppAs, festival }) => {
  await bookDoublePayment(festival, 7);
  const app = await openAppAs('cashier');
  await app.openTab('Cash');
  await app.press('Review 1 open');
  await app.press('Refund €8.00');
  await app.press('Reverse and pay out €8.00');
  await expect(app.getByRole('heading', 'Reversal receipt 1')).toBeVisible();
  await app.press('Back');

  await expect(app.getText('Nothing to review')).toBeVisible();
  expect(await festival.listRows('orderLines')).toMatchObject([{ qty: 2, paidQty: 2, cancelledQty: 0 }]);
});

test('a refund that is still queued is not offered again', async ({ openAppAs, festival }) => {
  await bookDoublePayment(festival, 7);
  const app = await openAppAs('cashier');
  await app.page.goto('/review');
  await app.press('Refund €8.00');
  await app.setOffline(true);
  await app.press('Reverse and pay out €8.00');
  await expect(app.getText('Pay out')).toBeVisible();
  await app.press('Back');

  await expect(app.getText('Nothing to review')).toBeVisible();
});

test('a cashier gets no link to the stock, which only admins may open', async ({ openAppAs, server, festival }) => {
  const stocked = await addBeerRecipe(server, festival);
  await stocked.bookMovement('purchase', 500);
  await stocked.bookOrder(7, [[3, 'Beer']]);
  const app = await openAppAs('cashier');

  await app.openTab('Cash');
  await app.press('Review 1 open');

  await expect(app.getButton('Reviewed')).toBeVisible();
  await expect(app.getButton('Open stock')).toBeHidden();
});
