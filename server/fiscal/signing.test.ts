import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@wimpel/domain/common/time';
import { createCancellation } from '@wimpel/domain/orders/lineActions';
import { createShiftOpening } from '@wimpel/domain/registers/registerState';
import { sortBy } from 'es-toolkit';
import { expect } from 'vitest';
import { getAs } from '@/test/support/cashActions';
import { bookClosedShift, bookSale, FISCAL_OPTIONS, writeCashEntry, writeSale } from '@/test/support/fiscalActions';
import { putFestivalRoute } from '@/test/support/putFestivalRoute';
import { it as base } from '@/test/support/serverTest';
import { createTestFestival } from '@/test/support/testFestival';
import { createServer } from '../createServer';
import { getReceiptLayout } from '../receipts/getReceiptLayout';

const it = base.extend({
  festival: async ({ server }, provide) => {
    await provide(await createTestFestival(server, FISCAL_OPTIONS));
    server.fiscalSigner.mode = 'up';
  },
});

async function waitForSignatures(festival, count) {
  await expect.poll(() => festival.listRows('fiscalSignatures')).toHaveLength(count);
  return sortBy(await festival.listRows('fiscalSignatures'), ['transactionNumber']);
}

async function bookSaleDuringOutage(server, festival, mode = 'down') {
  server.fiscalSigner.mode = mode;
  const receipt = await bookSale(festival);
  await expect.poll(() => festival.listRows('fiscalOutages')).toHaveLength(1);
  return receipt;
}

async function loadLayout({ context }, festival, receiptId) {
  return (await getReceiptLayout({ ...festival, db: context.db }, receiptId, 'de', Date.now())).layout;
}

function countRequests(server, recordId) {
  return server.fiscalSigner.signedReceipts.filter((request) => request.recordId === recordId).length;
}

it('signs orders, receipts and cash movements', async ({ festival }) => {
  await bookClosedShift(
    festival,
    (register) => {
      register.write(Date.now() - 30, (context) => [createShiftOpening(5000, context)]);
      writeSale(register, [[1, 'Beer']], { timeMs: Date.now() - 20 });
      writeCashEntry(register, { timeMs: Date.now() - 10 });
    },
    { differenceCents: -50 },
  );

  const signatures = await waitForSignatures(festival, 5);

  expect(signatures.map((signature) => signature.processData)).toEqual([
    'Beleg^0.00_0.00_0.00_0.00_50.00^50.00:Bar',
    '1;"Beer";4.00',
    'Beleg^4.00_0.00_0.00_0.00_0.00^4.00:Bar',
    'Beleg^0.00_0.00_0.00_0.00_-20.00^-20.00:Bar',
    'Beleg^0.00_0.00_0.00_0.00_-0.50^-0.50:Bar',
  ]);
});

it('marks a receipt as unsigned while the module is slow', async ({ server, festival }) => {
  const receipt = await bookSaleDuringOutage(server, festival, 'slow');

  const { notes, qrCode } = await loadLayout(server, festival, receipt.id);

  expect(notes).toContain('TSE ausgefallen. Dieser Beleg ist nicht signiert.');
  expect(qrCode).toBeNull();
});

it('keeps the outage on a receipt that was signed late', async ({ server, festival }) => {
  const receipt = await bookSaleDuringOutage(server, festival);
  server.fiscalSigner.mode = 'up';
  await waitForSignatures(festival, 2);

  const { notes, qrCode } = await loadLayout(server, festival, receipt.id);

  expect(notes.at(-1)).toMatch(/^TSE ausgefallen\. Nachträglich signiert am /);
  expect(qrCode).toMatch(/^V0;WIMPEL-\w{20};Kassenbeleg-V1;Beleg\^4\.00/);
});

it('signs the oldest record first after an outage and a restart', async ({ server, festival }) => {
  const newer = await bookSaleDuringOutage(server, festival);
  await server.stop();
  await server.start();
  const older = await bookSale(festival, [[1, 'Cola']], { timeMs: Date.now() - MINUTE_MS });

  server.fiscalSigner.mode = 'up';

  const [, first, , second] = await waitForSignatures(festival, 4);
  expect([first.recordId, second.recordId]).toEqual([older.id, newer.id]);
});

