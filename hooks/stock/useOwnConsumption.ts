import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { OwnConsumptionEntry } from '@wimpel/domain/stock/ownConsumption';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { fetchOwnConsumption } from '@/services/api/stockApi';

const REFETCH_INTERVAL_MS = 30_000;

export function useOwnConsumption(): UseQueryResult<OwnConsumptionEntry[]> {
  const { api, festivalId } = useFestivalContext();
  return useQuery({
    queryKey: ['ownConsumption', festivalId],
    queryFn: () => fetchOwnConsumption(api),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
