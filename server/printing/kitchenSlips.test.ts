import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@wimpel/domain/common/time';
import { FESTIVAL_DEFAULTS } from '@wimpel/domain/festivals/festival';
import { createOrder } from '@wimpel/domain/orders/createOrder';
import { createCancellation, createLineChange, createTableMove } from '@wimpel/domain/orders/lineActions';
import { expect } from 'vitest';
import { createSeedLines } from '@/dev/demo/createSeedLines';
import { getAs } from '@/test/support/cashActions';
import { payGuestOrder } from '@/test/support/payGuestOrder';
import { it, SAUSAGES, waitForSlips } from '@/test/support/printingTest';
import { createTestFestival } from '@/test/support/testFestival';
import { writeNodeRecords } from '../sync/writeNodeRecords';

/** Orders two sausages at table 10, then sends the records that `buildRecords` returns for their line. */
async function amendOrder(festival, buildRecords) {
  const device = await festival.startDevice('waiter');
  await device.takeOrder(10, SAUSAGES);
  await device.commit((context) => buildRecords(device.listLines(10)[0], context));
  await device.sync();
  await waitForSlips(festival, 'printed', 'printed');
}

it('prints one slip per producing printer', async ({ festival, printing }) => {
  const grill = await printing.addPrinter(festival);
  const bar = await printing.addPrinter(festival, { categoryNames: ['Drinks'] });

  await festival.bookOrder(12, [...SAUSAGES, [1, 'Fries'], [3, 'Beer']]);

  await waitForSlips(festival, 'printed', 'printed');
  expect(grill.slips).toMatchObject([{ text: expect.stringMatching(/12\s+-+\s+2x Sausage\s+1x Fries\s+-+\s+Lena/) }]);
  expect(bar.slips).toMatchObject([{ text: expect.stringMatching(/-\s+3x Beer\s+-/) }]);
});

it('gives a category without a printer a digital slip', async ({ festival, printing }) => {
  await printing.addPrinter(festival);
  await festival.bookOrder(12, [...SAUSAGES, [3, 'Beer']]);

  const { recentSlips } = (await getAs(festival, 'admin', '/printing')).body;

  expect(recentSlips.filter((slip) => slip.state === 'digital')).toMatchObject([
    { printerId: null, content: { lines: [{ name: 'Beer' }] } },
  ]);
});

it('prints each slip once when two pushes carry the same orders', async ({ festival, printing }) => {
  const printer = await printing.addPrinter(festival);
  const register = festival.createRegister('waiter');
  for (const tableNo of [1, 2, 3]) register.takeOrder(Date.now(), tableNo, SAUSAGES);
  const push = register.takePush();
  const http = await festival.createHttpClient('waiter');

  await Promise.all([http.post('/sync/push', push), http.post('/sync/push', push)]);
  await http.post('/sync/push', push);

  await waitForSlips(festival, 'printed', 'printed', 'printed');
  expect(printer.slips.map(({ text }) => /Table\s+(\d)/.exec(text)[1])).toEqual(['1', '2', '3']);
});

it('prints one move notice that names both tables', async ({ festival, printing }) => {
  const printer = await printing.addPrinter(festival);

  await amendOrder(festival, (line) => [createTableMove(line, 3, randomUUID)]);

  expect(printer.slips[1].text).toMatch(/TABLE MOVE\s+From table 10 to table\s+3\s+-+\s+2x Sausage/);
});

it('prints a cancellation', async ({ festival, printing }) => {
  const printer = await printing.addPrinter(festival);

  await amendOrder(festival, (line) => [
    createCancellation({ line, qty: 1 }, { kind: 'cancellation', reason: 'Mistake' }, randomUUID),
  ]);

  expect(printer.slips[1].text).toMatch(/CANCELLED[^]+-1x Sausage/);
});

it('prints a change as one slip', async ({ festival, printing }) => {
  const printer = await printing.addPrinter(festival);

  await amendOrder(festival, (line, { createdAt }) =>
    createLineChange({ line, qty: 3, reason: 'Changed', changedAt: createdAt }, randomUUID),
  );

  expect(printer.slips[1].text).toMatch(/OLD:\s+2x Sausage\s+NEW:\s+3x Sausage/);
});

it('prints a guest order that is paid after 20 minutes', async ({ server, festival, printing }) => {
  await printing.addPrinter(festival);
  const lines = createSeedLines(festival.menu, SAUSAGES);
  const order = { ...createOrder({ tableNo: 4, lines, tableLines: [] }, randomUUID), source: 'qr', guestCode: 'A12' };
  await festival.runWrite((write) => writeNodeRecords(write, [order]));
  server.clock.advance(20 * MINUTE_MS);
  const cashier = await festival.startDevice('cashier');

  await payGuestOrder(cashier, cashier.view.orders[0], { tableNo: 4, quantities: [2] });
  await cashier.sync();

  expect(await waitForSlips(festival, 'printed')).toMatchObject([{ userId: festival.userIds.cashier }]);
});

it('delivers a paper-only category once it is printed', async ({ festival, printing }) => {
  await printing.addPrinter(festival, { isPaperOnly: true });

  await festival.bookOrder(12, [...SAUSAGES, [3, 'Beer']]);

  await waitForSlips(festival, 'printed');
  expect((await festival.startDevice('counter')).listLines(12)).toMatchObject([
    { name: 'Sausage', pendingQty: 0, deliveries: [{ authorId: null }] },
    { name: 'Beer', pendingQty: 3 },
  ]);
});

it('writes no slip and refuses its routes while the module is off', async ({ server, printing }) => {
  const festival = await createTestFestival(server, { modules: { ...FESTIVAL_DEFAULTS.modules, printing: false } });
  await printing.addPrinter(festival);

  await festival.bookOrder(12, SAUSAGES);

  expect(await festival.listRows('slips')).toEqual([]);
  expect((await getAs(festival, 'admin', '/printing')).body.code).toBe('moduleDisabled');
});
