import { expect, test } from '../browser/fixtures';
import { markSoldOut } from '../support/testGuest';

let waiter;
test.beforeEach(async ({ openAppAs }) => {
  waiter = await openAppAs('waiter');
  await waiter.openTable(7);
  await waiter.addArticles([
    [2, 'Beer'],
    [1, 'Sausage'],
  ]);
});

test('the cart survives a restart', async () => {
  await waiter.restart();
  await waiter.press('Table 7, €0.00, Draft');
  await waiter.press('Order');

  await expect(waiter.getButton('Cart, 3 items, €11.50')).toBeVisible();
});

test('undo removes the last tap', async () => {
  await waiter.press('Undo last tap');

  await expect(waiter.getButton('Cart, 2 items, €8.00')).toBeVisible();
});

test('a line is sent with its note, take-away and own consumption', async ({ festival }) => {
  await waiter.press('Note');
  await waiter.fill('Special request', 'Well done');
  await waiter.getByRole('switch', 'Take-away').click();
  await waiter.getByRole('switch', 'Own consumption').click();
  await waiter.press('Save');
  await waiter.press('Send');

  await expect
    .poll(() => festival.listRows('orderLines'))
    .toContainEqual(expect.objectContaining({ name: 'Sausage', note: 'Well done', takeAway: true, ownUse: true }));
});

test('a note above 120 characters is refused at its field', async () => {
  await waiter.press('Note');
  await waiter.fill('Special request', 'x'.repeat(121));
  await waiter.press('Save');

  await expect(waiter.getText('At most 120 characters')).toBeVisible();
});

test('a double tap on "Send & pay" books one order and no payment', async ({ festival }) => {
  await waiter.getButton('Send & pay').dblclick();

  await expect(waiter.getButton('Take €11.50')).toBeVisible();
  await expect.poll(() => festival.listRows('orders')).toMatchObject([{ dueCents: 1150 }]);
});

test('the cart says when one of its articles sells out', async ({ festival }) => {
  await markSoldOut(festival, 'Beer');

  await waiter.press('Cart, 3 items, €11.50, 2 sold out');

  await expect(waiter.getByRole('dialog', 'Cart').getByText('Sold out', { exact: true })).toHaveCount(1);
});

test('the allergens of the last article open without a long press', async () => {
  await waiter.press('Allergens');

  await expect(waiter.getByRole('dialog', 'Sausage')).toContainText('Allergens and additives');
});
