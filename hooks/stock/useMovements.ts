import { useInfiniteQuery } from '@tanstack/react-query';
import type { BookedMovement, MovementCursor } from '@wimpel/domain/stock/stockMovement';
import { filterRecords } from '@wimpel/domain/sync/records';
import { uniqBy } from 'es-toolkit';
import { useEffect } from 'react';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { fetchMovements } from '@/services/api/stockApi';
import { getNextPageLoader, type NextPageLoader } from '@/utils/getNextPageLoader';

const REFETCH_INTERVAL_MS = 15_000;
const FIRST_PAGE: MovementCursor = {};

interface MovementHistory {
  /** Newest first, starting with those that only this device holds. */
  movements: BookedMovement[];
  isLoading: boolean;
  error: unknown;
  retry: () => void;
  loadMore: NextPageLoader;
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
    queryKey: ['movements', ingredientId],
    queryFn: ({ pageParam }) => fetchMovements(api, ingredientId, pageParam),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const fetchedMovements = query.data?.pages.flatMap((page) => page.movements) ?? [];

  // A movement that leaves the queue must come back from the server.
  const { refetch } = query;
  useEffect(() => {
    void refetch();
  }, [queuedMovements.length, refetch]);

  return {
    movements: uniqBy([...queuedMovements, ...fetchedMovements], (movement) => movement.id),
    isLoading: query.isPending,
    error: query.error,
    retry: () => void refetch(),
    loadMore: getNextPageLoader(query),
  };
}
