import { expect, test } from '../browser/fixtures';
import { captureState } from './captureState';

const LONG_NAME = 'Schweinenackensteak mit Kartoffelsalat';
const articles = [{ name: LONG_NAME, priceCents: 617_275, icon: 'food-steak' }];

test.use({ festivalOptions: { menu: [{ name: 'Grill', color: 'red', vatClass: 'food', notePresets: [], articles }] } });

test('long names and large amounts', async ({ openAppAs }) => {
  const app = await openAppAs('admin');
  await app.openTable(999);
  await app.addArticles([[2, LONG_NAME]]);
  await captureState(app, 'extreme-order');
  await app.press('Send & pay');
  await expect(app.getButton('Take €12,345.50')).toBeVisible();
  await captureState(app, 'extreme-bill');
  await app.press('Back');
  await app.openTab('Counter');
  await captureState(app, 'extreme-counter');
  await app.openTab('Tables');
  await app.pressKeys(999);
  await captureState(app, 'extreme-tables');
  await app.press('Bill');
  await app.press('Take €12,345.50');
  await expect(app.getButton('Next table')).toBeVisible();
  await captureState(app, 'extreme-receipt');
});
