import { DAY_MS, toTimestamp } from '@wimpel/domain/common/time';
import { deriveOrderState } from '@wimpel/domain/orders/deriveOrderState';
import { GUEST_PAYMENT_TIMEOUT_MS, type OrderState } from '@wimpel/domain/orders/orderState';
import type { FestivalScope } from '../database/tables';
import { loadOrderBundles } from '../orders/orderQueries';

/** A code becomes free again, so that a festival cannot run out of codes. */
const CODE_RESERVATION_MS = DAY_MS;

export async function findOrderState(scope: FestivalScope, orderId: string): Promise<OrderState | null> {
  const [bundle] = await loadOrderBundles(scope, [orderId]);
  return deriveOrderState(bundle?.records ?? []);
}

export async function countPayableGuestOrders(
  { db, clubId, festivalId }: FestivalScope,
  nowMs: number,
): Promise<number> {
  const { orderCount } = await db
    .selectFrom('orders')
    .select((builder) => builder.fn.countAll<number>().as('orderCount'))
    .where((builder) => builder.and({ clubId, festivalId, isUnpaidGuestOrder: true }))
    .where('createdAt', '>', toTimestamp(nowMs - GUEST_PAYMENT_TIMEOUT_MS))
    .executeTakeFirstOrThrow();
  return orderCount;
}

export async function isGuestCodeReserved(
  { db, clubId, festivalId }: FestivalScope,
  guestCode: string,
  nowMs: number,
): Promise<boolean> {
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where((builder) => builder.and({ clubId, festivalId, guestCode }))
    .where('createdAt', '>', toTimestamp(nowMs - CODE_RESERVATION_MS))
    .executeTakeFirst();
  return order !== undefined;
}
