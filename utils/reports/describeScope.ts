import { formatDateRange } from '@wimpel/domain/formatting/formatDates';
import { isSameSeries } from '@wimpel/domain/reports/comparison';
import type { FestivalFigures } from '@wimpel/domain/reports/report';
import { getStartYear, type ReportScope } from '@wimpel/domain/reports/reportScope';
import type { ReportWording } from '@/types/reportWording';
import { formatDay } from './describeTimes';

export type ScopeFestival = Pick<FestivalFigures, 'id' | 'name' | 'startDate' | 'endDate' | 'status'>;

export function findScopeFestival(scope: ReportScope, festivals: ScopeFestival[]): ScopeFestival | undefined {
  return scope.kind === 'period' ? undefined : festivals.find(({ id }) => id === scope.festivalId);
}

/** Adds the year to a name that several festivals share. */
export function describeScope(scope: ReportScope, festivals: ScopeFestival[], { t, language }: ReportWording): string {
  if (scope.kind === 'period') {
    const year = scope.from.slice(0, 4);
    const isWholeYear = scope.from === `${year}-01-01` && scope.to === `${year}-12-31`;
    return isWholeYear ? year : formatDateRange(scope.from, scope.to, language);
  }
  const festival = findScopeFestival(scope, festivals);
  if (!festival) return t('reports.unknown');
  const isNameShared = festivals.some(({ id, name }) => name === festival.name && id !== festival.id);
  const name = isNameShared ? `${festival.name} ${getStartYear(festival)}` : festival.name;
  return scope.kind === 'day' ? `${name} · ${formatDay(scope.day, language)}` : name;
}

/** Like `describeScope`, but only the year if that suffices to tell `scope` from `otherScope`. */
export function describeComparedScope(
  scope: ReportScope,
  otherScope: ReportScope,
  festivals: ScopeFestival[],
  wording: ReportWording,
): string {
  const festival = findScopeFestival(scope, festivals);
  const other = findScopeFestival(otherScope, festivals);
  const isYearSufficient =
    festival &&
    other &&
    scope.kind === otherScope.kind &&
    isSameSeries(festival, other) &&
    getStartYear(festival) !== getStartYear(other);
  return isYearSufficient ? String(getStartYear(festival)) : describeScope(scope, festivals, wording);
}
