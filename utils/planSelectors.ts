import type { OrderState } from '@wimpel/domain/orders/orderState';
import { countRemainingOrders, isUnlockedAt } from '@wimpel/domain/plans/freeTier';
import type { FestivalView } from '@/types/festivalView';
import { getClub, getFestival } from './settingSelectors';

/** Returns today's remaining free orders, or `null` while the festival is unlocked. */
export function getRemainingOrderCount({ settings, totals, orders }: FestivalView, nowMs: number): number | null {
  const { timeZone } = getClub(settings);
  const entitlements = Object.values(settings.entitlement);
  if (isUnlockedAt({ entitlements, timeZone }, getFestival(settings).id, nowMs)) return null;
  return countRemainingOrders({ usage: totals.freeTier, orders }, nowMs, timeZone);
}

/** Returns the orders that the kitchen lacks because of the free limit. */
export function listHeldOrders({ orders }: FestivalView): OrderState[] {
  return orders.filter(({ isOverLimit, lines }) => isOverLimit && lines.some((line) => line.pendingQty > 0));
}
