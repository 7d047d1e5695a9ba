import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** `undefined` on the last page. */
export type NextPageLoader = (() => void) | undefined;

export function getNextPageLoader({
  hasNextPage,
  isFetchingNextPage,
  fetchNextPage,
}: UseInfiniteQueryResult): NextPageLoader {
  if (!hasNextPage) return undefined;
  return () => {
    if (!isFetchingNextPage) void fetchNextPage();
  };
}
