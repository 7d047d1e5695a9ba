import type { LineState } from '@wimpel/domain/orders/orderState';
import { getCalendarDay } from '@wimpel/domain/plans/calendarDays';
import type { Entitlement } from '@wimpel/domain/plans/entitlement';
import { findUnlock, type Unlock } from '@wimpel/domain/plans/unlock';
import { useClub, useFestival, useFestivalView } from '@/hooks/festival/useFestivalView';
import { useNow } from '@/hooks/useNow';
import { getRemainingOrderCount, listHeldOrders } from '@/utils/planSelectors';

interface PlanStatus {
  entitlements: Entitlement[];
  today: string;
  unlock: Unlock | null;
}

export function usePlanStatus(): PlanStatus {
  const entitlements = Object.values(useFestivalView((view) => view.settings.entitlement));
  const today = getCalendarDay(useNow(), useClub().timeZone);
  return { entitlements, today, unlock: findUnlock(entitlements, useFestival().id, today) };
}

/** Returns today's remaining free orders, or `null` while the festival is unlocked. */
export function useRemainingOrderCount(): number | null {
  const nowMs = useNow();
  return useFestivalView((view) => getRemainingOrderCount(view, nowMs));
}

export function useHasHeldLine(lines: LineState[]): boolean {
  return useFestivalView((view) =>
    listHeldOrders(view).some(({ order }) => lines.some((line) => line.orderId === order.id)),
  );
}
