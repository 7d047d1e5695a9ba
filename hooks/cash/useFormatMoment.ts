import { TZDate } from '@date-fns/tz';
import { formatDateTime, formatTime } from '@wimpel/domain/formatting/formatDates';
import { isSameDay } from 'date-fns/isSameDay';
import { useClub } from '@/hooks/festival/useFestivalView';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';

/** Returns the function that formats a time, and adds the date unless it is today's. */
export function useFormatMoment(): (timestamp: string) => string {
  const { timeZone } = useClub();
  const language = useLanguage();
  const now = new TZDate(useNow(), timeZone);
  return (timestamp) =>
    isSameDay(now, timestamp) ? formatTime(timestamp, timeZone) : formatDateTime(timestamp, timeZone, language);
}
