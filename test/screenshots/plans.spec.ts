import { BUY_TICKET, expect, openPlanScreen, setStoreOutcome, test } from '../browser/planFixtures';
import { captureState } from './captureState';

test('buying and upgrading', async ({ openAppAs, festival }) => {
  await festival.bookCompleteOrders(42);
  const app = await openAppAs('admin');
  const releaseRequests = await app.holdRequests('**/stores');
  await openPlanScreen(app);
  await captureState(app, 'plan-loading');
  releaseRequests();
  await app.press('Back');
  await app.press(/^Plan/);
  await expect(app.getButton(BUY_TICKET)).toBeVisible();
  await captureState(app, 'plan-free');
  await app.getByRole('switch', 'Activate right away').click();
  await app.press(BUY_TICKET);
  await app.getText('Current plan').scrollIntoViewIfNeeded();
  await expect(app.getButton('Activate')).toBeVisible();
  await captureState(app, 'plan-bought-ahead');
  await app.press('Activate');
  await captureState(app, 'plan-activate');
  await app.press('Unlock festival');
  await expect(app.getText('Your festival is unlocked.')).toBeVisible();
  await app.choose(/^Upgrade/);
  await captureState(app, 'plan-ticket');
  await app.press(/^Buy for 150,00/);
  await expect(app.getText('1 of 10')).toBeVisible();
  await captureState(app, 'plan-annual');
});

test('store problems', async ({ openAppAs }) => {
  const app = await openAppAs('admin');
  await setStoreOutcome(app, 'unavailable');
  await openPlanScreen(app);
  await expect(app.getText(/^Purchases are unavailable/)).toBeVisible();
  await captureState(app, 'plan-store-unavailable');
  await setStoreOutcome(app, undefined);
  await app.press('Try again');
  for (const outcome of ['cancelled', 'failed', 'pending']) {
    await setStoreOutcome(app, outcome);
    await app.press(BUY_TICKET);
    await captureState(app, `plan-${outcome}`);
  }
});

test('a waiter at the limit', async ({ openAppAs, festival }) => {
  await festival.bookCompleteOrders(44);
  const app = await openAppAs('waiter');
  await captureState(app, 'limit-warning');
  await festival.bookCompleteOrders(6);
  await festival.bookOrder(5, [[2, 'Beer']]);
  await expect(app.getText('1 order is not in the kitchen')).toBeVisible();
  await expect(app.getText(/your order is not in the kitchen/)).toBeHidden();
  await captureState(app, 'limit-held');
  await app.openTable(7);
  await app.addArticles([[2, 'Beer']]);
  await captureState(app, 'limit-prompt', async () => {
    if (await app.getText(/^Ask Martina/).isHidden()) await app.press('Send');
  });
  await app.press('Send');
  await festival.unlockWithPlan('festival_ticket');
  await expect(app.getButton('Send order')).toBeVisible();
  await captureState(app, 'limit-lifted');
});
