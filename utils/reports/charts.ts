import { formatDate } from '@wimpel/domain/formatting/formatDates';
import { alignHours, type Comparison } from '@wimpel/domain/reports/comparison';
import { sumCosts } from '@wimpel/domain/reports/figures';
import { groupHoursByDay } from '@wimpel/domain/reports/hours';
import type { CostYear, Overview } from '@wimpel/domain/reports/report';
import type { ReportChart } from '@wimpel/domain/reports/reportChart';
import type { ReportWording } from '@/types/reportWording';
import { describeYear } from './costTables';
import {
  describeFestivalDay,
  describeHour,
  describeHourIndex,
  describePeaks,
  formatDay,
  formatHour,
  formatHourIndex,
} from './describeTimes';

/** Returns one chart per business day. */
export function buildHourCharts(
  { hours, timeZone, festivalIds }: Overview,
  { t, language }: ReportWording,
): ReportChart[] {
  return groupHoursByDay(hours).map((day) => ({
    key: day.businessDay,
    name: festivalIds.length > 1 ? formatDate(day.businessDay, language) : formatDay(day.businessDay, language),
    badge: describePeaks(day.hours, timeZone, t),
    seriesNames: [t('reports.labels.revenue')],
    bars: day.hours.map((hour) => ({
      axisLabel: formatHour(hour.startAt, timeZone),
      label: describeHour(hour, timeZone),
      valuesCents: [hour.revenueCents],
      isMuted: !hour.isPeak,
    })),
  }));
}

/** Returns no chart for a single day. */
export function buildDayCharts({ hours }: Overview, { t, language }: ReportWording): ReportChart[] {
  const bars = groupHoursByDay(hours).map(({ businessDay, revenueCents }) => ({
    axisLabel: formatDay(businessDay, language, 'short'),
    label: formatDate(businessDay, language),
    valuesCents: [revenueCents],
  }));
  return bars.length > 1
    ? [{ key: 'days', name: t('reports.tables.days'), seriesNames: [t('reports.labels.revenue')], bars }]
    : [];
}

/** Returns one chart per festival day. */
export function buildComparisonCharts(comparison: Comparison, { t }: ReportWording): ReportChart[] {
  return alignHours(comparison.map((side) => side.festivalHours)).map(({ festivalDay, hours }) => ({
    key: String(festivalDay),
    name: describeFestivalDay(festivalDay, t),
    seriesNames: comparison.map((side) => side.name),
    bars: hours.map(({ hourIndex, revenuesCents }) => ({
      axisLabel: formatHourIndex(hourIndex),
      label: describeHourIndex(hourIndex),
      valuesCents: revenuesCents,
    })),
  }));
}

/** Returns no chart if no year has costs. */
export function buildCostCharts(years: CostYear[], wording: ReportWording): ReportChart[] {
  const { t } = wording;
  if (years.every((year) => sumCosts(year.costs) === 0)) return [];
  const bars = years.map((year) => ({
    axisLabel: String(year.year),
    label: describeYear(year, wording),
    valuesCents: [sumCosts(year.costs)],
    isMuted: year.isRunning,
  }));
  return [{ key: 'years', name: t('reports.labels.costs'), seriesNames: [t('reports.labels.costs')], bars }];
}
