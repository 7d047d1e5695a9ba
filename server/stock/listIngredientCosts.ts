import type { Ingredient, PackCost } from '@wimpel/domain/stock/stockSettings';
import { sql } from 'kysely';
import { isAnyOf } from '../database/isAnyOf';
import type { ClubScope } from '../database/tables';

export interface FestivalIngredientCost extends Pick<Ingredient, 'name' | 'unit'>, PackCost {
  festivalId: string;
  ingredientId: string;
}

/** Returns what each ingredient of each festival's recipes cost at that festival. Reads no sales. */
export async function listIngredientCosts(
  { db, clubId }: ClubScope,
  festivalIds: string[],
): Promise<FestivalIngredientCost[]> {
  const { rows } = await sql<FestivalIngredientCost>`
    with used as (
      select distinct festival_id, (line ->> 'ingredientId')::uuid as ingredient_id
      from recipes, jsonb_array_elements(lines) as line
      where club_id = ${clubId} and ${isAnyOf('festivalId', festivalIds)} and not is_archived
    )
    select used.festival_id, used.ingredient_id, ingredient.name, ingredient.unit,
      coalesce(snapshot.pack_qty_milli, ingredient.pack_qty_milli) as pack_qty_milli,
      coalesce(snapshot.pack_cost_cents, ingredient.pack_cost_cents) as pack_cost_cents
    from used
    join ingredients as ingredient on ingredient.club_id = ${clubId} and ingredient.id = used.ingredient_id
    left join cost_snapshots as snapshot on snapshot.club_id = ${clubId} and not snapshot.is_archived
      and snapshot.festival_id = used.festival_id and snapshot.ingredient_id = used.ingredient_id
    order by ingredient.name, used.festival_id`.execute(db);
  return rows;
}
