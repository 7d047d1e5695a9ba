import { sumBy } from 'es-toolkit';
import type { MenuItem } from '../menu/buildMenu';
import { calculateCostCents } from './costs';
import type { StockLevels } from './stockLevels';
import type { Ingredient, RecipeLine } from './stockSettings';

/** Order tiles show the remaining portions from this number down. */
const LOW_PORTION_COUNT = 20;

export type StockStatus = 'oversold' | 'empty' | 'low' | 'sufficient' | 'untracked';

export function getStockStatus({ id, lowQtyMilli }: Ingredient, levels: StockLevels): StockStatus {
  const level = levels[id];
  if (!level?.isTracked) return 'untracked';
  if (level.qtyMilli < 0) return 'oversold';
  if (level.qtyMilli === 0) return 'empty';
  return level.qtyMilli <= lowQtyMilli ? 'low' : 'sufficient';
}

export function needsRestocking(ingredient: Ingredient, levels: StockLevels): boolean {
  return ['oversold', 'empty', 'low'].includes(getStockStatus(ingredient, levels));
}

/** Returns what the stock of `ingredients` is worth at their current cost, in cents. */
export function calculateStockValue(ingredients: Ingredient[], levels: StockLevels): number {
  return sumBy(ingredients, (ingredient) =>
    calculateCostCents(ingredient, Math.max(0, levels[ingredient.id]?.qtyMilli ?? 0)),
  );
}

/** Returns the whole portions that the scarcest ingredient allows, or `null` if none is tracked. */
export function countPortions(recipeLines: RecipeLine[], levels: StockLevels): number | null {
  const portionCounts = recipeLines.flatMap(({ ingredientId, qtyMilli }) => {
    const level = levels[ingredientId];
    return level?.isTracked ? [Math.max(0, Math.floor(level.qtyMilli / qtyMilli))] : [];
  });
  return portionCounts.length > 0 ? Math.min(...portionCounts) : null;
}

/** Returns the portions of the best-stocked item on sale if they are few, otherwise `null`. */
export function countLowPortions(items: MenuItem[], levels: StockLevels): number | null {
  const itemsOnSale = items.filter((item) => !item.isSoldOut);
  if (itemsOnSale.length === 0) return null;
  const portionCount = Math.max(...itemsOnSale.map((item) => countPortions(item.recipeLines, levels) ?? Infinity));
  return portionCount <= LOW_PORTION_COUNT ? portionCount : null;
}

/** Returns the items that are on sale although their stock allows no further portion. */
export function listSoldOutSuggestions(items: MenuItem[], levels: StockLevels): MenuItem[] {
  return items.filter(
    (item) => item.article.active && !item.isSoldOut && countPortions(item.recipeLines, levels) === 0,
  );
}
