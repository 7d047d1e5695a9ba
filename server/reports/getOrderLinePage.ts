import type { Festival } from '@wimpel/domain/festivals/festival';
import { calculateLineRevenue } from '@wimpel/domain/reports/listReceiptFacts';
import type { ExportedLine, OrderLinePage } from '@wimpel/domain/reports/report';
import { getSlotStart } from '@wimpel/domain/reports/slots';
import { getBusinessDay } from '@wimpel/domain/shifts/getBusinessDay';
import { memoize } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { isWithinDays } from './reportSql';
import type { ReportRead } from './runReportRead';

const ORDERS_PER_PAGE = 100;
const LOCAL_TIME_PATTERN = 'YYYY-MM-DD HH24:MI:SS';

interface LineRow extends Omit<ExportedLine, 'businessDay' | 'revenueCents'> {
  orderedAt: string;
  /** Summed over the line's receipts and reversals. */
  receiptQty: number;
}

async function listOrderIds(read: ReportRead, festival: Festival, afterId: string | undefined): Promise<string[]> {
  const { db, clubId } = read;
  const followsCursor = sql<SqlBool>`(created_at, id) >
    ((select created_at from orders where id = ${afterId} and club_id = ${clubId}), ${afterId})`;
  const rows = await db
    .selectFrom('orders')
    .select('id')
    .where((builder) => builder.and({ clubId, festivalId: festival.id }))
    .where(isWithinDays(read, 'createdAt', festival.businessDayCutoffHour))
    .$if(afterId !== undefined, (query) => query.where(followsCursor))
    .orderBy('createdAt')
    .orderBy('id')
    .limit(ORDERS_PER_PAGE)
    .execute();
  return rows.map((row) => row.id);
}

async function loadLineRows({ db, clubId, timeZone }: ReportRead, orderIds: string[]): Promise<LineRow[]> {
  // `offset 0` keeps one index probe per id, also while the table statistics are stale.
  const { rows } = await sql<LineRow>`
    select order_id, table_no, author_id, name, category_name, qty, paid_qty, cancelled_qty, unit_price_cents,
      deposit_cents, unit_cost_cents, take_away, own_use, note, cancel_reason, ordered_at, receipt_qty, discount_cents,
      to_char(ordered_at at time zone ${timeZone}, ${LOCAL_TIME_PATTERN}) as local_ordered_at,
      to_char(delivered_at at time zone ${timeZone}, ${LOCAL_TIME_PATTERN}) as local_delivered_at
    from unnest(${orderIds}::uuid[]) with ordinality as page (id, position)
    cross join lateral (select * from order_lines where order_id = page.id and club_id = ${clubId} offset 0) as line
    cross join lateral (
      select coalesce(sum(paid.qty), 0) as receipt_qty, coalesce(sum(paid.discount_cents), 0) as discount_cents
      from order_records as link cross join lateral (
        select qty, discount_cents from receipt_lines
        where receipt_id = link.record_id and line_id = line.id and club_id = ${clubId} offset 0
      ) as paid
      where link.order_id = page.id and link.club_id = ${clubId}
    ) as sums
    order by page.position, ordered_at, name, line.id`.execute(db);
  return rows;
}

/** Returns the lines of the orders that follow the order `afterId`, oldest first. */
export async function getOrderLinePage(
  read: ReportRead,
  festival: Festival,
  afterId: string | undefined,
): Promise<OrderLinePage> {
  const orderIds = await listOrderIds(read, festival, afterId);
  const rows = await loadLineRows(read, orderIds);
  const getSlotDay = memoize((slotStart: string) =>
    getBusinessDay(slotStart, read.timeZone, festival.businessDayCutoffHour),
  );
  return {
    festivalName: festival.name,
    lines: rows.map(({ orderedAt, receiptQty, ...line }) => ({
      businessDay: getSlotDay(getSlotStart(orderedAt)),
      revenueCents: calculateLineRevenue({ ...line, qty: receiptQty }),
      ...line,
    })),
    nextAfterId: orderIds[ORDERS_PER_PAGE - 1] ?? null,
  };
}
