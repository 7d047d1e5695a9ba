import { sumBy } from 'es-toolkit';
import { calculateLineTotal } from '../orders/calculateLineTotal';
import { isUnpaidGuestOrder, type OrderState } from '../orders/orderState';
import { formatGuestCode } from './guestCodes';
import { getReceiptPath } from './guestLinks';
import { getRemainingMinutes } from './unpaidGuestOrders';

export type GuestOrderStatus = 'awaitingPayment' | 'preparing' | 'delivered' | 'expired' | 'cancelled';

/** What a guest may know of their own order. */
export interface GuestOrderSummary {
  code: string;
  status: GuestOrderStatus;
  tableNo: number;
  lines: { id: string; name: string; qty: number; note: string | null; totalCents: number }[];
  totalCents: number;
  remainingMinutes: number;
  receiptPath: string | null;
}

function getGuestOrderStatus(state: OrderState, nowMs: number): GuestOrderStatus {
  if (state.status === 'cancelled') return 'cancelled';
  if (isUnpaidGuestOrder(state)) return getRemainingMinutes(state, nowMs) > 0 ? 'awaitingPayment' : 'expired';
  return state.status === 'delivered' ? 'delivered' : 'preparing';
}

export function summarizeGuestOrder(state: OrderState, clubId: string, nowMs: number): GuestOrderSummary {
  const { order, receipts } = state;
  const activeLines = state.lines.filter((line) => line.cancelledQty < line.qty);
  const lines = activeLines.map((line) => {
    const qty = line.qty - line.cancelledQty;
    return { id: line.id, name: line.name, qty, note: line.note, totalCents: calculateLineTotal(line, qty) };
  });
  const ownReceipt = receipts.find(
    (receipt) => !receipt.reversal && receipt.lines.every((line) => line.orderId === order.id),
  );

  return {
    code: formatGuestCode(order.guestCode ?? ''),
    status: getGuestOrderStatus(state, nowMs),
    tableNo: (activeLines[0] ?? order).tableNo,
    lines,
    totalCents: sumBy(lines, (line) => line.totalCents),
    remainingMinutes: getRemainingMinutes(state, nowMs),
    receiptPath: ownReceipt ? getReceiptPath(clubId, ownReceipt.id) : null,
  };
}
