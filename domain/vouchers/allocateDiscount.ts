import { sum } from 'es-toolkit';
import { allocateProportionally } from '../money/allocateProportionally';
import { calculateLineTotal } from '../orders/calculateLineTotal';
import type { LineSelection } from '../orders/orderState';
import type { Voucher } from './promotion';

/**
 * Returns each selection's share of the voucher in cents. Deposit is never discounted, and value beyond the
 * price of the goods is forfeited, so a voucher never pays out cash.
 */
export function allocateDiscount(voucher: Voucher | null, selections: LineSelection[]): number[] {
  const prices = selections.map(({ line, qty }) => calculateLineTotal({ ...line, depositCents: 0 }, qty));
  const goodsCents = sum(prices);
  if (!voucher || goodsCents === 0) return prices.map(() => 0);

  const { kind, value } = voucher.promotion;
  const discountCents = kind === 'percent' ? Math.round((goodsCents * value) / 100) : value;
  return allocateProportionally(Math.min(discountCents, goodsCents), prices);
}
