import { MINUTE_MS } from '../common/time';
import type { LineState, OrderState } from '../orders/orderState';
import { groupLinesByTable, selectLines } from '../orders/tables';
import { matchesFilter, type FilterSelection } from './servingFilter';

const WAITING_THRESHOLD_MINUTES = 5;
const LATE_THRESHOLD_MINUTES = 10;

export type Urgency = 'normal' | 'waiting' | 'late';

export interface BoardGroup {
  tableNo: number;
  /** When the oldest undelivered line was ordered. */
  pendingSince: string;
  /** Undelivered lines, and the delivered lines of the same orders. */
  lines: LineState[];
}

export function getWaitingMinutes(pendingSince: string, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - Date.parse(pendingSince)) / MINUTE_MS));
}

export function getUrgency(waitingMinutes: number): Urgency {
  if (waitingMinutes >= LATE_THRESHOLD_MINUTES) return 'late';
  return waitingMinutes >= WAITING_THRESHOLD_MINUTES ? 'waiting' : 'normal';
}

/** Returns one group per table that has undelivered lines within `filter`, oldest first. */
export function buildBoard(orders: OrderState[], filter: FilterSelection): BoardGroup[] {
  const releasedOrders = orders.filter((order) => !order.isHeld);
  const lines = selectLines(releasedOrders, (line) => line.cancelledQty < line.qty && matchesFilter(filter, line));
  const linesByTable = groupLinesByTable(lines);
  const pendingLinesByTable = groupLinesByTable(lines.filter((line) => line.pendingQty > 0));

  return [...pendingLinesByTable].flatMap(([tableNo, pendingLines]) => {
    const [oldestLine] = pendingLines;
    if (!oldestLine) return [];
    const pendingOrderIds = new Set(pendingLines.map((line) => line.orderId));
    const groupLines = (linesByTable.get(tableNo) ?? []).filter((line) => pendingOrderIds.has(line.orderId));
    return [{ tableNo, pendingSince: oldestLine.orderedAt, lines: groupLines }];
  });
}
