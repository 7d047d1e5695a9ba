import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { BookedMovement, MovementCursor } from '@wimpel/domain/stock/stockMovement';
import { filterRecords } from '@wimpel/domain/sync/records';
import { uniqBy } from 'es-toolkit';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { fetchMovements } from '@/services/api/stockApi';

const REFETCH_INTERVAL_MS = 15_000;
const FIRST_PAGE: MovementCursor = {};

interface MovementHistory {
  /** Newest first, starting with those that only this device holds. */
  movements: BookedMovement[];
  isLoading: boolean;
  error: unknown;
  retry: () => void;
  loadMore: () => void;
}

export function useMovements(ingredientId: string): MovementHistory {
  const { api } = useFestivalContext();
  const queuedMovements = useFestivalView((view) => view.queue)
    .flatMap(({ records, authorId, createdAt }) =>
      filterRecords(records, 'stockMovement').map((movement) => ({ ...movement, authorId, createdAt })),
    )
    .filter((movement) => movement.ingredientId === ingredientId)
    .reverse();

  const query = useInfiniteQuery({
    // The count is part of the key, so that the list is fetched again as soon as a movement was uploaded.
    queryKey: ['movements', ingredientId, queuedMovements.length],
    queryFn: ({ pageParam }) => fetchMovements(api, ingredientId, pageParam),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const fetchedMovements = query.data?.pages.flatMap((page) => page.movements) ?? [];

  return {
    movements: uniqBy([...queuedMovements, ...fetchedMovements], (movement) => movement.id),
    isLoading: query.isPending,
    error: query.error,
    retry: () => void query.refetch(),
    loadMore() {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
