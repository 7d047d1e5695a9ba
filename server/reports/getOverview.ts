import { toTimestamp } from '@wimpel/domain/common/time';
import type { Festival } from '@wimpel/domain/festivals/festival';
import { mergeCosts } from '@wimpel/domain/reports/costs';
import { buildHours, type HourSales } from '@wimpel/domain/reports/hours';
import { sumMeasures, TOTAL_MEASURES } from '@wimpel/domain/reports/measures';
import type { Overview } from '@wimpel/domain/reports/report';
import { NO_AUTHOR_ID } from '@wimpel/domain/reports/slots';
import { sql } from 'kysely';
import { listUnreachableDevices } from '../shifts/getClosingChecklist';
import { addArticleLabels, sumArticleRows } from './articleQueries';
import { listFestivalCosts } from './listFestivalCosts';
import { isCovered, selectSums } from './reportSql';
import type { ReportRead } from './runReportRead';

interface HourRow {
  festivalId: string;
  startAt: string;
  revenueCents: number;
}

/** Groups by the instant at which a local hour starts, so the hour that daylight saving repeats is listed twice. */
async function sumHourRows(read: ReportRead): Promise<HourRow[]> {
  const { rows } = await sql<HourRow>`
    with slots as (
      select festival_id, slot_start, ${selectSums(['revenueCents'])}
      from report_totals
      where ${isCovered(read)}
      group by festival_id, slot_start
    )
    select festival_id, date_trunc('hour', slot_start, ${read.timeZone}) as start_at, ${selectSums(['revenueCents'])}
    from slots
    group by festival_id, start_at`.execute(read.db);
  return rows;
}

async function sumByPerson(read: ReportRead): Promise<Overview['people']> {
  const { rows } = await sql<Overview['people'][number]>`
    select nullif(user_id, ${NO_AUTHOR_ID}) as user_id, ${selectSums(TOTAL_MEASURES)}
    from report_totals
    where ${isCovered(read)}
    group by report_totals.user_id
    order by revenue_cents desc, user_id`.execute(read.db);
  return rows.filter((row) => TOTAL_MEASURES.some((measure) => row[measure] !== 0));
}

/** A device that made contact after the festival was closed has sent its queue and takes no new orders. */
async function countUnreachableDevices(read: ReportRead): Promise<number> {
  const deviceIds = new Set<string>();
  for (const { id, status, updatedAt } of read.festivals) {
    for (const { deviceId, lastContactAt } of await listUnreachableDevices({ ...read, festivalId: id }, read.nowMs)) {
      if (status !== 'closed' || lastContactAt < updatedAt) deviceIds.add(deviceId);
    }
  }
  return deviceIds.size;
}

/** Returns the festivals that have dates or bookings within the filter. */
function listCoveredFestivals({ festivals, filter: { from, to } }: ReportRead, hourRows: HourRow[]): Festival[] {
  const bookedIds = new Set(hourRows.map((row) => row.festivalId));
  return festivals.filter(
    ({ id, startDate, endDate }) =>
      bookedIds.has(id) || (endDate >= (from ?? endDate) && startDate <= (to ?? startDate)),
  );
}

function listHourSales(festivals: Festival[], hourRows: HourRow[]): HourSales[] {
  return festivals.flatMap((festival) =>
    hourRows
      .filter((row) => row.festivalId === festival.id && row.revenueCents !== 0)
      .map((row) => ({ festival, ...row })),
  );
}

export async function getOverview(requestedRead: ReportRead): Promise<Overview> {
  const hourRows = await sumHourRows(requestedRead);
  const read = { ...requestedRead, festivals: listCoveredFestivals(requestedRead, hourRows) };
  const people = await sumByPerson(read);
  const articleRows = await sumArticleRows(read);
  return {
    createdAt: toTimestamp(read.nowMs),
    timeZone: read.timeZone,
    festivalIds: read.festivals.map((festival) => festival.id),
    unreachableDeviceCount: await countUnreachableDevices(read),
    totals: sumMeasures(TOTAL_MEASURES, people),
    costs: mergeCosts(await listFestivalCosts(read, articleRows)),
    ...buildHours(listHourSales(read.festivals, hourRows), read.timeZone),
    articles: await addArticleLabels(read, articleRows),
    people,
  };
}
