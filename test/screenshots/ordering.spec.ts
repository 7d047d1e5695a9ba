import { DEMO_MENU } from '@/dev/demo/demoMenu';
import { seedOpenTables } from '@/dev/demo/seedOpenTables';
import { expect, test } from '../browser/fixtures';
import { captureState } from './captureState';

test.use({ festivalOptions: { menu: DEMO_MENU } });

test('table entry', async ({ openAppAs, server, festival }) => {
  const app = await openAppAs('admin');
  await captureState(app, 'tables-empty');
  await seedOpenTables(server.context, festival);
  await app.choose('All 7');
  await app.pressKeys(5);
  await captureState(app, 'tables');
});

test('order', async ({ openAppAs }) => {
  const app = await openAppAs('waiter');
  await app.openTable(12);
  await captureState(app, 'order-empty');
  await app.addArticles([
    [3, 'Helles 0,5 l'],
    [2, 'Bratwurst'],
  ]);
  await captureState(app, 'order');
  await app.press('Note');
  await captureState(app, 'order-line-options');
  await app.press('Close');
  await app.getTile('Wein').click();
  await app.press('One more: Riesling 0,25 l');
  await app.press('One more: Schorle süß');
  await captureState(app, 'order-variants');
  await app.press(/^Done/);
  await app.press(/^Cart/);
  await captureState(app, 'order-cart');
  await app.press('Done');
  await app.press('Search articles');
  await app.fill('Search articles', 'kaese');
  await captureState(app, 'order-search');
  await app.fill('Search articles', 'sushi');
  await captureState(app, 'order-search-empty');
});

test('offline', async ({ openAppAs }) => {
  const app = await openAppAs('waiter');
  await app.setOffline(true);
  for (const tableNo of [3, 8, 11])
    await app.sendOrder(tableNo, [
      [2, 'Helles 0,5 l'],
      [1, 'Bratwurst'],
    ]);
  await expect(app.getText(/^Table 11 saved/)).toBeHidden();
  await captureState(app, 'tables-offline');
  await app.openTable(12);
  await captureState(app, 'order-offline');
  await app.press(/^Offline/);
  await captureState(app, 'queue');
  await app.setOffline(false);
  await expect(app.getText('Everything is sent')).toBeVisible();
  await captureState(app, 'queue-empty');
});
