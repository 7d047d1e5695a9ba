import { MINUTE_MS } from '@wimpel/domain/common/time';
import { calculateDepositOutstanding, createDepositReturn } from '@wimpel/domain/receipts/depositReturns';
import { buildShiftReportLayout } from '@wimpel/domain/shifts/buildShiftReportLayout';
import { summarizeOpenShift } from '@wimpel/domain/shifts/shiftSummary';
import { describe, expect } from 'vitest';
import { returnSteins } from '@/test/support/OrderScenario';
import { closeShift, closeShiftRemotely, getAs, openShift, sellLines } from '@/test/support/cashActions';
import { it } from '@/test/support/serverTest';

it('keeps offline sales in the shift that is closed right after them', async ({ festival }) => {
  const waiter = await festival.startDevice('waiter');
  await openShift(waiter, 5000);
  await sellLines(waiter, [[2, 'Beer']]);
  await closeShift(waiter, 5800);
  await waiter.sync();

  expect((await getAs(festival, 'cashier', '/shifts')).body).toMatchObject([
    { expectedCents: 5800, countedCents: 5800, lateMovementCount: 0 },
  ]);
});

describe('a shift that a lead closed while its phone held an unsent sale', () => {
  async function closeLostShift(festival) {
    const waiter = await festival.startDevice('waiter');
    const { id } = await openShift(waiter, 5000);
    await waiter.sync();
    await sellLines(waiter, [[1, 'Beer']]);
    await closeShiftRemotely(festival, id, 5400);
    return { waiter, id };
  }

  it('reports the late sale apart from the closed figures', async ({ festival }) => {
    const { waiter, id } = await closeLostShift(festival);
    await waiter.sync();
    const { body: summary } = await getAs(festival, 'cashier', `/shifts/${id}`);
    const { sections } = buildShiftReportLayout(summary, { language: 'en', getUserName: () => 'Lena' });

    expect(sections.slice(1, 4)).toMatchObject([
      { totalRow: { label: 'Expected', amount: '€50.00' } },
      { totalRow: { label: 'Difference', amount: '€4.00' } },
      { title: 'After closing', rows: [{ amount: '€4.00' }, { amount: '€54.00' }], totalRow: { amount: '€0.00' } },
    ]);
  });

  it('is followed by a shift with the next number', async ({ festival }) => {
    const { waiter } = await closeLostShift(festival);
    await waiter.sync();
    await waiter.restart();
    await sellLines(waiter, [[1, 'Cola']]);

    expect(waiter.view.register).toMatchObject({ openShift: { number: 2 }, shiftTotals: { soldCents: 250 } });
  });

  it('takes the closing of the phone itself if that arrives too', async ({ festival }) => {
    const { waiter } = await closeLostShift(festival);
    await closeShift(waiter, 5390);
    await waiter.sync();

    expect(await festival.listRows('shifts')).toMatchObject([{ number: 1, countedCents: 5390 }]);
  });

  it('has a snapshot of the master data', async ({ festival }) => {
    await closeLostShift(festival);

    expect(await festival.listRows('shiftClosings')).toMatchObject([
      { seller: { name: 'Musikverein Lindach' }, festivalName: 'Sommerfest', dsfinvkVersion: '2.4' },
    ]);
  });
});

it('keeps a refused receipt out of the expected cash, also after it is dismissed', async ({ festival }) => {
  const corruptTotal = (url, init) =>
    fetch(url, { ...init, body: init.body?.replace('"totalCents":400', '"totalCents":1') });
  const waiter = await festival.startDevice('waiter', { fetch: corruptTotal });
  await sellLines(waiter, [[1, 'Cola']]);
  const refused = await sellLines(waiter, [[1, 'Beer']]);
  await waiter.sync();
  await waiter.services.replica.dismissRefusal(refused.operationId);
  await waiter.restart();

  expect(waiter.view).toMatchObject({
    refusals: [],
    register: { lastReceiptNumber: 2, shiftTotals: { soldCents: 250 } },
  });
});

it('adds queued returns to the pulled deposit outstanding', async ({ festival }) => {
  const waiter = await festival.startDevice('waiter');
  await sellLines(waiter, [[3, 'Stein']]);
  await waiter.sync();
  const cashier = await festival.startDevice('cashier');
  await cashier.commit((context) => createDepositReturn(festival.club, returnSteins(1), context));

  expect(calculateDepositOutstanding(cashier.view)).toBe(400);
});

it('shows a waiter nothing of what other people took', async ({ festival }) => {
  const cashier = await festival.startDevice('cashier');
  const { id, shiftId, authorId } = await sellLines(cashier, [[1, 'Beer']]);
  await cashier.sync();

  for (const path of [
    '/shifts',
    `/shifts/${shiftId}`,
    `/receipts/${id}`,
    '/history',
    `/history?authorId=${authorId}`,
    '/review-items',
  ]) {
    expect((await getAs(festival, 'waiter', path)).status, path).toBe(403);
  }
});

it('lets no waiter close the shift of another phone', async ({ festival }) => {
  const [cashier, waiter] = [await festival.startDevice('cashier'), await festival.startDevice('waiter')];
  await openShift(cashier, 5000);

  await expect(closeShift(waiter, 0, summarizeOpenShift(cashier.view.register))).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it('lists only the unreachable devices that may hold sales', async ({ server, festival }) => {
  await festival.startDevice('waiter');
  await festival.startDevice('counter');
  const cashier = await festival.startDevice('cashier');
  await openShift(cashier, 0);
  await closeShift(cashier, 0);
  await cashier.sync();
  server.clock.advance(2 * MINUTE_MS);

  expect((await getAs(festival, 'admin', '/closing-checklist')).body.unreachableDevices).toMatchObject([
    { userId: festival.userIds.waiter },
  ]);
});
