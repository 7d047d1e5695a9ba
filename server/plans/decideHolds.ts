import { randomUUID } from 'node:crypto';
import { getCalendarDay } from '@wimpel/domain/plans/calendarDays';
import { FREE_ORDERS_PER_DAY, isUnlockedAt } from '@wimpel/domain/plans/freeTier';
import { filterRecords, getOrderIds, type ImmutableRecord, type StampedRecord } from '@wimpel/domain/sync/records';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { isAnyOf } from '../database/isAnyOf';
import { findSalesSettings } from '../festivals/salesSettings';
import { listCountedOrderIds } from './planQueries';

async function listUnpaidGuestOrderIds({ db, clubId }: FestivalWrite, orderIds: string[]): Promise<Set<string>> {
  if (orderIds.length === 0) return new Set();
  const rows = await db
    .selectFrom('orders')
    .select('id')
    .where('clubId', '=', clubId)
    .where('countedAt', 'is', null)
    .where(isAnyOf('id', orderIds))
    .execute();
  return new Set(rows.map((row) => row.id));
}

function isStaffOrder(record: StampedRecord): boolean {
  return record.type === 'order' && record.source === 'staff';
}

/** Returns one record for each order that `records` add to the count: a staff order, or a guest order's first receipt. */
async function listCountingRecords(write: FestivalWrite, records: StampedRecord[]): Promise<StampedRecord[]> {
  const unpaidIds = await listUnpaidGuestOrderIds(write, filterRecords(records, 'receipt').flatMap(getOrderIds));
  const countingRecords: StampedRecord[] = [];
  for (const record of records) {
    if (isStaffOrder(record)) countingRecords.push(record);
    if (record.type !== 'receipt') continue;
    for (const orderId of getOrderIds(record)) {
      if (unpaidIds.delete(orderId)) countingRecords.push(record);
    }
  }
  return countingRecords;
}

async function holdOverLimitOrders(write: FestivalWrite, records: StampedRecord[]): Promise<ImmutableRecord[]> {
  if (!records.some(isStaffOrder)) return [];
  const plans = (await findSalesSettings(write, write.getSettingsRevision()))?.plans;
  if (!plans || isUnlockedAt(plans, write.festivalId, write.context.clock.now())) return [];

  const holds: ImmutableRecord[] = [];
  const countsByDay = new Map<string, number>();
  for (const record of await listCountingRecords(write, records)) {
    const timeMs = Date.parse(record.createdAt);
    const day = getCalendarDay(timeMs, plans.timeZone);
    const count = countsByDay.get(day) ?? (await listCountedOrderIds(write, timeMs, plans.timeZone)).length;
    countsByDay.set(day, count + 1);
    if (count >= FREE_ORDERS_PER_DAY && isStaffOrder(record) && !isUnlockedAt(plans, write.festivalId, timeMs)) {
      holds.push({ type: 'orderHold', id: randomUUID(), orderId: record.id });
    }
  }
  return holds;
}

/** After a failover both nodes judge one order. If this node has sent it to the kitchen, it stays there. */
async function releaseAdmittedOrders(
  { db, clubId }: FestivalWrite,
  records: StampedRecord[],
): Promise<ImmutableRecord[]> {
  const heldOrderIds = filterRecords(records, 'orderHold').map((hold) => hold.orderId);
  if (heldOrderIds.length === 0) return [];
  const admittedOrders = await db
    .selectFrom('orders')
    .select('id')
    .where((builder) => builder.and({ clubId, isOverLimit: false }))
    .where(isAnyOf('id', heldOrderIds))
    .execute();
  return admittedOrders.map((order) => ({ type: 'orderRelease', id: randomUUID(), orderId: order.id }));
}

/** Returns the holds or releases that the node books together with the new `records`. */
export function decideHolds(write: FestivalWrite, records: StampedRecord[]): Promise<ImmutableRecord[]> {
  return write.sourceNodeId === null ? holdOverLimitOrders(write, records) : releaseAdmittedOrders(write, records);
}
