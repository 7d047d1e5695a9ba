import { applyStockChanges, type StockChange, type StockLevels } from '@wimpel/domain/stock/stockLevels';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { ClubScope } from '../database/tables';
import { upsertRows } from '../database/writeRows';
import { loadStockLevels } from './stockQueries';

/** Returns the ingredient's last count, then the movements after it, then the sum of the sales after it. */
async function listChangesSinceCount({ db, clubId }: ClubScope, ingredientId: string): Promise<StockChange[]> {
  const movements = db
    .selectFrom('stockMovements')
    .select(['ingredientId', 'kind', 'qtyMilli', 'createdAt'])
    .where('clubId', '=', clubId)
    .where('ingredientId', '=', ingredientId);
  const count = await movements
    .where('kind', '=', 'count')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  const laterMovements = await movements.where('createdAt', '>', count.createdAt).execute();
  const laterSales = await db
    .selectFrom('stockUsages')
    .select(({ fn }) => [
      'ingredientId',
      sql<number>`sum(qty_milli)::bigint`.as('qtyMilli'),
      fn.max('usedAt').as('createdAt'),
    ])
    .where('clubId', '=', clubId)
    .where('ingredientId', '=', ingredientId)
    .where('usedAt', '>', count.createdAt)
    .groupBy('ingredientId')
    .execute();
  return [count, ...laterMovements, ...laterSales.map((sales): StockChange => ({ ...sales, kind: 'sale' }))];
}

/** Applies `changes`, whose movements and usages are already stored, to the running levels. */
export async function updateStockLevels(scope: ClubScope, changes: StockChange[]): Promise<void> {
  const ingredientIds = uniq(changes.map((change) => change.ingredientId));
  const storedLevels = await loadStockLevels(scope, ingredientIds);
  let levels: StockLevels = applyStockChanges(storedLevels, changes);

  // A count can arrive after sales that followed it, so its level is derived again from the tables.
  const counts = changes.filter((change) => change.kind === 'count');
  for (const ingredientId of uniq(counts.map((count) => count.ingredientId))) {
    levels = { ...levels, ...applyStockChanges({}, await listChangesSinceCount(scope, ingredientId)) };
  }

  const rows = Object.entries(levels).map(([ingredientId, level]) => ({
    ...level,
    clubId: scope.clubId,
    ingredientId,
  }));
  await upsertRows(scope.db, 'stockLevels', ['clubId', 'ingredientId'], rows);
}
