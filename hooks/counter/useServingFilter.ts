import { getServingFilterId, type FilterSelection } from '@wimpel/domain/serving/servingFilter';
import { xor } from 'es-toolkit';
import { useMemo } from 'react';
import { useAppContext } from '@/contexts/AppContext';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useReportError } from '@/hooks/useReportError';
import { saveFilterOnDevice } from '@/services/sync/servingFilterSync';

const EMPTY_FILTER: FilterSelection = { categoryIds: [], articleIds: [] };

interface ServingFilterState {
  filter: FilterSelection;
  toggleCategory: (categoryId: string) => void;
  toggleArticle: (articleId: string) => void;
  clearFilter: () => void;
}

export function useServingFilter(): ServingFilterState {
  const { clock } = useAppContext().client;
  const { replica, scheduler, festivalId, userId } = useFestivalContext();
  const reportError = useReportError();
  const filterId = useMemo(() => getServingFilterId(festivalId, userId), [festivalId, userId]);
  const filter: FilterSelection = useFestivalView((view) => view.settings.servingFilter[filterId]) ?? EMPTY_FILTER;

  function saveFilter(selection: FilterSelection): void {
    saveFilterOnDevice(replica, selection, clock.now()).catch(reportError);
    scheduler.requestSync();
  }

  function listArticleIds(categoryId: string): string[] {
    return replica.view.menu.items.filter((item) => item.category.id === categoryId).map((item) => item.id);
  }

  function toggleCategory(categoryId: string): void {
    const categoryArticleIds = listArticleIds(categoryId);
    saveFilter({
      categoryIds: xor(filter.categoryIds, [categoryId]),
      articleIds: filter.articleIds.filter((id) => !categoryArticleIds.includes(id)),
    });
  }

  /** Unticking an article of a selected category replaces the category by its other articles. */
  function toggleArticle(articleId: string): void {
    const splitCategoryIds = filter.categoryIds.filter(
      (id) => id === replica.view.menu.itemsById[articleId]?.category.id,
    );
    saveFilter({
      categoryIds: xor(filter.categoryIds, splitCategoryIds),
      articleIds: xor([...filter.articleIds, ...splitCategoryIds.flatMap(listArticleIds)], [articleId]),
    });
  }

  return { filter, toggleCategory, toggleArticle, clearFilter: () => saveFilter(EMPTY_FILTER) };
}
