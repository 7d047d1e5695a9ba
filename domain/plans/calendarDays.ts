import { TZDate, tzOffset } from '@date-fns/tz';
import { add } from 'date-fns/add';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { MINUTE_MS, toTimestamp } from '../common/time';

const DATE_PATTERN = 'yyyy-MM-dd';

/** `start` is inclusive and `end` exclusive. */
export interface DayBounds {
  start: string;
  end: string;
}

export function getCalendarDay(timeMs: number, timeZone: string): string {
  const localTimeMs = timeMs + tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS;
  return toTimestamp(localTimeMs).slice(0, DATE_PATTERN.length);
}

/** Returns the timestamps of the midnights around `timeMs`, which are 23 to 25 hours apart. */
export function getDayBounds(timeMs: number, timeZone: string): DayBounds {
  const localTime = new TZDate(timeMs, timeZone);
  return {
    start: toTimestamp(startOfDay(localTime).getTime()),
    end: toTimestamp(startOfDay(addDays(localTime, 1)).getTime()),
  };
}

export function addToDay(day: string, duration: { years?: number; days: number }): string {
  return format(add(parseISO(day), duration), DATE_PATTERN);
}

/** Counts both `firstDay` and `lastDay`. */
export function countDays(firstDay: string, lastDay: string): number {
  return differenceInCalendarDays(parseISO(lastDay), parseISO(firstDay)) + 1;
}
