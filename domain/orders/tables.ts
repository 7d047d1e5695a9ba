import { sumBy } from 'es-toolkit';
import { compareStrings } from '../common/compareStrings';
import { RuleError } from '../common/RuleError';
import { calculateLineTotal } from './calculateLineTotal';
import { isUnpaidGuestOrder, type LineSelection, type LineState, type OrderState } from './orderState';

export interface OpenTable {
  tableNo: number;
  dueCents: number;
  /** When the oldest undelivered line was ordered, or `null` if everything is served. */
  pendingSince: string | null;
  lines: LineState[];
}

export function isLineDue(line: LineState): boolean {
  return calculateLineTotal(line, line.unpaidQty) > 0;
}

export function calculateDueCents(lines: LineState[]): number {
  return sumBy(lines, (line) => calculateLineTotal(line, line.unpaidQty));
}

export function calculateSelectionTotal(selections: LineSelection[]): number {
  return sumBy(selections, ({ line, qty }) => calculateLineTotal(line, qty));
}

/** Returns the lines of `orders` that match `predicate`, oldest first. Unpaid guest orders are on no table. */
export function selectLines(orders: OrderState[], predicate: (line: LineState) => boolean): LineState[] {
  return orders
    .filter((order) => !isUnpaidGuestOrder(order))
    .flatMap((order) => order.lines.filter(predicate))
    .sort(
      (left, right) => compareStrings(left.orderedAt, right.orderedAt) || compareStrings(left.orderId, right.orderId),
    );
}

export function listTableLines(orders: OrderState[], tableNo: number): LineState[] {
  return selectLines(orders, (line) => line.tableNo === tableNo);
}

/** Returns the current state of a line that a screen showed earlier. Throws if its order has left the device. */
export function refreshLine({ orderId, id }: LineState, orders: OrderState[]): LineState {
  const line = orders.find(({ order }) => order.id === orderId)?.lines.find((candidate) => candidate.id === id);
  if (!line) throw new RuleError('lineNotOpen', `line ${id} of order ${orderId} is not open`);
  return line;
}

export function refreshSelections(selections: LineSelection[], orders: OrderState[]): LineSelection[] {
  return selections.map(({ line, qty }) => ({ line: refreshLine(line, orders), qty }));
}

/** Groups `lines` by table, in the order in which each table first occurs. */
export function groupLinesByTable(lines: LineState[]): Map<number, LineState[]> {
  const linesByTable = new Map<number, LineState[]>();
  for (const line of lines) {
    const tableLines = linesByTable.get(line.tableNo);
    if (tableLines) tableLines.push(line);
    else linesByTable.set(line.tableNo, [line]);
  }
  return linesByTable;
}

/** Returns the tables with something to pay or deliver, by table number. */
export function listOpenTables(orders: OrderState[]): OpenTable[] {
  const openLines = selectLines(orders, (line) => isLineDue(line) || line.pendingQty > 0);
  return [...groupLinesByTable(openLines)]
    .map(([tableNo, lines]) => ({
      tableNo,
      dueCents: calculateDueCents(lines),
      pendingSince: lines.find((line) => line.pendingQty > 0)?.orderedAt ?? null,
      lines,
    }))
    .sort((left, right) => left.tableNo - right.tableNo);
}
