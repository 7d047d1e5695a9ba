import { expect, TABLET, test } from '../browser/fixtures';

test('three orders taken in airplane mode reach the counter once', async ({ openAppAs, festival }) => {
  const waiter = await openAppAs('waiter');
  const counter = await openAppAs('counter', { viewport: TABLET });

  await waiter.setOffline(true);
  for (const tableNo of [1, 2, 3]) await waiter.sendOrder(tableNo, [[1, 'Beer']]);
  await expect(waiter.getText('Offline · 3 orders queued')).toBeVisible();
  await waiter.setOffline(false);

  await expect(waiter.getText('Live')).toBeVisible();
  await expect(counter.getByRole('checkbox', '1× Beer')).toHaveCount(3);
  expect(await festival.listRows('orders')).toHaveLength(3);
});

test('a device starts and sells while the server is stopped', async ({ openAppAs, server, festival }) => {
  const waiter = await openAppAs('waiter');
  await server.stop();

  await waiter.restart();
  await waiter.openTable(4);
  await waiter.addArticles([[2, 'Beer']]);
  await waiter.press('Send & pay');
  await expect(waiter.getText('Not yet in the kitchen')).toBeVisible();
  await waiter.press('Take €8.00');
  await expect(waiter.getByRole('heading', 'Receipt 1')).toBeVisible();
  await waiter.restart();
  await server.start();

  await expect(waiter.getText('Live')).toBeVisible();
  expect(await festival.listRows('receipts')).toMatchObject([{ number: 1, totalCents: 800 }]);
  expect(await festival.listRows('orders')).toMatchObject([{ dueCents: 0 }]);
});

test('the banner opens the queue while the server is slow', async ({ openAppAs, server }) => {
  const waiter = await openAppAs('waiter');
  await waiter.holdRequests(`${server.url}/sync/push`);

  await waiter.sendOrder(4, [[1, 'Beer']]);
  await waiter.press(/^Slow connection · 1 order queued/);

  await expect(waiter.getText('Order for table 4')).toBeVisible();
});
