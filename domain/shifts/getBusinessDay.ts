import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

/** Returns the day as `yyyy-MM-dd`. The hours before `cutoffHour`, local time, belong to the previous day. */
export function getBusinessDay(timestamp: string, timeZone: string, cutoffHour: number): string {
  const localTime = new TZDate(timestamp, timeZone);
  return format(localTime.getHours() < cutoffHour ? subDays(localTime, 1) : localTime, 'yyyy-MM-dd');
}
