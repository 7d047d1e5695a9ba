import type {
  CostYear,
  FestivalFigures,
  OrderLinePage,
  Overview,
  Report,
  WaitingTimes,
} from '@wimpel/domain/reports/report';
import { getDayFilter, type DayFilter, type ReportScope } from '@wimpel/domain/reports/reportScope';
import type { ApiClient } from './ApiClient';

function fetchScoped<Body>(api: ApiClient, scope: ReportScope, name: string): Promise<Body> {
  const prefix = scope.kind === 'period' ? '' : `/festivals/${scope.festivalId}`;
  return api.request({ method: 'GET', path: `${prefix}/reports/${name}`, query: getDayFilter(scope) });
}

export function fetchOverview(api: ApiClient, scope: ReportScope): Promise<Overview> {
  return fetchScoped(api, scope, 'overview');
}

export async function fetchReport(api: ApiClient, scope: ReportScope): Promise<Report> {
  const [overview, waiting] = await Promise.all([
    fetchOverview(api, scope),
    fetchScoped<WaitingTimes>(api, scope, 'waiting'),
  ]);
  return { ...overview, waiting };
}

export function fetchFestivalFigures(api: ApiClient): Promise<FestivalFigures[]> {
  return api.request({ method: 'GET', path: '/reports/festivals' });
}

export function fetchCostYears(api: ApiClient): Promise<CostYear[]> {
  return api.request({ method: 'GET', path: '/reports/cost-development' });
}

export function fetchOrderLinePage(
  api: ApiClient,
  festivalId: string,
  query: DayFilter & { afterId?: string },
): Promise<OrderLinePage> {
  return api.request({ method: 'GET', path: `/festivals/${festivalId}/reports/order-lines`, query });
}
