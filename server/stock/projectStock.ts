import { listStockUsages, type StockUsage } from '@wimpel/domain/stock/listStockUsages';
import type { StockChange } from '@wimpel/domain/stock/stockLevels';
import { filterRecords } from '@wimpel/domain/sync/records';
import { differenceBy, keyBy, pick, uniq } from 'es-toolkit';
import { isAnyOf } from '../database/isAnyOf';
import { insertRows } from '../database/writeRows';
import type { Booking } from '../sync/Booking';
import { MOVEMENT_FIELDS } from './tables';
import { updateStockLevels } from './updateStockLevels';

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

/** Replaces the stored usages of the booking's orders, and returns the difference. */
async function storeUsages(booking: Booking): Promise<StockChange[]> {
  const { db, clubId, festivalId, orders, bundles, newOrderIds } = booking;
  const recipeOrders = orders.filter(({ lines }) => lines.some((line) => line.recipeLines.length > 0));
  if (recipeOrders.length === 0) return [];

  const bundlesByOrder = keyBy(bundles, (bundle) => bundle.orderId);
  const usages = recipeOrders.flatMap((state) => listStockUsages(state, bundlesByOrder[state.order.id]?.records ?? []));
  const knownOrderIds = recipeOrders.map(({ order }) => order.id).filter((id) => !newOrderIds.has(id));
  const stored = await loadUsages(booking, knownOrderIds);
  const removed = differenceBy(stored, usages, serializeUsage);
  const added = differenceBy(usages, stored, serializeUsage);
  if (removed.length === 0 && added.length === 0) return [];

  if (removed.length > 0) {
    const outdatedOrderIds = uniq(removed.map((usage) => usage.orderId));
    await db
      .deleteFrom('stockUsages')
      .where('clubId', '=', clubId)
      .where(isAnyOf('orderId', outdatedOrderIds))
      .execute();
  }
  const rows = usages.map((usage) => ({ ...usage, clubId, festivalId }));
  await insertRows(db, 'stockUsages', rows);
  return [...toStockChanges(removed, 'saleReversal'), ...toStockChanges(added, 'sale')];
}

async function storeMovements({ db, clubId, festivalId, records }: Booking): Promise<StockChange[]> {
  const movements = filterRecords(records, 'stockMovement');
  const rows = movements.map((movement) => ({ ...pick(movement, MOVEMENT_FIELDS), clubId, festivalId }));
  await insertRows(db, 'stockMovements', rows);
  return movements;
}

/** Runs no query for a booking without movements and recipes. */
export async function projectStock(booking: Booking): Promise<void> {
  const changes = [...(await storeUsages(booking)), ...(await storeMovements(booking))];
  if (changes.length > 0) await updateStockLevels(booking, changes);
}
