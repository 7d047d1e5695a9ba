import { expect, test } from '../browser/fixtures';

const STORAGE_FULL_MESSAGE = 'Not saved: this phone’s storage is full. Free some space and try again.';

/** Uses up the browser's real quota, so that the app's next write fails. */
function fillStorage({ page }) {
  return page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem('padding', (localStorage.getItem('padding') ?? '') + 'x'.repeat(length));
      } catch (error) {
        if (error.name !== 'QuotaExceededError') throw error;
      }
    }
  });
}

function freeStorage({ page }) {
  return page.evaluate(() => localStorage.removeItem('padding'));
}

test('a full storage refuses the order and keeps its cart', async ({ openAppAs, festival }) => {
  const waiter = await openAppAs('waiter');
  await waiter.openTable(4);
  await waiter.addArticles([[2, 'Beer']]);
  await fillStorage(waiter);

  await waiter.press('Send');

  await expect(waiter.getText(STORAGE_FULL_MESSAGE).first()).toBeVisible();
  expect(await festival.listRows('orders')).toEqual([]);
  await freeStorage(waiter);
  await waiter.press('Send');
  await expect.poll(() => festival.listRows('orders')).toMatchObject([{ dueCents: 800 }]);
});

test('a payment that a full storage refused uses no receipt number', async ({ openAppAs, festival }) => {
  await festival.bookOrder(4, [[2, 'Beer']]);
  const waiter = await openAppAs('waiter');
  await waiter.openBill(4);
  await fillStorage(waiter);
  await waiter.press('Take €8.00');
  await expect(waiter.getText(STORAGE_FULL_MESSAGE).first()).toBeVisible();

  await freeStorage(waiter);
  await waiter.press('Take €8.00');

  await expect.poll(() => festival.listRows('receipts')).toMatchObject([{ number: 1, totalCents: 800 }]);
});

test('a queued order is uploaded after a restart with a full storage', async ({ openAppAs, server, festival }) => {
  const waiter = await openAppAs('waiter');
  await server.stop();
  await waiter.sendOrder(4, [[2, 'Beer']]);
  await fillStorage(waiter);

  await waiter.restart();
  await server.start();

  await expect.poll(() => festival.listRows('orders')).toMatchObject([{ dueCents: 800 }]);
});
