import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import { formatQuantity, type StockUnit } from '@wimpel/domain/stock/quantity';
import { applyQueueToStock, type StockLevels } from '@wimpel/domain/stock/stockLevels';
import type { Ingredient } from '@wimpel/domain/stock/stockSettings';
import { countLowPortions } from '@wimpel/domain/stock/stockStatus';
import { deburr, sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useLanguage } from '@/hooks/useLanguage';
import type { FestivalView } from '@/types/festivalView';

/** Every tile selects from the levels, so the queue is applied once per view. */
const levelsByView = new WeakMap<FestivalView, StockLevels>();

function selectStockLevels(view: FestivalView): StockLevels {
  const levels = levelsByView.get(view) ?? applyQueueToStock(view.totals.stock, view.queue);
  levelsByView.set(view, levels);
  return levels;
}

/** Returns the stock of the last pull with this device's queued orders and movements. */
export function useStockLevels(): StockLevels {
  return useFestivalView(selectStockLevels);
}

/** Returns the remaining portions of `items` if they are few. Renders again only when that number changes. */
export function useLowPortionCount(items: MenuItem[]): number | null {
  return useFestivalView((view) => countLowPortions(items, selectStockLevels(view)));
}

/** Returns the club's unarchived ingredients by name. */
export function useIngredients(): Ingredient[] {
  const ingredientsById = useFestivalView((view) => view.settings.ingredient);
  return useMemo(() => {
    const ingredients = Object.values(ingredientsById).filter((ingredient) => !ingredient.isArchived);
    return sortBy(ingredients, [(ingredient) => deburr(ingredient.name).toLowerCase(), 'id']);
  }, [ingredientsById]);
}

export function useFormatQuantity(): (qtyMilli: number, unit: StockUnit) => string {
  const language = useLanguage();
  return (qtyMilli, unit) => formatQuantity(qtyMilli, unit, language);
}
