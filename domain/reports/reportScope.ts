import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns';
import { z } from 'zod';
import { dateSchema } from '../common/schemas';

const daysSchema = z.object({ from: dateSchema, to: dateSchema });
const END_BEFORE_START = { path: ['to'], params: { reason: 'endBeforeStart' } };

function hasOrderedDays({ from, to }: { from?: string; to?: string }): boolean {
  return from === undefined || to === undefined || from <= to;
}

/** Business days, both included. */
export const periodSchema = daysSchema.refine(hasOrderedDays, END_BEFORE_START);
/** Like `periodSchema`, but a missing bound sets no limit. */
export const dayFilterSchema = daysSchema.partial().refine(hasOrderedDays, END_BEFORE_START);

export type Period = z.infer<typeof periodSchema>;
export type DayFilter = z.infer<typeof dayFilterSchema>;

/** What a report covers: one festival, one of its days, or a period across all festivals. */
export type ReportScope =
  | { kind: 'festival'; festivalId: string }
  | { kind: 'day'; festivalId: string; day: string }
  | ({ kind: 'period' } & Period);

export function getDayFilter(scope: ReportScope): DayFilter {
  if (scope.kind === 'festival') return {};
  return scope.kind === 'day' ? { from: scope.day, to: scope.day } : { from: scope.from, to: scope.to };
}

export function getYearPeriod(year: number): Period {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function shiftDay(day: string, dayCount: number): string {
  return format(addDays(parseISO(day), dayCount), 'yyyy-MM-dd');
}

/** Returns 1 for `startDate`, and less for a day before it. */
export function getFestivalDay(day: string, startDate: string): number {
  return differenceInCalendarDays(parseISO(day), parseISO(startDate)) + 1;
}

export function getStartYear({ startDate }: { startDate: string }): number {
  return Number(startDate.slice(0, 4));
}
