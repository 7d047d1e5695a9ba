import type { Festival } from '@wimpel/domain/festivals/festival';
import { shiftDay } from '@wimpel/domain/reports/reportScope';
import { getBusinessDayStart } from '@wimpel/domain/reports/slots';
import { groupBy } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isAnyOf } from '../database/isAnyOf';
import type { ReportRead } from './runReportRead';

/** A condition for the business days of `filter`. */
export function isWithinDays(
  { filter: { from, to }, timeZone }: ReportRead,
  column: string,
  cutoffHour: number,
): RawBuilder<SqlBool> {
  const startAt = from ? getBusinessDayStart(from, timeZone, cutoffHour) : '-infinity';
  const endAt = to ? getBusinessDayStart(shiftDay(to, 1), timeZone, cutoffHour) : 'infinity';
  return sql<SqlBool>`${sql.ref(column)} >= ${startAt} and ${sql.ref(column)} < ${endAt}`;
}

export function isOfFestivals(festivals: Festival[]): RawBuilder<SqlBool> {
  return isAnyOf(
    'festivalId',
    festivals.map((festival) => festival.id),
  );
}

/** A condition for the rows of a report table that `read` covers. Each festival has its own cutoff. */
export function isCovered(read: ReportRead): RawBuilder<SqlBool> {
  const conditions = Object.entries(groupBy(read.festivals, (festival) => festival.businessDayCutoffHour)).map(
    ([cutoffHour, festivals]) =>
      sql`(${isOfFestivals(festivals)} and ${isWithinDays(read, 'slotStart', Number(cutoffHour))})`,
  );
  return sql<SqlBool>`club_id = ${read.clubId} and (${sql.join([sql`false`, ...conditions], sql` or `)})`;
}

/** Casts each sum, because `pg` returns `numeric` as a string. */
export function selectSums(measures: readonly string[]): RawBuilder<unknown> {
  return sql.join(measures.map((measure) => sql`sum(${sql.ref(measure)})::bigint as ${sql.ref(measure)}`));
}
