import { HOUR_MS, MINUTE_MS } from '@wimpel/domain/common/time';
import { createCancellation, createDelivery } from '@wimpel/domain/orders/lineActions';
import { applyQueueToStock } from '@wimpel/domain/stock/stockLevels';
import { createStockMovement } from '@wimpel/domain/stock/stockMovement';
import { chunk, sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { BEER, OrderScenario } from '@/test/support/OrderScenario';
import { it } from '@/test/support/serverTest';
import { addBeerRecipe } from '@/test/support/stockFixtures';
import { bookRecords } from '../sync/bookRecords';
import { projectStock } from './projectStock';
import { listOversoldIngredients, loadStockLevels } from './stockQueries';

const subtractMinutes = (minutes) => Date.now() - minutes * MINUTE_MS;

it('derives stock from purchases, waste and sales', async ({ server, festival }) => {
  const stocked = await addBeerRecipe(server, festival);
  await stocked.bookMovement('purchase', 50_000);
  await stocked.bookMovement('waste', 300);
  await stocked.bookOrder(7, [[3, 'Beer']]);

  expect(await stocked.getLagerMilli()).toBe(48_200);
});

it('does not deduct a sale that was made before a count and arrives after it', async ({ server, festival }) => {
  const stocked = await addBeerRecipe(server, festival);
  await stocked.bookMovement('count', 40_000, subtractMinutes(5));
  await stocked.bookOrder(7, [[3, 'Beer']], subtractMinutes(10));

  expect(await stocked.getLagerMilli()).toBe(40_000);
});

it('deducts a sale that was made after a count and arrives before it', async ({ server, festival }) => {
  const stocked = await addBeerRecipe(server, festival);
  await stocked.bookOrder(7, [[3, 'Beer']], subtractMinutes(5));
  await stocked.bookMovement('count', 40_000, subtractMinutes(10));

  expect(await stocked.getLagerMilli()).toBe(38_500);
});

it('books a sale beyond the stock and lists the ingredient as oversold', async ({ server, festival }) => {
  const stocked = await addBeerRecipe(server, festival);
  await stocked.bookMovement('purchase', 500);
  await stocked.bookOrder(7, [[3, 'Beer']]);

  expect(await stocked.runWrite(listOversoldIngredients)).toEqual([
    { id: stocked.lagerId, name: 'Lager', unit: 'l', qtyMilli: -1000 },
  ]);
});

it('shows an oversold ingredient in the review list', async ({ server, festival }) => {
  const stocked = await addBeerRecipe(server, festival);
  await stocked.bookMovement('purchase', 500);
  await stocked.bookOrder(7, [[3, 'Beer']]);

  const http = await festival.createHttpClient('cashier');
  const { body } = await http.get(`/festivals/${festival.festivalId}/review-items`);

  expect(body).toMatchObject([{ kind: 'oversoldStock', name: 'Lager' }]);
});

it('lets a device subtract its queued orders from the pulled stock', async ({ server, festival }) => {
  const stocked = await addBeerRecipe(server, festival);
  await stocked.bookMovement('purchase', 50_000);
  const device = await stocked.startDevice('waiter');
  await device.takeOrder(7, [[4, 'Beer']]);

  expect(applyQueueToStock(device.view.totals.stock, device.view.queue)[stocked.lagerId].qtyMilli).toBe(48_000);
});

it('needs no database for an order without recipes', async () => {
  const { state, records } = new OrderScenario([BEER]);
  const booking = { db: null, records, orders: [state], bundles: [{ orderId: state.order.id, records }] };

  await expect(projectStock(booking)).resolves.toBeUndefined();
});

/** Few distinct minutes, so that equal timestamps occur. */
const minuteValues = fc.nat(6);
const saleValues = fc
  .record({
    minute: minuteValues,
    qty: fc.integer({ min: 1, max: 5 }),
    deliveredQty: fc.nat(5),
    cancelledQty: fc.nat(5),
  })
  .map((sale) => ({
    ...sale,
    deliveredQty: Math.min(sale.deliveredQty, sale.qty),
    cancelledQty: Math.min(sale.cancelledQty, sale.qty),
  }));
const movementValues = fc.record({
  id: fc.uuid({ version: 4 }),
  minute: minuteValues,
  kind: fc.constantFrom('purchase', 'count', 'waste'),
  qtyMilli: fc.nat(50_000),
});
const historyValues = fc.record({
  sales: fc.array(saleValues, { minLength: 1, maxLength: 4 }),
  movements: fc.uniqueArray(movementValues, { maxLength: 4, selector: (movement) => movement.id }),
});

function writeHistory(stocked, { sales, movements }) {
  const register = stocked.createRegister('admin');
  const startMs = Date.now() - HOUR_MS;
  const getTimeMs = (minute) => startMs + minute * MINUTE_MS;
  const saleRecords = sales.flatMap(({ minute, qty, deliveredQty, cancelledQty }) => {
    const {
      order,
      lines: [line],
    } = register.takeOrder(getTimeMs(minute), 7, [[qty, 'Beer']]);
    const reason = { kind: 'cancellation', reason: 'Mistake' };
    const laterRecords = register.write(getTimeMs(minute + 2), ({ createId }) => [
      ...(deliveredQty > 0 ? [createDelivery({ line, qty: deliveredQty }, createId)] : []),
      ...(cancelledQty > 0 ? [createCancellation({ line, qty: cancelledQty }, reason, createId)] : []),
    ]);
    return [order, ...laterRecords];
  });
  const movementRecords = movements.flatMap(({ id, minute, ...draft }) =>
    register.write(getTimeMs(minute), () => [createStockMovement(id, stocked.lagerId, draft)]),
  );
  return [...saleRecords, ...movementRecords];
}

/** The rule of the manual, applied to the whole history at once. */
function calculateExpectedMilli({ sales, movements }) {
  const count = sortBy(movements, ['minute', 'id']).findLast((movement) => movement.kind === 'count');
  const isAfterCount = ({ minute }) => !count || minute > count.minute;
  const movedMilli = sumBy(movements.filter(isAfterCount), ({ kind, qtyMilli }) =>
    kind === 'waste' ? -qtyMilli : qtyMilli,
  );
  const soldQty = sumBy(sales.filter(isAfterCount), (sale) =>
    Math.max(sale.qty - sale.cancelledQty, sale.deliveredQty),
  );
  return (count?.qtyMilli ?? 0) + movedMilli - soldQty * 500;
}

/** Books `batches` in a transaction that is rolled back, and returns the stock that they led to. */
async function projectBatches(server, { clubId, festivalId, lagerId }, batches) {
  const db = await server.context.db.startTransaction().execute();
  try {
    const write = {
      db,
      clubId,
      festivalId,
      context: server.context,
      sourceNodeId: null,
      logChange() {},
      getSettingsRevision: () => 'unchanged',
      afterCommit() {},
    };
    for (const batch of batches) await bookRecords(write, batch, []);
    return (await loadStockLevels(write))[lagerId]?.qtyMilli ?? 0;
  } finally {
    await db.rollback().execute();
  }
}

it(
  'reaches the same stock for any arrival order, batching and repetition',
  { timeout: 120_000 },
  async ({ server, festival }) => {
    const stocked = await addBeerRecipe(server, festival);

    await fc.assert(
      fc.asyncProperty(
        historyValues,
        fc.integer({ min: 1, max: 5 }),
        fc.gen(),
        async (history, batchSize, generate) => {
          const records = writeHistory(stocked, history);
          const arrivals = generate(fc.shuffledSubarray, [...records, ...records], { minLength: 2 * records.length });

          expect(await projectBatches(server, stocked, chunk(arrivals, batchSize))).toBe(
            calculateExpectedMilli(history),
          );
        },
      ),
      { seed: 8, numRuns: 60 },
    );
  },
);
