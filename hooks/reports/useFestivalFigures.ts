import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { FestivalFigures } from '@wimpel/domain/reports/report';
import { useAppContext } from '@/contexts/AppContext';
import { useSession } from '@/hooks/useSession';
import { fetchFestivalFigures } from '@/services/api/reportsApi';

const REFETCH_INTERVAL_MS = 30_000;

/** Has no figures for a user who is not an admin, even if some are cached from when they were one. */
export function useFestivalFigures(): UseQueryResult<FestivalFigures[]> {
  const { api } = useAppContext().client;
  const isClubAdmin = useSession().account?.isClubAdmin === true;
  return useQuery({
    queryKey: ['festivalFigures'],
    queryFn: () => fetchFestivalFigures(api),
    select: (figures) => (isClubAdmin ? figures : []),
    enabled: useIsFocused() && isClubAdmin,
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}
