import { toTimestamp } from '@wimpel/domain/common/time';
import type { Festival } from '@wimpel/domain/festivals/festival';
import type { FestivalFigures } from '@wimpel/domain/reports/report';
import { getBusinessDay } from '@wimpel/domain/shifts/getBusinessDay';
import { orderBy, pick } from 'es-toolkit';
import { sql } from 'kysely';
import { isCovered, selectSums } from './reportSql';
import type { ReportRead } from './runReportRead';

interface FestivalRow {
  festivalId: string;
  revenueCents: number;
  orderCount: number;
}

type LiveFigures = Pick<FestivalFigures, 'todayRevenueCents' | 'todayOrderCount' | 'onShiftCount'>;

const NO_LIVE_FIGURES: LiveFigures = { todayRevenueCents: 0, todayOrderCount: 0, onShiftCount: 0 };

async function sumByFestival(read: ReportRead): Promise<FestivalRow[]> {
  const { rows } = await sql<FestivalRow>`
    select festival_id, ${selectSums(['revenueCents', 'orderCount'])}
    from report_totals
    where ${isCovered(read)}
    group by festival_id`.execute(read.db);
  return rows;
}

async function getLiveFigures(read: ReportRead, festival: Festival): Promise<LiveFigures> {
  const today = getBusinessDay(toTimestamp(read.nowMs), read.timeZone, festival.businessDayCutoffHour);
  const [sums] = await sumByFestival({ ...read, festivals: [festival], filter: { from: today, to: today } });
  const usersOnShift = await read.db
    .selectFrom('shifts')
    .select('userId')
    .distinct()
    .where((builder) => builder.and({ clubId: read.clubId, festivalId: festival.id }))
    .where('closedAt', 'is', null)
    .execute();
  return {
    todayRevenueCents: sums?.revenueCents ?? 0,
    todayOrderCount: sums?.orderCount ?? 0,
    onShiftCount: usersOnShift.length,
  };
}

/** Returns the latest festival first. Only an active one has figures for today. */
export async function listFestivalFigures(read: ReportRead): Promise<FestivalFigures[]> {
  const rows = await sumByFestival(read);
  const figures: FestivalFigures[] = [];
  for (const festival of orderBy(read.festivals, ['startDate'], ['desc'])) {
    figures.push({
      ...pick(festival, ['id', 'name', 'startDate', 'endDate', 'status']),
      revenueCents: rows.find((row) => row.festivalId === festival.id)?.revenueCents ?? 0,
      ...(festival.status === 'active' ? await getLiveFigures(read, festival) : NO_LIVE_FIGURES),
    });
  }
  return figures;
}
