import type { OrderState } from '../orders/orderState';
import { getCalendarDay, getDayBounds } from './calendarDays';
import type { Entitlement } from './entitlement';
import { findUnlock } from './unlock';

export const FREE_ORDERS_PER_DAY = 50;
/** Staff see the remaining orders from order 40. */
export const REMAINING_ORDERS_WARNING_COUNT = 10;

export interface ClubPlans {
  timeZone: string;
  entitlements: Entitlement[];
}

export interface FreeTierUsage {
  day: string;
  /** Up to `FREE_ORDERS_PER_DAY` of the club's orders. Ids rather than a count, so that a device counts none twice. */
  orderIds: string[];
  /** The users who can unlock. */
  adminIds: string[];
}

interface DeviceOrders {
  usage: FreeTierUsage | null;
  orders: OrderState[];
}

export function isUnlockedAt({ entitlements, timeZone }: ClubPlans, festivalId: string, timeMs: number): boolean {
  return findUnlock(entitlements, festivalId, getCalendarDay(timeMs, timeZone)) !== null;
}

/** Subtracts the pulled orders of today, and those that the device has taken or received since. */
export function countRemainingOrders({ usage, orders }: DeviceOrders, nowMs: number, timeZone: string): number {
  const { start, end } = getDayBounds(nowMs, timeZone);
  const orderIds = new Set(usage?.day === getCalendarDay(nowMs, timeZone) ? usage.orderIds : []);
  for (const { order, countedAt } of orders) {
    if (countedAt !== null && start <= countedAt && countedAt < end) orderIds.add(order.id);
  }
  return Math.max(0, FREE_ORDERS_PER_DAY - orderIds.size);
}
