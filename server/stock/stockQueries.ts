import type { StockLevels } from '@wimpel/domain/stock/stockLevels';
import type { MovementCursor, MovementPage } from '@wimpel/domain/stock/stockMovement';
import type { Ingredient } from '@wimpel/domain/stock/stockSettings';
import { getStockStatus } from '@wimpel/domain/stock/stockStatus';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isAnyOf } from '../database/isAnyOf';
import { PREPARED } from '../database/preparedStatements';
import type { ClubScope } from '../database/tables';
import { listClubSettings } from '../settings/settingQueries';
import { MOVEMENT_FIELDS } from './tables';

const MOVEMENTS_PAGE_SIZE = 50;

export interface OversoldIngredient extends Pick<Ingredient, 'id' | 'name' | 'unit'> {
  /** Negative. */
  qtyMilli: number;
}

/** A subquery for the stock of `ingredientIds`, by default of all unarchived ingredients. Reads one row for each. */
export function selectStockLevels({ clubId }: ClubScope, ingredientIds?: string[]): RawBuilder<StockLevels> {
  const isRequested = ingredientIds
    ? isAnyOf('ingredientId', ingredientIds)
    : sql`ingredient_id in (select id from ingredients where club_id = ${clubId} and not is_archived)`;
  return sql`(
    select coalesce(json_object_agg(ingredient_id, json_build_object(
      'qtyMilli', qty_milli,
      'countedAt', to_char(counted_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
      'isTracked', is_tracked
    )), '{}')
    from stock_levels where club_id = ${clubId} and ${isRequested}
  )`;
}

export async function loadStockLevels(scope: ClubScope, ingredientIds?: string[]): Promise<StockLevels> {
  const query = scope.db.selectNoFrom(selectStockLevels(scope, ingredientIds).as('levels')).modifyEnd(PREPARED);
  return (await query.executeTakeFirstOrThrow()).levels;
}

/** Returns the ingredients of which more was sold than was in stock. A purchase or a count resolves each. */
export async function listOversoldIngredients(scope: ClubScope): Promise<OversoldIngredient[]> {
  const levels = await loadStockLevels(scope);
  const ingredients = await listClubSettings(scope, 'ingredient');
  return ingredients
    .filter((ingredient) => getStockStatus(ingredient, levels) === 'oversold')
    .map(({ id, name, unit }) => ({ id, name, unit, qtyMilli: levels[id]?.qtyMilli ?? 0 }));
}

/** Pages through an ingredient's movements of all festivals. */
export async function listMovements(
  { db, clubId }: ClubScope,
  ingredientId: string,
  cursor: MovementCursor,
): Promise<MovementPage> {
  const movements = await db
    .selectFrom('stockMovements')
    .select(MOVEMENT_FIELDS)
    .where('clubId', '=', clubId)
    .where('ingredientId', '=', ingredientId)
    .$if(cursor.createdAt !== undefined, (query) =>
      query.where(sql<SqlBool>`(created_at, id) < (${cursor.createdAt}, ${cursor.id ?? null})`),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(MOVEMENTS_PAGE_SIZE)
    .execute();
  const lastOfFullPage = movements[MOVEMENTS_PAGE_SIZE - 1];
  return {
    movements,
    nextCursor: lastOfFullPage ? { createdAt: lastOfFullPage.createdAt, id: lastOfFullPage.id } : null,
  };
}
