import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { CostYear, Overview, Report } from '@wimpel/domain/reports/report';
import type { ReportScope } from '@wimpel/domain/reports/reportScope';
import { orderBy } from 'es-toolkit';
import { useAppContext } from '@/contexts/AppContext';
import { useRefetchAfterUpload } from '@/hooks/festival/festivalQueries';
import type { ApiClient } from '@/services/api/ApiClient';
import { fetchFestivalSignatures, type FestivalSignatures } from '@/services/api/fetchFestivalSignatures';
import { fetchCostYears, fetchOverview, fetchReport } from '@/services/api/reportsApi';

const KEY_PREFIX = 'reports';
const REFETCH_INTERVAL_MS = 30_000;
const MAX_INACTIVE_QUERY_COUNT = 8;

function removeOldestQueries(queryClient: QueryClient): void {
  const cache = queryClient.getQueryCache();
  const queries = cache.findAll({ queryKey: [KEY_PREFIX], type: 'inactive' });
  const newestFirst = orderBy(queries, [(query) => query.state.dataUpdatedAt], ['desc']);
  for (const query of newestFirst.slice(MAX_INACTIVE_QUERY_COUNT)) cache.remove(query);
}

/** Keeps a response current while the tab is visible, and keeps the latest responses for an offline start. */
function usePersistedQuery<Data>(key: QueryKey, request: (api: ApiClient) => Promise<Data>): UseQueryResult<Data> {
  const { api } = useAppContext().client;
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: [KEY_PREFIX, ...key],
    queryFn: async ({ client }) => {
      const data = await request(api);
      removeOldestQueries(client);
      return data;
    },
    enabled: isFocused,
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { isPersisted: true },
  });
  useRefetchAfterUpload(query.refetch, isFocused);
  return query;
}

export function useReportQuery(scope: ReportScope): UseQueryResult<Report> {
  return usePersistedQuery(['report', scope], (api) => fetchReport(api, scope));
}

export function useOverviewQuery(scope: ReportScope | null): UseQueryResult<Overview | null> {
  return usePersistedQuery(['overview', scope], async (api) => scope && fetchOverview(api, scope));
}

export function useCostYearsQuery(): UseQueryResult<CostYear[]> {
  return usePersistedQuery(['costYears'], fetchCostYears);
}

export function useSignaturesQuery(festivalIds: string[]): UseQueryResult<FestivalSignatures[]> {
  return usePersistedQuery(['signatures', festivalIds], (api) =>
    Promise.all(festivalIds.map((festivalId) => fetchFestivalSignatures(api, festivalId))),
  );
}
