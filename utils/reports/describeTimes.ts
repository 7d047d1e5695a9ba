import type { Language } from '@wimpel/domain/accounts/authSchemas';
import { formatTime } from '@wimpel/domain/formatting/formatDates';
import { getHourRange, listPeakRanges } from '@wimpel/domain/reports/hours';
import type { HourRevenue } from '@wimpel/domain/reports/report';
import { format, parseISO } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import type { TFunction } from 'i18next';

const DAY_FORMATS = {
  de: { locale: de, short: 'd.M.', withWeekday: 'EEEEEE, d. MMM' },
  en: { locale: enGB, short: 'd MMM', withWeekday: 'EEE d MMM' },
};

export function formatDay(day: string, language: Language, style: 'short' | 'withWeekday' = 'withWeekday'): string {
  return format(parseISO(day), DAY_FORMATS[language][style], { locale: DAY_FORMATS[language].locale });
}

export function formatHour(timestamp: string, timeZone: string): string {
  return formatTime(timestamp, timeZone).slice(0, 2);
}

export function formatHourIndex(hourIndex: number): string {
  return String(hourIndex % 24).padStart(2, '0');
}

export function describeHour(hour: HourRevenue, timeZone: string): string {
  const { startAt, endAt } = getHourRange(hour);
  return `${formatTime(startAt, timeZone)}–${formatTime(endAt, timeZone)}`;
}

export function describeHourIndex(hourIndex: number): string {
  return `${formatHourIndex(hourIndex)}:00–${formatHourIndex(hourIndex + 1)}:00`;
}

/** Returns text such as "Peak 12–13, 18–20", or `undefined` if none of `hours` is a peak. */
export function describePeaks(hours: HourRevenue[], timeZone: string, t: TFunction): string | undefined {
  const ranges = listPeakRanges(hours).map(
    ({ startAt, endAt }) => `${formatHour(startAt, timeZone)}–${formatHour(endAt, timeZone)}`,
  );
  return ranges.length > 0 ? t('reports.peak', { hours: ranges.join(', ') }) : undefined;
}

export function describeFestivalDay(day: number, t: TFunction): string {
  return day >= 1 ? t('reports.festivalDay', { day }) : t('reports.daysBefore', { count: 1 - day });
}
