import { expect, test } from '../browser/fixtures';

let waiter;
test.beforeEach(async ({ openAppAs, festival }) => {
  await festival.bookOrder(7, [[5, 'Beer']]);
  waiter = await openAppAs('waiter');
  await waiter.openBill(7);
});

async function selectThreeBeers() {
  await waiter.press('One less: Beer');
  await waiter.press('One less: Beer');
}

test('an abandoned split leaves the whole table open', async () => {
  await selectThreeBeers();
  await waiter.press('Back');

  await waiter.openBill(7);

  await expect(waiter.getButton('Take €20.00')).toBeVisible();
});

test('paying three of five beers leads to the rest of the bill', async () => {
  await selectThreeBeers();
  await waiter.press('Take €12.00');

  await waiter.press('Rest: €8.00');

  await expect(waiter.getButton('Take €8.00')).toBeVisible();
});

test('a cancellation needs a reason', async ({ festival }) => {
  await waiter.press('Options for Beer');
  await waiter.press('Cancel items');
  await waiter.press('Cancel €20.00');
  await expect(waiter.getText('Please fill this in')).toBeVisible();

  await waiter.choose('Entered by mistake');
  await waiter.press('Cancel €20.00');

  await expect
    .poll(() => festival.listRows('orderLines'))
    .toMatchObject([{ cancelledQty: 5, cancelReason: 'Entered by mistake' }]);
});

test('a sent line is changed without a new order', async ({ festival }) => {
  await waiter.press('Options for Beer');
  await waiter.press(/^Change/);
  await waiter.press('One more: Quantity');
  await waiter.press('Save');

  await expect.poll(() => festival.listRows('orders')).toMatchObject([{ dueCents: 2400 }]);
});

test('lines move to another table', async () => {
  await waiter.press('Selected items');
  await waiter.press('Move to another table');
  await waiter.pressKeys(3);
  await waiter.press('Move to table 3');
  await waiter.press('Back');

  await expect(waiter.getButton(/^Table \d/)).toHaveAccessibleName(/^Table 3, €20.00/);
});

test('the bill follows a payment on another device', async ({ festival }) => {
  const cashier = await festival.startDevice('cashier');

  await cashier.payTable(7);
  await cashier.sync();

  await expect(waiter.getText('Nothing to pay')).toBeVisible();
});
