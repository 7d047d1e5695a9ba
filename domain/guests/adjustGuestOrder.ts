import { RuleError } from '../common/RuleError';
import type { CreateId } from '../common/schemas';
import { createCancellation, createLineChange, createTableMove } from '../orders/lineActions';
import type { Order } from '../orders/orderRecords';
import type { LineSelection } from '../orders/orderState';
import { filterRecords, type ImmutableRecord, type Stamped } from '../sync/records';
import { copyGuestOrder } from './guestOrderCopy';

interface Adjustment {
  order: Stamped<Order>;
  tableNo: number;
  reason: string;
  changedAt: string;
}

/** The records that precede a receipt in its operation, and the units that the receipt then pays. */
export interface PreparedPayment {
  records: ImmutableRecord[];
  selections: LineSelection[];
}

function raiseQuantity({ line, qty }: LineSelection, adjustment: Adjustment, createId: CreateId): PreparedPayment {
  const { tableNo, reason, changedAt } = adjustment;
  const { note, takeAway, ownUse, vatRate } = line;
  const records = createLineChange(
    { line: { ...line, tableNo, orderedAt: changedAt }, qty, note, takeAway, ownUse, vatRate, reason, changedAt },
    createId,
  );
  const selections = filterRecords(records, 'lineReplacement').map((replacement) => ({
    line: { ...line, ...replacement.line, unpaidQty: qty },
    qty,
  }));
  return { records, selections };
}

function adjustLine(selection: LineSelection, adjustment: Adjustment, createId: CreateId): PreparedPayment {
  const { line, qty } = selection;
  const { tableNo, reason } = adjustment;
  if (line.paidQty > 0) throw new RuleError('lineNotOpen', `line ${line.id} is already paid`);
  if (qty > line.unpaidQty) return raiseQuantity(selection, adjustment, createId);

  const records: ImmutableRecord[] = [];
  if (qty < line.unpaidQty) {
    records.push(createCancellation({ line, qty: line.unpaidQty - qty }, { kind: 'change', reason }, createId));
  }
  if (qty === 0) return { records, selections: [] };
  if (tableNo !== line.tableNo) records.push(createTableMove(line, tableNo, createId));
  return { records, selections: [selection] };
}

/**
 * Gives each line of a guest order its final quantity and table. `quantities` names every line, removed ones
 * with 0, because the payment releases all remaining lines to the kitchen.
 */
export function adjustGuestOrder(
  quantities: LineSelection[],
  adjustment: Adjustment,
  createId: CreateId,
): PreparedPayment {
  const results = quantities.map((selection) => adjustLine(selection, adjustment, createId));
  return {
    records: [copyGuestOrder(adjustment.order), ...results.flatMap((result) => result.records)],
    selections: results.flatMap((result) => result.selections),
  };
}
