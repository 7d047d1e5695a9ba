import type { LineState } from '../orders/orderState';
import type { Stamped } from '../sync/records';
import type { Receipt } from './receipt';

/** The response of `GET /festivals/:festivalId/receipts/:id`. */
export interface ReceiptDetails {
  receipt: Stamped<Receipt>;
  reversals: Stamped<Receipt>[];
  overpaidQtyByLineId: Record<string, number>;
}

export function getOverpaidQuantities(lines: Pick<LineState, 'id' | 'qty' | 'paidQty'>[]): Record<string, number> {
  return Object.fromEntries(lines.map(({ id, qty, paidQty }) => [id, Math.max(0, paidQty - qty)]));
}
