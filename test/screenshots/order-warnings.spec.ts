import { expect, test } from '../browser/planFixtures';
import { markSoldOut } from '../support/testGuest';
import { captureState } from './captureState';

test('warnings on the order screen', async ({ openAppAs, festival }) => {
  const app = await openAppAs('waiter');
  await app.openTable(7);
  await app.addArticles([[2, 'Beer']]);
  await markSoldOut(festival, 'Beer');
  await expect(app.getText('2 sold out')).toBeVisible();
  await captureState(app, 'order-sold-out-in-cart');
  await app.press(/^Cart/);
  await captureState(app, 'cart-sold-out');
  await app.press('Done');
  await app.press('Allergens');
  await captureState(app, 'order-last-allergens');
});

test('several banners', async ({ openAppAs, festival }) => {
  await festival.bookCompleteOrders(45);
  const app = await openAppAs('waiter');
  await app.setOffline(true);
  await app.sendOrder(7, [[1, 'Beer']]);
  await app.openTable(8);
  await expect(app.getButton(/^Offline/)).toBeVisible();
  await captureState(app, 'order-several-banners');
});
