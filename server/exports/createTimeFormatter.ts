import { TZDate } from '@date-fns/tz';
import { MINUTE_MS, toTimestamp } from '@wimpel/domain/common/time';
import { format } from 'date-fns';
import { memoize } from 'es-toolkit';

/** Formats a timestamp as local time: `2027-07-10T23:30:00+02:00`. */
export type TimeFormatter = (timestamp: string) => string;

export function createTimeFormatter(timeZone: string): TimeFormatter {
  // Looking up the offset of every record would take a large part of an export's time.
  const getOffset = memoize((utcHour: string) => {
    const date = new TZDate(`${utcHour}:00:00Z`, timeZone);
    return { offsetMs: -date.getTimezoneOffset() * MINUTE_MS, suffix: format(date, 'xxx') };
  });
  return (timestamp) => {
    const { offsetMs, suffix } = getOffset(timestamp.slice(0, 'yyyy-MM-ddTHH'.length));
    return toTimestamp(Date.parse(timestamp) + offsetMs).slice(0, 'yyyy-MM-ddTHH:mm:ss'.length) + suffix;
  };
}
