import { createCancellation } from '@wimpel/domain/orders/lineActions';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { readOwnHistory } from '@/services/history/ownHistory';
import { getAs } from '@/test/support/cashActions';
import { it } from '@/test/support/serverTest';

it('pages through entries with equal timestamps without gaps or repeats', async ({ festival }) => {
  const waiter = festival.createRegister('waiter');
  const timeMs = Date.now();
  const orderIds = range(60).map(() => waiter.takeOrder(timeMs, 1, [[1, 'Beer']]).order.id);
  await festival.bookRegisters(waiter);
  const { body: first } = await getAs(festival, 'cashier', '/history');
  const { body: second } = await getAs(festival, 'cashier', `/history?beforeId=${first.entries.at(-1).id}`);

  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  expect([...first.entries, ...second.entries].map(({ id }) => id).sort()).toEqual(orderIds.sort());
});

it('describes a cancellation that arrived before its order', async ({ festival }) => {
  const [waiter, cashier] = [festival.createRegister('waiter'), festival.createRegister('cashier')];
  const [line] = waiter.takeOrder(Date.now(), 7, [[2, 'Beer']]).lines;
  cashier.write(Date.now(), ({ createId }) => [
    createCancellation({ line, qty: 1 }, { kind: 'writeOff', reason: 'Left' }, createId),
  ]);
  await festival.bookRegisters(cashier);
  await festival.bookRegisters(waiter);
  const { body } = await getAs(
    festival,
    'cashier',
    `/history?type=cancellation&tableNo=7&authorId=${festival.userIds.cashier}`,
  );

  expect(body.entries).toMatchObject([
    { kind: 'writeOff', amountCents: 400, reason: 'Left', items: [{ name: 'Beer', qty: 1 }] },
  ]);
});

it('reads the history of a device from its packed operations', async ({ festival }) => {
  const waiter = await festival.startDevice('waiter');
  for (const tableNo of range(1, 231)) await waiter.takeOrder(tableNo, [[1, 'Beer']]);
  await waiter.sync();
  await waiter.restart();
  const { entries } = await readOwnHistory(waiter.services.replica, () => true, 500);

  expect(entries.map((entry) => entry.tableNo)).toEqual(range(1, 231).reverse());
});
