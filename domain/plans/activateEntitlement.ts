import { addToDay } from './calendarDays';
import { FESTIVALS_PER_PLAN_YEAR, TICKET_DAY_COUNT, type Entitlement } from './entitlement';
import { findUnlock } from './unlock';

export type ActivationRefusal = 'entitlementUsed' | 'annualLimitReached';

interface Activation {
  /** All entitlements of the club. */
  entitlements: Entitlement[];
  festivalId: string;
  today: string;
}

export function createPeriod(kind: Entitlement['kind'], startDate: string): Entitlement['period'] {
  const duration = kind === 'ticket' ? { days: TICKET_DAY_COUNT - 1 } : { years: 1, days: -1 };
  return { startDate, endDate: addToDay(startDate, duration) };
}

/** Returns why `entitlement` cannot cover one more festival, or `null` if it can. */
export function getActivationRefusal(entitlement: Entitlement, today: string): ActivationRefusal | null {
  const { isArchived, kind, period, festivalIds } = entitlement;
  if (isArchived || (period && (kind === 'ticket' || period.endDate < today))) return 'entitlementUsed';
  return festivalIds.length >= FESTIVALS_PER_PLAN_YEAR ? 'annualLimitReached' : null;
}

/** Adds the festival. A new period starts today, or after the festival's running unlock so that no paid day is lost. */
export function activateEntitlement(
  entitlement: Entitlement,
  { entitlements, festivalId, today }: Activation,
): Entitlement {
  const unlock = findUnlock(entitlements, festivalId, today);
  const startDate = unlock ? addToDay(unlock.endDate, { days: 1 }) : today;
  return {
    ...entitlement,
    period: entitlement.period ?? createPeriod(entitlement.kind, startDate),
    festivalIds: [...entitlement.festivalIds, festivalId],
  };
}
