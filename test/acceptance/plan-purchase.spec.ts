import { BUY_TICKET, expect, openPlanScreen, setStoreOutcome, test } from '../browser/planFixtures';

async function interruptPurchase(app) {
  await openPlanScreen(app);
  await app.page.route('**/purchases', (route) => route.abort());
  await app.press(BUY_TICKET);
  await expect(app.getText(/^Paid, but not confirmed yet/)).toBeVisible();
  await app.page.unroute('**/purchases');
}

test('a waiter is told whom to ask, and continues the moment an admin unlocks', async ({ openAppAs, festival }) => {
  await festival.bookCompleteOrders(50);
  const waiter = await openAppAs('waiter');
  await waiter.openTable(7);
  await waiter.addArticles([[2, 'Beer']]);
  await waiter.press('Send');
  await expect(waiter.getText(/^Ask Martina to unlock/)).toBeVisible();

  await festival.unlockWithPlan('festival_ticket');
  await waiter.press('Send order');

  await expect(waiter.getButton(/^Table 7, €8.00/)).toBeVisible();
});

test('a held order is marked for its waiter, and reaches the board on the unlock', async ({ openAppAs, festival }) => {
  await festival.bookCompleteOrders(49);
  const waiter = await openAppAs('waiter');
  await waiter.setOffline(true);
  await waiter.sendOrder(7, [[1, 'Beer']]);
  await festival.bookOrder(8, [[1, 'Beer']]);
  await waiter.setOffline(false);
  await expect(waiter.getText(/your order is not in the kitchen/)).toBeVisible();
  await expect(waiter.getText('1 order is not in the kitchen')).toBeVisible();
  await expect(waiter.getButton('Table 7, €4.00, On hold')).toBeVisible();
  const counter = await openAppAs('counter');
  await expect(counter.getBoardCard(8)).toBeVisible();
  await expect(counter.getBoardCard(7)).toBeHidden();

  await festival.unlockWithPlan('festival_ticket');

  await expect(counter.getBoardCard(7)).toBeVisible();
});

test('the warning does not move the grid of an open order screen', async ({ openAppAs, festival }) => {
  await festival.bookCompleteOrders(39);
  const waiter = await openAppAs('waiter');
  await waiter.openTable(7);
  const expectedBox = await waiter.getTile('Beer').boundingBox();

  await festival.bookOrder(7, [[1, 'Beer']]);
  await expect(waiter.getText(/€4.00 open/)).toBeVisible();

  expect(await waiter.getTile('Beer').boundingBox()).toEqual(expectedBox);
});

test('a purchase that did not reach the server completes on the next start', async ({ openAppAs, festival }) => {
  const app = await openAppAs('admin');
  await interruptPurchase(app);

  await app.restart();

  await expect(app.getText(/^Your purchase has arrived/)).toBeVisible();
  expect(await festival.listRows('entitlements')).toHaveLength(1);
});

test('restoring brings back a purchase that only the store holds', async ({ openAppAs }) => {
  const app = await openAppAs('admin');
  await interruptPurchase(app);

  await app.press('Restore purchases');

  await expect(app.getButton('Activate')).toBeVisible();
});

test('a cancelled, failed or pending purchase says so and grants nothing', async ({ openAppAs, festival }) => {
  const app = await openAppAs('admin');
  await openPlanScreen(app);
  const messages = { cancelled: /^Purchase cancelled/, failed: /^The store could not/, pending: /still pending/ };

  for (const [outcome, message] of Object.entries(messages)) {
    await setStoreOutcome(app, outcome);
    await app.press(BUY_TICKET);
    await expect(app.getText(message)).toBeVisible();
  }

  expect(await festival.listRows('entitlements')).toEqual([]);
});

test('staff are warned a day before the ticket ends', async ({ openAppAs, server, festival }) => {
  await festival.unlockWithPlan('festival_ticket');
  server.clock.setTime('2027-07-18T10:00:00.000Z');

  const waiter = await openAppAs('waiter');

  await expect(waiter.getText('Festival ticket ends tomorrow')).toBeVisible();
});

test.describe('a local-only festival', () => {
  test.use({ festivalOptions: { isFree: true, mode: 'local' } });

  test('has a checklist step to unlock while there is internet', async ({ openAppAs }) => {
    const app = await openAppAs('admin');
    await app.openTab('Admin');

    await app.page.getByRole('button', { expanded: false }).click();

    await expect(app.getText(/must be unlocked while there is internet/)).toBeVisible();
  });
});
