import { expect, PHONE, SMALL_PHONE } from '../browser/fixtures';
import { test } from '../browser/planFixtures';

test('the order screen shows three articles at 200% text on the smallest phone', async ({ openAppAs }) => {
  const waiter = await openAppAs('waiter', { viewport: SMALL_PHONE });
  await waiter.openTable(7);

  await waiter.page.evaluate(() => window.setPreferences({ textScale: 2 }));

  await expect(waiter.getButton(/^(?!Cart).*, (from )?€/).nth(2)).toBeInViewport({ ratio: 1 });
});

test('two banners collapse into one that leads to both', async ({ openAppAs, festival }) => {
  await festival.bookCompleteOrders(45);
  const waiter = await openAppAs('waiter', { viewport: SMALL_PHONE });
  await waiter.setOffline(true);
  await waiter.sendOrder(7, [[1, 'Beer']]);

  await waiter.press(/And 1 more notice/);

  await expect(waiter.getByRole('dialog', 'Notices')).toContainText(/Offline.*free orders left/);
});

test('the open-tables filter survives a rotation', async ({ openAppAs }) => {
  const waiter = await openAppAs('waiter');
  await waiter.choose('All 0');

  await waiter.page.setViewportSize({ width: PHONE.height, height: PHONE.width });
  await waiter.pressKeys(7);

  await expect(waiter.getByRole('radio', 'All 0')).toBeChecked();
});
