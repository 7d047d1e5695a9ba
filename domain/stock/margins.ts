import { orderBy } from 'es-toolkit';
import type { MenuItem } from '../menu/buildMenu';

export interface Margin {
  cents: number;
  /** The share of the price, rounded. `null` for a free article. */
  percent: number | null;
}

/** Returns price minus recipe cost, or `null` without a recipe. */
export function calculateMargin(priceCents: number, unitCostCents: number | null): Margin | null {
  if (unitCostCents === null) return null;
  const cents = priceCents - unitCostCents;
  return { cents, percent: priceCents > 0 ? Math.round((100 * cents) / priceCents) : null };
}

export function getItemMargin({ article, unitCostCents }: MenuItem): Margin | null {
  return calculateMargin(article.priceCents, unitCostCents);
}

/** Sorts by highest margin first, and puts items without one last. */
export function sortByMargin(items: MenuItem[], measure: keyof Margin): MenuItem[] {
  return orderBy(items, [(item) => getItemMargin(item)?.[measure] ?? -Infinity], ['desc']);
}
