import { compareStrings } from '../common/compareStrings';
import { RuleError } from '../common/RuleError';
import { normalizeShortCode } from '../common/shortCodes';
import { MINUTE_MS } from '../common/time';
import { GUEST_PAYMENT_TIMEOUT_MS, isUnpaidGuestOrder, type OrderState } from '../orders/orderState';

/** Returns the minutes left to pay, rounded up. 0 means that an unpaid order has expired. */
export function getRemainingMinutes({ order }: OrderState, nowMs: number): number {
  const ageMs = Math.max(0, nowMs - Date.parse(order.createdAt));
  return Math.max(0, Math.ceil((GUEST_PAYMENT_TIMEOUT_MS - ageMs) / MINUTE_MS));
}

/** Returns the guest orders that are neither paid nor expired, oldest first. */
export function listPayableGuestOrders(orders: OrderState[], nowMs: number): OrderState[] {
  return orders
    .filter((state) => isUnpaidGuestOrder(state) && getRemainingMinutes(state, nowMs) > 0)
    .sort((left, right) => compareStrings(left.order.createdAt, right.order.createdAt));
}

/** Returns the order with the scanned or typed code, paid or not. Throws if there is none. */
export function getOrderByGuestCode(orders: OrderState[], text: string): OrderState {
  const code = normalizeShortCode(text);
  const state = orders.find(({ order }) => order.guestCode === code);
  if (!state) throw new RuleError('guestOrderUnknown', `no order has guestCode ${code}`);
  return state;
}
