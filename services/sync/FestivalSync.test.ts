import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wimpel/domain/common/time';
import { revokeTokens } from '@wimpel/server/accounts/revokeTokens';
import { listFestivalSettings } from '@wimpel/server/settings/settingQueries';
import { saveSetting } from '@wimpel/server/settings/writeSettings';
import { expect, vi } from 'vitest';
import { it } from '@/test/support/serverTest';
import { createTestFestival } from '@/test/support/testFestival';
import { saveFilterOnDevice } from './servingFilterSync';

it('books three offline orders once when two pushes race and one response is lost', async ({ festival }) => {
  const fetchMock = vi.fn(fetch);
  const device = await festival.startDevice('waiter', { fetch: fetchMock });
  for (const tableNo of [1, 2, 3]) await device.takeOrder(tableNo, [[1, 'Beer']]);
  const firstInstance = device.services.sync;
  await device.restart();

  fetchMock.mockImplementationOnce((url, init) =>
    fetch(url, init).then(() => Promise.reject(new Error('response lost'))),
  );
  await Promise.allSettled([firstInstance.synchronize(), device.sync()]);
  await device.sync();

  expect(await festival.listRows('orders')).toHaveLength(3);
  expect(device.view.queue).toEqual([]);
});

it('keeps both receipts when two offline devices settle one table', async ({ festival }) => {
  await festival.bookOrder(7, [[2, 'Beer']]);
  const devices = [await festival.startDevice('waiter'), await festival.startDevice('cashier')];

  for (const device of devices) await device.payTable(7);
  for (const device of devices) await device.sync();

  expect(await festival.listRows('receipts')).toMatchObject([{ totalCents: 800 }, { totalCents: 800 }]);
  expect(devices[1].listLines(7)).toMatchObject([{ qty: 2, paidQty: 4, unpaidQty: 0 }]);
});

it('refuses a payment for lines that another device has paid', async ({ festival }) => {
  await festival.bookOrder(7, [[2, 'Beer']]);
  const [first, second] = [await festival.startDevice('waiter'), await festival.startDevice('cashier')];
  await first.payTable(7);
  await first.sync();
  await second.sync();

  const payment = second.payTable(7, { selections: [{ line: second.listLines(7)[0], qty: 2 }] });

  await expect(payment).rejects.toMatchObject({ code: 'lineNotOpen' });
});

it('keeps an acknowledged order across a restart', async ({ festival }) => {
  const device = await festival.startDevice('waiter');
  await device.takeOrder(7, [[2, 'Beer']]);
  await device.sync();

  await device.restart();

  expect(device.getDueCents(7)).toBe(800);
});

it('refreshes an expired access token', async ({ server, festival }) => {
  const device = await festival.startDevice('waiter');
  server.clock.advance(2 * HOUR_MS);

  await device.sync();

  expect(device.view.connection).toBe('online');
});

it('signs out on 401 and lets the next member upload the queue', async ({ festival }) => {
  const device = await festival.startDevice('waiter');
  await device.takeOrder(7, [[1, 'Beer']]);
  await festival.runWrite((write) => revokeTokens(write, festival.userIds.waiter));
  await expect(device.sync()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(device.client.session.current).toMatchObject({ account: null, wasRevoked: true });

  await device.signIn(await festival.getTokens('counter'), festival.festivalId);
  await device.sync();

  expect(await festival.listRows('orders')).toMatchObject([{ createdBy: festival.userIds.waiter }]);
});

it('hides the queue from a user of another club', async ({ server, festival }) => {
  const device = await festival.startDevice('waiter');
  await device.takeOrder(7, [[1, 'Beer']]);
  const otherFestival = await createTestFestival(server);

  await device.signIn(await otherFestival.getTokens('admin'), otherFestival.festivalId);
  await device.sync();

  expect(device.view).toMatchObject({ queue: [], orders: [] });
  expect([...(await festival.listRows('operations')), ...(await otherFestival.listRows('operations'))]).toEqual([]);
});

it('books and flags a payment that was queued before its author lost the role', async ({ festival }) => {
  await festival.bookOrder(7, [[1, 'Beer']]);
  const device = await festival.startDevice('waiter');
  const { operationId } = await device.payTable(7);
  await festival.runWrite(async (write) => {
    const grant = (await listFestivalSettings(write, 'roleGrant')).find(({ role }) => role === 'waiter');
    await saveSetting(write, { ...grant, isArchived: true });
    await saveSetting(write, { ...grant, id: crypto.randomUUID(), role: 'counter' });
  });

  await device.sync();

  expect(await festival.listRows('operations')).toContainEqual(
    expect.objectContaining({ id: operationId, refusal: null, flags: ['roleRevoked'] }),
  );
  expect(device.view.roles).toEqual(['counter']);
});

it('shows a refused order to its author and removes it from the table', async ({ festival }) => {
  const corruptTableNo = (url, init) => fetch(url, { ...init, body: init.body?.replace('"tableNo":7', '"tableNo":0') });
  const device = await festival.startDevice('waiter', { fetch: corruptTableNo });
  await device.takeOrder(7, [[1, 'Beer']]);

  await device.sync();
  await device.restart();

  expect(device.view).toMatchObject({ queue: [], orders: [], refusals: [{ refusal: { code: 'invalidInput' } }] });
});

it('dates operations by the node’s clock', async ({ festival }) => {
  const device = await festival.startDevice('waiter', { clock: { now: () => Date.now() - 400 * DAY_MS } });
  await device.restart();

  const order = await device.takeOrder(7, [[1, 'Beer']]);

  expect(Math.abs(Date.parse(order.createdAt) - Date.now())).toBeLessThan(MINUTE_MS);
});

it('drops a paid order from the device after two hours', async ({ server, festival }) => {
  const device = await festival.startDevice('waiter');
  await device.takeOrder(7, [[1, 'Beer']]);
  await device.payTable(7);
  await device.sync();

  server.clock.advance(2 * HOUR_MS + MINUTE_MS);
  await device.sync();
  await device.restart();

  expect(device.view.orders).toEqual([]);
});

it('keeps an undelivered order when the device clock jumps ahead while offline', async ({ server, festival }) => {
  let skewMs = 0;
  const fetchMock = vi.fn(fetch);
  const clock = { now: () => server.clock.now() + skewMs };
  const device = await festival.startDevice('waiter', { fetch: fetchMock, clock });
  await device.takeOrder(7, [[1, 'Beer']]);
  await device.payTable(7);
  await device.sync();

  skewMs = DAY_MS;
  fetchMock.mockRejectedValue(new Error('offline'));
  await expect(device.sync()).rejects.toThrow();

  expect(device.listLines(7)).toMatchObject([{ pendingQty: 1 }]);
});

it('brings a filter that was set offline to the user’s other device', async ({ festival }) => {
  const device = await festival.startDevice('counter');
  const selection = { categoryIds: [festival.menu.categories[0].id], articleIds: [] };
  await saveFilterOnDevice(device.services.replica, selection, Date.now());
  await device.restart();

  await device.sync();

  const otherDevice = await festival.startDevice('counter');
  expect(Object.values(otherDevice.view.settings.servingFilter)).toMatchObject([selection]);
});

it('uploads the queue in the background without an open festival', async ({ festival }) => {
  const device = await festival.startDevice('waiter');
  await device.takeOrder(7, [[1, 'Beer']]);

  await device.client.uploadQueues();

  expect(await festival.listRows('orders')).toHaveLength(1);
});
