import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import type { FestivalApi } from '@/services/api/FestivalApi';
import { countOwnOperations } from '@/services/history/findOwnRecords';
import type { FestivalReplica } from '@/services/sync/FestivalReplica';

const REFETCH_INTERVAL_MS = 10_000;

/** What `QueryBody` needs, for data that combines the device's records with a response. */
export interface CombinedQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Refetches when an upload has emptied the queue, so that a response includes what this device just wrote. */
export function useRefetchAfterUpload(refetch: () => unknown, isEnabled: boolean): void {
  const { viewStore } = useFestivalContext();
  useEffect(() => {
    if (!isEnabled) return;
    return viewStore.subscribe((view, previous) => {
      if (view.queue.length === 0 && previous.queue.length > 0) refetch();
    });
  }, [viewStore, refetch, isEnabled]);
}

/** Keeps a response current while its screen is visible. Nothing is cached afterwards, because amounts go stale. */
export function useLiveQuery<Data>(
  key: QueryKey,
  request: (api: FestivalApi) => Promise<Data>,
  isNeeded = true,
): UseQueryResult<Data> {
  const { api, festivalId } = useFestivalContext();
  const isEnabled = useIsFocused() && isNeeded;
  const query = useQuery({
    queryKey: [festivalId, ...key],
    queryFn: () => request(api),
    enabled: isEnabled,
    refetchInterval: REFETCH_INTERVAL_MS,
    gcTime: 0,
  });
  useRefetchAfterUpload(query.refetch, isEnabled);
  return query;
}

/** Reads the device's own operations, and again after each new or refused one. */
export function useOwnLogQuery<Data>(
  key: QueryKey,
  read: (replica: FestivalReplica) => Promise<Data>,
  isNeeded = true,
): UseQueryResult<Data> {
  const { replica, festivalId } = useFestivalContext();
  const operationCount = useFestivalView(() => countOwnOperations(replica));
  const refusalCount = useFestivalView((view) => view.refusals.length);
  const isEnabled = useIsFocused() && isNeeded;
  return useQuery({
    queryKey: [festivalId, 'ownLog', ...key, operationCount, refusalCount],
    queryFn: () => read(replica),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
