import { FESTIVALS_PER_PLAN_YEAR, TICKET_DAY_COUNT } from '@wimpel/domain/plans/entitlement';
import { FREE_ORDERS_PER_DAY } from '@wimpel/domain/plans/freeTier';

/** The interpolation values of the texts about plans. */
export const PLAN_LIMITS = {
  orderCount: FREE_ORDERS_PER_DAY,
  dayCount: TICKET_DAY_COUNT,
  festivalCount: FESTIVALS_PER_PLAN_YEAR,
};
