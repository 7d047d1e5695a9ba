import { toTimestamp } from '@wimpel/domain/common/time';
import { SETTLED_ORDER_RETENTION_MS, UNPAID_GUEST_ORDER_RETENTION_MS } from '@wimpel/domain/orders/orderState';
import type { OrderBundle } from '@wimpel/domain/sync/records';
import { groupBy } from 'es-toolkit';
import { isAnyOf } from '../database/isAnyOf';
import type { FestivalScope } from '../database/tables';

export async function loadOrderBundles(
  { db, clubId, festivalId }: FestivalScope,
  orderIds: string[],
): Promise<OrderBundle[]> {
  if (orderIds.length === 0) return [];
  const rows = await db
    .selectFrom('orderRecords')
    .select((builder) => [
      'orderId',
      // A subquery always probes the primary key. A join may scan `records` while its statistics are stale.
      builder
        .selectFrom('records')
        .select('body')
        .where('records.clubId', '=', clubId)
        .whereRef('records.id', '=', 'orderRecords.recordId')
        .$asScalar()
        .$notNull()
        .as('body'),
    ])
    .where('clubId', '=', clubId)
    .where('festivalId', '=', festivalId)
    .where(isAnyOf('orderId', orderIds))
    .execute();

  return Object.entries(groupBy(rows, (row) => row.orderId)).map(([orderId, orderRows]) => ({
    orderId,
    records: orderRows.map((row) => row.body),
  }));
}

/** Returns the ids of unpaid orders and of unexpired undelivered ones, paged by id. */
export async function listOpenOrderIds(
  { db, clubId, festivalId }: FestivalScope,
  nowMs: number,
  afterId: string,
  limit: number,
): Promise<string[]> {
  const rows = await db
    .selectFrom('orders')
    .select('id')
    .where('clubId', '=', clubId)
    .where('festivalId', '=', festivalId)
    .where('id', '>', afterId)
    .where((builder) =>
      builder.or([
        builder('dueCents', '>', 0),
        builder('isComplete', '=', false).and('lastRecordAt', '>=', toTimestamp(nowMs - SETTLED_ORDER_RETENTION_MS)),
      ]),
    )
    .where((builder) =>
      builder('isUnpaidGuestOrder', '=', false).or(
        'lastRecordAt',
        '>=',
        toTimestamp(nowMs - UNPAID_GUEST_ORDER_RETENTION_MS),
      ),
    )
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map((row) => row.id);
}
