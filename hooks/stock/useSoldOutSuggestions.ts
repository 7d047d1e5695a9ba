import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import { matchesFilter } from '@wimpel/domain/serving/servingFilter';
import { listSoldOutSuggestions } from '@wimpel/domain/stock/stockStatus';
import { useServingFilter } from '@/hooks/counter/useServingFilter';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import * as menuApi from '@/services/api/menuApi';
import { useStockLevels } from './useStock';

/** Returns the articles of this serving point that are on sale without stock. */
export function useSoldOutSuggestions(): MenuItem[] {
  const { filter } = useServingFilter();
  return listSoldOutSuggestions(useMenu().items, useStockLevels()).filter((item) =>
    matchesFilter(filter, { articleId: item.id, categoryId: item.category.id }),
  );
}

export function useMarkSoldOut(): (articleId: string) => Promise<unknown> {
  const setSoldOut = useSaveSettings(menuApi.setSoldOut);
  return (articleId) => setSoldOut(articleId, true);
}
