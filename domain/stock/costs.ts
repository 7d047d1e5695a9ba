import { keyBy, mapValues, round, sum } from 'es-toolkit';
import { LIMITS } from '../common/limits';
import type { SettingsIndex } from '../settings/settingsIndex';
import { MILLI_PER_UNIT } from './quantity';
import type { PackCost, RecipeLine } from './stockSettings';

export type CostsByIngredient = Record<string, PackCost>;

/** What an order line copies from its article's recipe. */
export interface CostedRecipe {
  recipeLines: RecipeLine[];
  /** `null` without a recipe. */
  unitCostCents: number | null;
}

export const NO_RECIPE: CostedRecipe = { recipeLines: [], unitCostCents: null };

function calculateFractionalCents({ packCostCents, packQtyMilli }: PackCost, qtyMilli: number): number {
  return (packCostCents * qtyMilli) / packQtyMilli;
}

export function calculateCostCents(cost: PackCost, qtyMilli: number): number {
  return Math.round(calculateFractionalCents(cost, qtyMilli));
}

/** Returns the cost of a kilogram, litre or piece. It is rounded, so it is for display only. */
export function getCostCentsPerUnit(cost: PackCost): number {
  return calculateCostCents(cost, MILLI_PER_UNIT);
}

export function isSameUnitCost(left: PackCost, right: PackCost): boolean {
  return left.packCostCents * right.packQtyMilli === right.packCostCents * left.packQtyMilli;
}

/** Rounds once, after summing. Returns `null` if `lines` is empty or `costs` lacks one of its ingredients. */
export function calculateRecipeCost(lines: RecipeLine[], costs: CostsByIngredient): number | null {
  const lineCents = lines.flatMap(({ ingredientId, qtyMilli }) => {
    const cost = costs[ingredientId];
    return cost ? [calculateFractionalCents(cost, qtyMilli)] : [];
  });
  if (lines.length === 0 || lineCents.length < lines.length) return null;

  // The inner rounding keeps floating-point error from deciding an exact half cent.
  const costCents = Math.round(round(sum(lineCents), 6));
  // An order line holds no more, and a mistyped recipe must not refuse a sale.
  return Math.min(costCents, LIMITS.priceCents);
}

/** Returns the costs that apply to the one festival in `settings`. */
export function getFestivalCosts(settings: Pick<SettingsIndex, 'ingredient' | 'costSnapshot'>): CostsByIngredient {
  const snapshots = Object.values(settings.costSnapshot).filter((snapshot) => !snapshot.isArchived);
  return { ...settings.ingredient, ...keyBy(snapshots, (snapshot) => snapshot.ingredientId) };
}

/** Returns the recipes by article id. While the stock module is off, no article has one. */
export function buildCostedRecipes(
  settings: Pick<SettingsIndex, 'festival' | 'ingredient' | 'costSnapshot' | 'recipe'>,
): Record<string, CostedRecipe> {
  const costs = getFestivalCosts(settings);
  return mapValues(settings.recipe, ({ festivalId, isArchived, lines }) => {
    if (isArchived || !settings.festival[festivalId]?.modules.stock) return NO_RECIPE;
    return { recipeLines: lines, unitCostCents: calculateRecipeCost(lines, costs) };
  });
}
