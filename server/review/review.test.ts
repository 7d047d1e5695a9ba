import { expect } from 'vitest';
import { bookDoublePayment, getAs, reverseReceipt, sellLines } from '@/test/support/cashActions';
import { it } from '@/test/support/serverTest';

async function listItems(festival) {
  return (await getAs(festival, 'cashier', '/review-items')).body;
}

it('removes an item when its review record arrives', async ({ festival }) => {
  await bookDoublePayment(festival, 7);
  const [{ key }] = await listItems(festival);
  const cashier = festival.createRegister('cashier');
  cashier.write(Date.now(), ({ createId }) => [{ type: 'review', id: createId(), itemKey: key }]);
  await festival.bookRegisters(cashier);

  expect(await listItems(festival)).toEqual([]);
});

it('finds an excess refund whose reversals arrive before the receipt', async ({ festival }) => {
  const waiter = await festival.startDevice('waiter');
  const receipt = await sellLines(waiter, [[1, 'Beer']]);
  for (const role of ['cashier', 'admin']) {
    const device = await festival.startDevice(role);
    await reverseReceipt(device, receipt);
    await device.sync();
  }
  await waiter.sync();

  expect(await listItems(festival)).toMatchObject([{ kind: 'excessRefund', receiptId: receipt.id, amountCents: 400 }]);
});

it('lists the flagged operations of one device as one item', async ({ festival }) => {
  const waiter = await festival.startDevice('waiter');
  for (const tableNo of [1, 2]) await waiter.takeOrder(tableNo, [[1, 'Beer']]);
  await (
    await festival.createHttpClient('admin')
  ).put(`/festivals/${festival.festivalId}/status`, { status: 'closed' });
  await waiter.sync();

  expect(await listItems(festival)).toMatchObject([
    { kind: 'flaggedOperations', flag: 'festivalClosed', operationCount: 2 },
  ]);
});

it('lists a refused operation with its table and amount', async ({ festival }) => {
  const counter = festival.createRegister('counter');
  counter.takeOrder(Date.now(), 9, [[1, 'Beer']]);
  await (await festival.createHttpClient('counter')).post('/sync/push', counter.takePush());

  expect(await listItems(festival)).toMatchObject([
    { kind: 'refusedOperation', code: 'forbidden', tableNo: 9, amountCents: 400 },
  ]);
});
