import { format, parseISO, subYears } from 'date-fns';
import { orderBy, range, sumBy, uniq } from 'es-toolkit';
import { calculateChangePercent, sumArticles, sumByArticle } from './figures';
import { groupByArticle } from './groupArticles';
import type { ArticleSums } from './measures';
import type { ArticleSales, FestivalFigures, FestivalHour, Overview } from './report';
import { getFestivalDay, shiftDay, type ReportScope } from './reportScope';

export type NamedOverview = Overview & { name: string };
/** A report, and the base against which its changes are measured. */
export type Comparison = [NamedOverview, NamedOverview];

export interface AlignedDay {
  festivalDay: number;
  /** `revenuesCents` has one element per compared report. */
  hours: { hourIndex: number; revenuesCents: number[] }[];
}

export interface AlignedArticle {
  name: string | null;
  /** One element per compared report. */
  sums: ArticleSums[];
}

/** Returns whether the names differ only in their numbers, as "Dorffest 2026" and "Dorffest 2027" do. */
export function isSameSeries(left: { name: string }, right: { name: string }): boolean {
  const getStem = (name: string): string => name.toLowerCase().replace(/[\d\s.'’]/g, '');
  return getStem(left.name) === getStem(right.name);
}

function subtractYear(day: string): string {
  return format(subYears(parseISO(day), 1), 'yyyy-MM-dd');
}

/** Returns the period a year earlier, or the previous festival with sales, preferably of the same series. */
export function suggestBaseScope(scope: ReportScope, festivals: FestivalFigures[]): ReportScope | null {
  if (scope.kind === 'period') return { kind: 'period', from: subtractYear(scope.from), to: subtractYear(scope.to) };

  const festival = festivals.find(({ id }) => id === scope.festivalId);
  if (!festival) return null;
  const candidates = orderBy(festivals, ['startDate'], ['desc']).filter(
    ({ startDate, revenueCents }) => startDate < festival.startDate && revenueCents > 0,
  );
  const base = candidates.find((candidate) => isSameSeries(candidate, festival)) ?? candidates[0];
  if (!base) return null;
  if (scope.kind === 'festival') return { kind: 'festival', festivalId: base.id };
  const day = shiftDay(base.startDate, getFestivalDay(scope.day, festival.startDate) - 1);
  return { kind: 'day', festivalId: base.id, day };
}

/** While `isRunning`, both sides count only up to the start of the latest hour of `hours`, which is incomplete. */
export function calculateRevenueChange(
  hours: FestivalHour[],
  baseHours: FestivalHour[],
  isRunning: boolean,
): number | null {
  const end = isRunning ? hours.at(-1) : undefined;
  const isCounted = ({ festivalDay, hourIndex }: FestivalHour): boolean =>
    !end || festivalDay < end.festivalDay || (festivalDay === end.festivalDay && hourIndex < end.hourIndex);
  const sumRevenue = (items: FestivalHour[]): number => sumBy(items.filter(isCounted), (hour) => hour.revenueCents);
  return calculateChangePercent(sumRevenue(hours), sumRevenue(baseHours));
}

export function alignHours(reports: FestivalHour[][]): AlignedDay[] {
  const festivalDays = uniq(reports.flat().map((hour) => hour.festivalDay)).sort((left, right) => left - right);
  return festivalDays.map((festivalDay) => {
    const days = reports.map((hours) => hours.filter((hour) => hour.festivalDay === festivalDay));
    const hourIndexes = days.flat().map((hour) => hour.hourIndex);
    return {
      festivalDay,
      hours: range(Math.min(...hourIndexes), Math.max(...hourIndexes) + 1).map((hourIndex) => ({
        hourIndex,
        revenuesCents: days.map((hours) => hours.find((hour) => hour.hourIndex === hourIndex)?.revenueCents ?? 0),
      })),
    };
  });
}

/** The first report that has an article supplies its name and position. */
export function alignArticles(reports: ArticleSales[][]): AlignedArticle[] {
  const articles = reports.flatMap((items, reportIndex) =>
    sumByArticle(items).map((item) => ({ reportIndex, ...item })),
  );
  return groupByArticle(articles).map(({ label, items }) => ({
    name: label.name,
    sums: range(reports.length).map((index) => sumArticles(items.filter((item) => item.reportIndex === index))),
  }));
}
