import { applyStockChanges, type StockChange, type StockLevels } from '@wimpel/domain/stock/stockLevels';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { buildUpsert, type RowWrite } from '../database/rowWrites';
import type { ClubScope } from '../database/tables';
import { executeWrites } from '../database/writeRows';

export function buildLevelWrite({ clubId }: ClubScope, levels: StockLevels): RowWrite {
  const rows = Object.entries(levels).map(([ingredientId, level]) => ({ ...level, clubId, ingredientId }));
  return buildUpsert('stockLevels', ['clubId', 'ingredientId'], rows);
}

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

/** A count can arrive after sales that followed it, so its level is derived again from the stored `changes`. */
export async function deriveCountedLevels(scope: ClubScope, changes: StockChange[]): Promise<void> {
  const counts = changes.filter((change) => change.kind === 'count');
  const changesSinceCounts: StockChange[] = [];
  for (const ingredientId of uniq(counts.map((count) => count.ingredientId))) {
    changesSinceCounts.push(...(await listChangesSinceCount(scope, ingredientId)));
  }
  await executeWrites(scope.db, [buildLevelWrite(scope, applyStockChanges({}, changesSinceCounts))]);
}
