import { listStockUsages, type StockUsage } from '@wimpel/domain/stock/listStockUsages';
import { applyStockChanges, type StockChange } from '@wimpel/domain/stock/stockLevels';
import { filterRecords } from '@wimpel/domain/sync/records';
import { differenceBy, keyBy, pick, uniq } from 'es-toolkit';
import { isAnyOf } from '../database/isAnyOf';
import { buildInsert } from '../database/rowWrites';
import { executeWrites } from '../database/writeRows';
import type { Booking } from '../sync/Booking';
import { buildLevelWrite, deriveCountedLevels } from './levelWrites';
import { loadStockLevels } from './stockQueries';
import { MOVEMENT_FIELDS } from './tables';

function serializeUsage({ orderId, lineId, ingredientId, usedAt, qtyMilli }: StockUsage): string {
  return [orderId, lineId, ingredientId, usedAt, qtyMilli].join('/');
}

function toStockChanges(usages: StockUsage[], kind: StockChange['kind']): StockChange[] {
  return usages.map(({ ingredientId, qtyMilli, usedAt }) => ({ ingredientId, kind, qtyMilli, createdAt: usedAt }));
}

async function loadUsages({ db, clubId }: Booking, orderIds: string[]): Promise<StockUsage[]> {
  if (orderIds.length === 0) return [];
  return db
    .selectFrom('stockUsages')
    .selectAll()
    .where('clubId', '=', clubId)
    .where(isAnyOf('orderId', orderIds))
    .execute();
}

async function deleteUsages({ db, clubId }: Booking, orderIds: string[]): Promise<void> {
  if (orderIds.length === 0) return;
  await db.deleteFrom('stockUsages').where('clubId', '=', clubId).where(isAnyOf('orderId', orderIds)).execute();
}

/** Returns the usages that the booking's orders have now, and how they differ from the stored ones. */
async function compareUsages(booking: Booking): Promise<Record<'current' | 'removed' | 'added', StockUsage[]>> {
  const { orders, bundles, newOrderIds } = booking;
  const recipeOrders = orders.filter(({ lines }) => lines.some((line) => line.recipeLines.length > 0));
  const bundlesByOrder = keyBy(bundles, (bundle) => bundle.orderId);
  const current = recipeOrders.flatMap((state) =>
    listStockUsages(state, bundlesByOrder[state.order.id]?.records ?? []),
  );
  const knownOrderIds = recipeOrders.map(({ order }) => order.id).filter((id) => !newOrderIds.has(id));
  const stored = await loadUsages(booking, knownOrderIds);
  return {
    current,
    removed: differenceBy(stored, current, serializeUsage),
    added: differenceBy(current, stored, serializeUsage),
  };
}

/** Runs no query for a booking without movements and recipes. */
export async function projectStock(booking: Booking): Promise<void> {
  const { db, clubId, festivalId, records } = booking;
  const { current, removed, added } = await compareUsages(booking);
  const movements = filterRecords(records, 'stockMovement');
  const changes = [...toStockChanges(removed, 'saleReversal'), ...toStockChanges(added, 'sale'), ...movements];
  if (changes.length === 0) return;

  const storedLevels = await loadStockLevels(booking, uniq(changes.map((change) => change.ingredientId)));
  const usageRows = current.map((usage) => ({ ...usage, clubId, festivalId }));
  const movementRows = movements.map((movement) => ({ ...pick(movement, MOVEMENT_FIELDS), clubId, festivalId }));
  await deleteUsages(booking, uniq(removed.map((usage) => usage.orderId)));
  await executeWrites(db, [
    buildInsert('stockUsages', usageRows),
    buildInsert('stockMovements', movementRows),
    buildLevelWrite(booking, applyStockChanges(storedLevels, changes)),
  ]);
  await deriveCountedLevels(booking, changes);
}
