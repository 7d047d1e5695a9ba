import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import {
  HISTORY_PAGE_SIZE,
  matchesHistoryFilter,
  type HistoryEntry,
  type HistoryFilter,
} from '@wimpel/domain/history/historyEntry';
import { useState } from 'react';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useOwnLogQuery, useRefetchAfterUpload, type CombinedQuery } from '@/hooks/festival/festivalQueries';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { fetchHistoryPage } from '@/services/api/cashApi';
import { readOwnHistory } from '@/services/history/ownHistory';
import { getNextPageLoader, type NextPageLoader } from '@/utils/getNextPageLoader';

const RECENT_ENTRY_COUNT = 5;

interface HistoryState extends CombinedQuery<HistoryEntry[]> {
  /** No node answers, so the list holds only what this device wrote. */
  isDeviceOnly: boolean;
  /** Why the festival's history is missing although the device is online. */
  remoteError: Error | null;
  loadMore: NextPageLoader;
}

/** Pages through the festival's history, or through the device's own while there is no connection. */
export function useHistory(filter: HistoryFilter): HistoryState {
  const { api, festivalId } = useFestivalContext();
  // A device that is still connecting must not flash its own entries first.
  const isOnline = useFestivalView(({ connection }) => connection === 'online' || connection === 'connecting');
  const isEnabled = useIsFocused() && isOnline;
  const [ownLimit, setOwnLimit] = useState(HISTORY_PAGE_SIZE);

  const remote = useInfiniteQuery({
    queryKey: [festivalId, 'history', filter],
    queryFn: ({ pageParam }) => fetchHistoryPage(api, { ...filter, beforeId: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page.hasMore ? page.entries.at(-1)?.id : undefined),
    enabled: isEnabled,
    gcTime: 0,
  });
  useRefetchAfterUpload(remote.refetch, isEnabled);

  const isDeviceOnly = !isOnline || remote.isError;
  const own = useOwnLogQuery(
    ['history', filter, ownLimit],
    (replica) => readOwnHistory(replica, (entry) => matchesHistoryFilter(entry, filter), ownLimit),
    isDeviceOnly,
  );

  if (isDeviceOnly) {
    const { data, error } = own;
    const loadMore = (): void => setOwnLimit((data?.entries.length ?? 0) + HISTORY_PAGE_SIZE);
    return {
      data: data?.entries,
      error,
      refetch: isOnline ? remote.refetch : own.refetch,
      isDeviceOnly,
      remoteError: isOnline ? remote.error : null,
      loadMore: data?.hasMore ? loadMore : undefined,
    };
  }
  return {
    data: remote.data?.pages.flatMap((page) => page.entries),
    error: null,
    refetch: remote.refetch,
    isDeviceOnly,
    remoteError: null,
    loadMore: getNextPageLoader(remote),
  };
}

/** Returns the newest entries that concern this device's purse. */
export function useRecentCashEntries(): HistoryEntry[] | undefined {
  const { data } = useOwnLogQuery(['recentCash'], (replica) =>
    readOwnHistory(replica, (entry) => entry.shiftId !== null, RECENT_ENTRY_COUNT),
  );
  return data?.entries;
}
