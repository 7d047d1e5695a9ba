import { DAY_MS } from '@wimpel/domain/common/time';
import { groupBy } from 'es-toolkit';
import { expect } from 'vitest';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import { it } from '@/test/support/serverTest';
import { TestDevice } from '@/test/support/TestDevice';

async function sellBeer(device, saleCount = 1) {
  for (let index = 0; index < saleCount; index += 1) {
    await device.takeOrder(7, [[1, 'Beer']]);
    await device.payTable(7);
  }
}

async function cloneDevice({ adapters }, secureValues = adapters.secureStorage.values) {
  const storage = createMemoryStorage(new Map(adapters.storage.values));
  const clone = new TestDevice({ ...adapters, storage, secureStorage: createMemoryStorage(new Map(secureValues)) });
  await clone.restart();
  return clone;
}

it('numbers receipts without gaps per register, across two devices and a reinstall', async ({ festival }) => {
  const [first, second] = [await festival.startDevice('waiter'), await festival.startDevice('waiter')];
  for (const device of [first, second]) await sellBeer(device, 2);
  for (const device of [first, second]) await device.sync();

  const reinstalled = await festival.startDevice('waiter', { secureStorage: first.adapters.secureStorage });
  await sellBeer(reinstalled);
  await reinstalled.sync();

  const receiptsByRegister = Object.values(
    groupBy(await festival.listRows('receipts'), (receipt) => receipt.registerId),
  );
  expect(receiptsByRegister.map((receipts) => receipts.map((receipt) => receipt.number).sort()).sort()).toEqual([
    [1],
    [1, 2],
    [1, 2],
  ]);
});

it('gives a restored backup a new register and keeps its queue', async ({ festival }) => {
  const device = await festival.startDevice('waiter');
  await sellBeer(device);

  const restored = await cloneDevice(device, []);

  expect(restored.view.registerId).not.toBe(device.view.registerId);
  expect(restored.view.queue).toEqual(device.view.queue);
});

it('books and flags the sales of a complete clone', async ({ festival }) => {
  const device = await festival.startDevice('waiter');
  await sellBeer(device);
  const clone = await cloneDevice(device);

  for (const each of [device, clone]) await sellBeer(each);
  for (const each of [device, clone]) await each.sync();

  expect(await festival.listRows('receipts')).toHaveLength(3);
  expect((await festival.listRows('operations')).flatMap((operation) => operation.flags)).toContain(
    'duplicateReceiptNumber',
  );
});

it('continues on a new register once it sees a clone’s operation', async ({ festival }) => {
  const device = await festival.startDevice('waiter');
  await sellBeer(device);
  const clone = await cloneDevice(device);
  await sellBeer(clone);
  await clone.sync();

  await device.sync();

  expect(device.view.registerId).not.toBe(clone.view.registerId);
});

it('sends packed operations again to a node that has lost them', async ({ server, festival }) => {
  const device = await festival.startDevice('waiter');
  await sellBeer(device, 40);
  await device.sync();
  await device.restart();
  for (const table of ['operations', 'registers']) await server.context.db.deleteFrom(table).execute();

  await device.sync();

  expect(await festival.listRows('operations')).toHaveLength(80);
});

it.for([
  { state: 'acknowledged', dayCount: 29, isKept: true },
  { state: 'acknowledged', dayCount: 32, isKept: false },
  { state: 'queued', dayCount: 400, isKept: true },
])(
  '$state operations after $dayCount days: kept is $isKept',
  async ({ state, dayCount, isKept }, { server, festival }) => {
    const device = await festival.startDevice('waiter');
    await sellBeer(device);
    if (state === 'acknowledged') await device.sync();

    server.clock.advance(dayCount * DAY_MS);
    await device.restart();

    expect([...device.adapters.storage.values.keys()].some((key) => key.startsWith('register/'))).toBe(isKept);
  },
);
