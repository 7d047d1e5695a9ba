import { sortBy } from 'es-toolkit';
import { addToDay, countDays } from './calendarDays';
import type { Entitlement } from './entitlement';

/** The last day and the day before it. */
const EXPIRY_WARNING_DAY_COUNT = 2;

export interface Unlock {
  entitlement: Entitlement;
  /** The last day without a gap, including entitlements that follow on. */
  endDate: string;
}

export interface UnlockFields {
  unlock: 'none' | Entitlement['kind'];
  /** The last day that tickets cover. */
  ticketExpires: string | null;
}

export function isRunning({ isArchived, period }: Entitlement, day: string): boolean {
  return !isArchived && period !== null && period.startDate <= day && day <= period.endDate;
}

/** Returns what lifts the free limit of the festival on `day`, or `null`. */
export function findUnlock(entitlements: Entitlement[], festivalId: string, day: string): Unlock | null {
  const covering = entitlements.filter((item) => item.festivalIds.includes(festivalId) && isRunning(item, day));
  const entitlement = sortBy(covering, [({ period }) => period?.endDate]).at(-1);
  if (!entitlement?.period) return null;
  const { endDate } = entitlement.period;
  const following = findUnlock(entitlements, festivalId, addToDay(endDate, { days: 1 }));
  return { entitlement, endDate: following?.endDate ?? endDate };
}

export function getUnlockFields(entitlements: Entitlement[], festivalId: string, today: string): UnlockFields {
  const unlock = findUnlock(entitlements, festivalId, today);
  if (!unlock) return { unlock: 'none', ticketExpires: null };
  const { kind } = unlock.entitlement;
  return { unlock: kind, ticketExpires: kind === 'ticket' ? unlock.endDate : null };
}

export function isEndingSoon({ endDate }: Unlock, today: string): boolean {
  return countDays(today, endDate) <= EXPIRY_WARNING_DAY_COUNT;
}
