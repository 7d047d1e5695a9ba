import type { UseQueryResult } from '@tanstack/react-query';
import { calculateRevenueChange, suggestBaseScope, type Comparison } from '@wimpel/domain/reports/comparison';
import type { CostYear, FestivalFigures, Overview, Report } from '@wimpel/domain/reports/report';
import type { ReportScope } from '@wimpel/domain/reports/reportScope';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useFestival } from '@/hooks/festival/useFestivalView';
import type { NamedSignatureSummary } from '@/utils/reports/buildSignatureTable';
import {
  describeComparedScope,
  describeScope,
  findScopeFestival,
  type ScopeFestival,
} from '@/utils/reports/describeScope';
import { useCostYearsQuery, useOverviewQuery, useReportQuery, useSignaturesQuery } from './reportQueries';
import { useFestivalFigures } from './useFestivalFigures';
import { useReportWording } from './useReportWording';

export interface Reports {
  scope: ReportScope;
  /** The festival of `scope`, or the open one for a period. */
  festival: ScopeFestival;
  /** The business days of `festival` that can be chosen. Never empty. */
  days: string[];
  /** What `scope` is compared with. */
  baseScope: ReportScope | null;
  festivals: FestivalFigures[];
  selectScope: (scope: ReportScope) => void;
  selectBaseScope: (scope: ReportScope) => void;
  getScopeName: (scope: ReportScope) => string;
  reportQuery: UseQueryResult<Report>;
  baseQuery: UseQueryResult<Overview | null>;
  costYearsQuery: UseQueryResult<CostYear[]>;
  comparison: Comparison | undefined;
  signatures: NamedSignatureSummary[];
  revenueChange: { percent: number; baseName: string; isRunning: boolean } | undefined;
  /** No response is still awaited for the first time. */
  isSettled: boolean;
}

/** The state and the data of the Reports tab. */
export function useReports(): Reports {
  const wording = useReportWording();
  const openFestival = useFestival();
  const { data: festivals = [], isPending: areFestivalsPending } = useFestivalFigures();
  const [scope, setScope] = useState<ReportScope>({ kind: 'festival', festivalId: openFestival.id });
  const [chosenBaseScope, selectBaseScope] = useState<ReportScope | null>(null);

  const knownFestivals = [openFestival, ...festivals];
  const festival = findScopeFestival(scope, knownFestivals) ?? openFestival;
  const baseScope = chosenBaseScope ?? suggestBaseScope(scope, festivals);
  const reportQuery = useReportQuery(scope);
  const baseQuery = useOverviewQuery(baseScope);
  const costYearsQuery = useCostYearsQuery();
  const signaturesQuery = useSignaturesQuery(reportQuery.data?.festivalIds ?? []);
  const festivalHours = useReportQuery({ kind: 'festival', festivalId: festival.id }).data?.hours ?? [];

  function selectScope(nextScope: ReportScope): void {
    if (nextScope.kind !== scope.kind || nextScope.kind === 'day') selectBaseScope(null);
    setScope(nextScope);
  }

  const comparison: Comparison | undefined =
    reportQuery.data && baseQuery.data && baseScope
      ? [
          { ...reportQuery.data, name: describeComparedScope(scope, baseScope, knownFestivals, wording) },
          { ...baseQuery.data, name: describeComparedScope(baseScope, scope, knownFestivals, wording) },
        ]
      : undefined;
  const days = festivalHours.length > 0 ? uniq(festivalHours.map((hour) => hour.businessDay)) : [festival.startDate];
  const coversLatestDay = scope.kind === 'festival' || (scope.kind === 'day' && scope.day === days.at(-1));
  const isRunning = festival.status === 'active' && coversLatestDay;
  const percent = comparison
    ? calculateRevenueChange(comparison[0].festivalHours, comparison[1].festivalHours, isRunning)
    : null;

  return {
    scope,
    festival,
    days,
    baseScope,
    festivals,
    selectScope,
    selectBaseScope,
    getScopeName: (namedScope) => describeScope(namedScope, knownFestivals, wording),
    reportQuery,
    baseQuery,
    costYearsQuery,
    comparison,
    signatures: (signaturesQuery.data ?? []).map(({ festivalId, ...summary }) => ({
      ...summary,
      festivalName: describeScope({ kind: 'festival', festivalId }, knownFestivals, wording),
    })),
    revenueChange: comparison && percent !== null ? { percent, baseName: comparison[1].name, isRunning } : undefined,
    isSettled:
      !areFestivalsPending &&
      ![reportQuery, baseQuery, costYearsQuery, signaturesQuery].some((query) => query.isPending),
  };
}
