import { HOUR_MS } from '@wimpel/domain/common/time';
import { createCancellation, createLineChange } from '@wimpel/domain/orders/lineActions';
import {
  calculateAverageBill,
  calculateNetRevenue,
  calculateSalesMargin,
  listPaymentTypes,
  listVatRows,
} from '@wimpel/domain/reports/figures';
import { expect } from 'vitest';
import { writeReversal } from '@/dev/demo/scriptedActions';
import { addPromotion } from '@/test/support/cashActions';
import { bookSale, getReport } from '@/test/support/reportActions';
import { it } from '@/test/support/serverTest';
import { addBeerRecipe } from '@/test/support/stockFixtures';
import { setFestivalStatus } from '../festivals/setFestivalStatus';

const TIME = '2026-07-10T17:00:00.000Z';
const TIME_MS = Date.parse(TIME);

function bookCancellation(festival, line, kind = 'cancellation') {
  const admin = festival.createRegister('admin');
  admin.write(TIME_MS, ({ createId }) => [
    createCancellation({ line, qty: line.qty }, { kind, reason: 'Left' }, createId),
  ]);
  return festival.bookRegisters(admin);
}

it('rounds VAT once per receipt and rate', async ({ festival }) => {
  await bookSale(festival, TIME, Array(10).fill([1, 'Cola']));

  expect(listVatRows((await getReport(festival)).totals)).toEqual([
    { rate: 19, grossCents: 2500, vatCents: 399, receiptVatCents: 399 },
  ]);
});

it('keeps deposit and a taxed tip out of revenue and its VAT', async ({ festival }) => {
  await bookSale(festival, TIME, [[1, 'Stein']], { tipCents: 100, club: { ...festival.club, tipRecipient: 'club' } });

  expect(listVatRows((await getReport(festival)).totals)).toEqual([
    { rate: 19, grossCents: 400, vatCents: 64, receiptVatCents: 112 },
  ]);
});

it('has no VAT for a receipt of a small business', async ({ festival }) => {
  await bookSale(festival, TIME, [[1, 'Beer']], { club: { ...festival.club, isSmallBusiness: true } });

  expect(calculateNetRevenue((await getReport(festival)).totals)).toBe(400);
});

it('splits a bill with a voucher by amount', async ({ festival }) => {
  const voucher = { promotion: await addPromotion(festival), code: 'FEST', index: 0 };
  await bookSale(festival, TIME, [[2, 'Beer']], { voucher });

  expect(listPaymentTypes((await getReport(festival)).totals)).toEqual([
    { type: 'cash', amountCents: 300, billCount: 1 },
    { type: 'voucher', amountCents: 500, billCount: 1 },
  ]);
});

it('subtracts a reversal from revenue but not from the average bill', async ({ festival }) => {
  const admin = festival.createRegister('admin');
  writeReversal(admin, TIME_MS, await bookSale(festival, TIME, [[2, 'Beer']]));
  await festival.bookRegisters(admin);

  const { totals } = await getReport(festival);

  expect([totals.revenueCents, calculateAverageBill(totals)]).toEqual([0, 800]);
});

it('lists a cancellation under the person who cancelled', async ({ festival }) => {
  const { lines } = await festival.bookOrder(1, [[2, 'Beer']], TIME_MS);
  await bookCancellation(festival, lines[0]);

  expect((await getReport(festival)).people).toMatchObject([{ userId: festival.userIds.admin, cancelledCents: 800 }]);
});

it('takes back a cancellation that a concurrent payment overrides', async ({ festival }) => {
  const order = await festival.bookOrder(1, [[2, 'Beer']], TIME_MS);
  await bookCancellation(festival, order.lines[0]);
  const waiter = festival.createRegister('waiter');
  waiter.payOrder(TIME_MS, order);
  await festival.bookRegisters(waiter);

  expect((await getReport(festival)).totals).toMatchObject({ cancelledCents: 0, orderCount: 1 });
});

it('does not count a change as a cancellation', async ({ festival }) => {
  const waiter = festival.createRegister('waiter');
  const [line] = waiter.takeOrder(TIME_MS, 1, [[2, 'Beer']]).lines;
  waiter.write(TIME_MS, ({ createId }) =>
    createLineChange({ line, qty: 1, reason: 'Mistyped', changedAt: TIME }, createId),
  );
  await festival.bookRegisters(waiter);

  expect((await getReport(festival)).totals).toMatchObject({ cancelledQty: 0, orderCount: 1 });
});

it('gives only articles with a recipe a margin', async ({ server, festival }) => {
  await bookSale(await addBeerRecipe(server, festival), TIME, [
    [2, 'Beer'],
    [1, 'Sausage'],
  ]);

  expect((await getReport(festival)).articles.map(calculateSalesMargin)).toEqual([{ cents: 520, percent: 65 }, null]);
});

it('counts own consumption at cost and without revenue', async ({ server, festival }) => {
  await bookSale(await addBeerRecipe(server, festival), TIME, [[2, 'Beer', { ownUse: true }]]);

  expect(await getReport(festival)).toMatchObject({
    totals: { revenueCents: 0, billCount: 0 },
    costs: { goodsCostCents: 280 },
  });
});

it('counts the cost of goods that were delivered and written off', async ({ server, festival }) => {
  const admin = (await addBeerRecipe(server, festival)).createRegister('admin');
  const order = admin.takeOrder(TIME_MS, 1, [[2, 'Beer']]);
  admin.deliverOrder(TIME_MS, order);
  await festival.bookRegisters(admin);
  await bookCancellation(festival, order.lines[0], 'writeOff');

  expect(await getReport(festival)).toMatchObject({ totals: { writtenOffCents: 800 }, costs: { goodsCostCents: 280 } });
});

it('counts a selling device that is out of contact', async ({ server, festival }) => {
  await festival.startDevice('waiter');
  server.clock.advance(HOUR_MS);

  expect((await getReport(festival)).unreachableDeviceCount).toBe(1);
});

it('ignores a device that made contact after the festival was closed', async ({ server, festival }) => {
  await festival.runWrite((write) => setFestivalStatus(write, 'closed'));
  server.clock.advance(HOUR_MS);
  await festival.startDevice('admin');
  server.clock.advance(HOUR_MS);

  expect((await getReport(festival)).unreachableDeviceCount).toBe(0);
});
