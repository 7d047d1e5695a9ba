import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { CreateFestivalRequest, FestivalListItem } from '@wimpel/domain/festivals/festival';
import { useAppContext } from '@/contexts/AppContext';
import { createFestival, fetchFestivals } from '@/services/api/festivalsApi';

const FESTIVALS_QUERY_KEY = ['festivals'];
const REFETCH_INTERVAL_MS = 15_000;

export function useFestivalList(): UseQueryResult<FestivalListItem[]> {
  const { client } = useAppContext();
  return useQuery({
    queryKey: FESTIVALS_QUERY_KEY,
    queryFn: async () => {
      // No festival is open on the picker, so nothing else would upload a waiting queue.
      await client.uploadQueues();
      await client.session.refreshAccount();
      return fetchFestivals(client.api);
    },
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

/** Returns the function that creates a festival and opens it. */
export function useCreateFestival(): (request: CreateFestivalRequest) => Promise<void> {
  const { api, session } = useAppContext().client;
  const queryClient = useQueryClient();
  return async (request) => {
    const festival = await createFestival(api, request);
    await queryClient.invalidateQueries({ queryKey: FESTIVALS_QUERY_KEY });
    await session.selectFestival(festival.id);
  };
}
