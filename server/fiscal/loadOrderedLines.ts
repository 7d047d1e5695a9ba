import type { SoldLine } from '@wimpel/domain/fiscal/saleLines';
import type { OrderLine } from '@wimpel/domain/orders/orderRecords';
import { filterRecords, type ImmutableRecord } from '@wimpel/domain/sync/records';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { FestivalScope } from '../database/tables';

type OrderedLine = SoldLine & Pick<OrderLine, 'id' | 'articleId' | 'categoryId' | 'categoryName' | 'takeAway'>;

export interface OrderedLines {
  linesById: Map<string, OrderedLine>;
  visitIdsByOrderId: Map<string, string>;
}

function listLineReferences(record: ImmutableRecord): { orderId: string; lineId: string }[] {
  if (record.type === 'receipt') return record.lines;
  if (record.type === 'lineReplacement') return [{ orderId: record.orderId, lineId: record.line.id }];
  return record.type === 'cancellation' ? [record] : [];
}

/** Returns the order lines that `records` hold or name, as far as their orders have reached this node. */
export async function loadOrderedLines(
  { db, clubId, festivalId }: FestivalScope,
  records: ImmutableRecord[],
): Promise<OrderedLines> {
  const linesById = new Map<string, OrderedLine>();
  const visitIdsByOrderId = new Map<string, string>();
  for (const order of filterRecords(records, 'order')) {
    visitIdsByOrderId.set(order.id, order.visitId);
    for (const line of order.lines) linesById.set(line.id, line);
  }

  const unresolved = records.flatMap(listLineReferences).filter(({ lineId }) => !linesById.has(lineId));
  if (unresolved.length === 0) return { linesById, visitIdsByOrderId };

  const { rows } = await sql<OrderedLine & { orderId: string; visitId: string }>`
    select lines.*, (select visit_id from orders where id = requested.id and club_id = ${clubId})
    from unnest(${uniq(unresolved.map(({ orderId }) => orderId))}::uuid[]) as requested (id)
    cross join lateral (
      select id, order_id, article_id, name, category_id, category_name, qty, unit_price_cents, deposit_cents,
        vat_rate, take_away, own_use
      from order_lines where order_id = requested.id and club_id = ${clubId} and festival_id = ${festivalId}
      offset 0
    ) as lines`.execute(db);
  for (const row of rows) {
    visitIdsByOrderId.set(row.orderId, row.visitId);
    linesById.set(row.id, row);
  }
  return { linesById, visitIdsByOrderId };
}