it('signs once although two processes share the database', async ({ server, festival, onTestFinished }) => {
  const secondServer = await createServer(server);
  onTestFinished(secondServer.close);
  await secondServer.app.listen({ host: '127.0.0.1', port: 0 });
  const register = festival.createRegister('waiter');
  const receipts = Array.from({ length: 40 }, () => writeSale(register, [[1, 'Beer']]));

  await festival.bookRegisters(register);
  await waitForSignatures(festival, 80);

  expect(receipts.map(({ id }) => countRequests(server, id))).toEqual(Array(40).fill(1));
});

it('logs one outage for the sales of a phone that was offline', async ({ festival }) => {
  const register = festival.createRegister('waiter');
  const { createdAt } = register.takeOrder(Date.now() - 5 * MINUTE_MS, 1, [[1, 'Beer']]).order;
  writeSale(register, [[1, 'Cola']], { timeMs: Date.now() - MINUTE_MS });
  await (await festival.createHttpClient('waiter')).post('/sync/push', register.takePush());
  await waitForSignatures(festival, 3);

  const { body } = await getAs(festival, 'admin', '/fiscal/outages');

  expect(body.outages).toMatchObject([
    { reason: 'deviceOffline', registerId: register.registerId, startedAt: createdAt },
  ]);
});

it('signs a cancellation only once its order has arrived', async ({ festival }) => {
  const [waiter, cashier] = ['waiter', 'cashier'].map(festival.createRegister);
  const [line] = waiter.takeOrder(Date.now(), 1, [[1, 'Fries']]).lines;
  cashier.write(Date.now() + 1, ({ createId }) => [
    createCancellation({ line, qty: 1 }, { kind: 'cancellation', reason: 'Mistake' }, createId),
  ]);
  await festival.bookRegisters(cashier);
  await bookSale(festival);
  await waitForSignatures(festival, 2);

  await festival.bookRegisters(waiter);

  expect((await waitForSignatures(festival, 4)).at(-1).processData).toBe('-1;"Fries";3.00');
});

it('does not sign what was sold while the module was off', async ({ server, festival }) => {
  await putFestivalRoute(festival, '/fiscal/mode', { mode: 'off' });
  const receipt = await bookSale(festival);
  await putFestivalRoute(festival, '/fiscal/mode', { mode: 'on' });

  await bookSale(festival);
  await waitForSignatures(festival, 2);

  expect(countRequests(server, receipt.id)).toBe(0);
});

it('keeps signatures out of order bundles', async ({ festival }) => {
  await bookSale(festival);
  await waitForSignatures(festival, 2);

  const { body } = await (
    await festival.createHttpClient('waiter')
  ).get(`/sync/pull?festivalId=${festival.festivalId}`);

  expect(body.orders[0].records.map((record) => record.type).toSorted()).toEqual(['order', 'receipt']);
});

it('refuses a signature from a device', async ({ festival }) => {
  await bookSale(festival);
  const [signature] = await waitForSignatures(festival, 2);
  const register = festival.createRegister('admin');
  register.write(Date.now(), () => [{ ...signature, type: 'fiscalSignature', id: randomUUID() }]);

  const { status } = await (await festival.createHttpClient('admin')).post('/sync/push', register.takePush());

  expect(status).toBe(403);
});

it('pages through the unsigned receipts', async ({ server, festival }) => {
  const oldest = await bookSaleDuringOutage(server, festival);
  await bookClosedShift(festival, (register) => Array.from({ length: 50 }, () => writeSale(register, [[1, 'Beer']])));
  const path = '/fiscal/receipts?status=unsigned';

  const { body: firstPage } = await getAs(festival, 'admin', path);
  const { body: secondPage } = await getAs(festival, 'admin', `${path}&beforeId=${firstPage.receipts.at(-1).id}`);

  expect(secondPage).toMatchObject({ receipts: [{ id: oldest.id }], hasMore: false });
});
