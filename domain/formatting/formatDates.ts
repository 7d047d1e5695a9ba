import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from '../accounts/authSchemas';

const LOCALES = { de, en: enGB };

const PATTERNS = {
  de: {
    day: 'd.',
    dayAndMonth: 'd. MMMM',
    date: 'd. MMMM yyyy',
    shortDayAndMonth: 'd. MMM',
    shortDate: 'd. MMM yyyy',
    dateTime: 'dd.MM.yyyy HH:mm',
  },
  en: {
    day: 'd',
    dayAndMonth: 'd MMMM',
    date: 'd MMMM yyyy',
    shortDayAndMonth: 'd MMM',
    shortDate: 'd MMM yyyy',
    dateTime: 'd MMMM yyyy, HH:mm',
  },
};

type DateStyle = Exclude<keyof (typeof PATTERNS)[Language], 'dateTime'>;

export function formatTime(timestamp: string, timeZone: string): string {
  return format(new TZDate(timestamp, timeZone), 'HH:mm');
}

export function formatDateTime(timestamp: string, timeZone: string, language: Language): string {
  return format(new TZDate(timestamp, timeZone), PATTERNS[language].dateTime, { locale: LOCALES[language] });
}

/** Formats a calendar date given as `yyyy-MM-dd`. */
export function formatDate(date: string, language: Language, style: DateStyle = 'date'): string {
  return format(parseISO(date), PATTERNS[language][style], { locale: LOCALES[language] });
}

/** Formats two calendar dates without repeating their common month or year. */
export function formatDateRange(
  startDate: string,
  endDate: string,
  language: Language,
  { isShort = false } = {},
): string {
  const [withYear, withoutYear]: DateStyle[] = isShort ? ['shortDate', 'shortDayAndMonth'] : ['date', 'dayAndMonth'];
  const end = formatDate(endDate, language, withYear);
  if (startDate === endDate) return end;
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) return `${formatDate(startDate, language, 'day')}–${end}`;
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, language, isSameYear ? withoutYear : withYear)} – ${end}`;
}
