import { groupBy } from 'es-toolkit';
import { deriveOrderState } from '../orders/deriveOrderState';
import type { LineState, OrderState } from '../orders/orderState';
import { filterRecords, type StampedRecord } from '../sync/records';
import { slipLineSchema, type KitchenContent, type SlipLine } from './slipRecords';

/** One line that the kitchen must learn about. */
export interface KitchenEntry extends Omit<KitchenContent, 'lines'> {
  /** The order or the operation that caused the entry. It is the same on every node. */
  sourceId: string;
  userId: string | null;
  issuedAt: string;
  line: SlipLine;
}

type LineEntry = Pick<KitchenEntry, 'kind' | 'tableNo' | 'fromTableNo' | 'line'>;

/** A delivery that a node wrote means only that the slip printed, so the kitchen may still be working on the line. */
function deriveKitchenState(records: StampedRecord[]): OrderState | null {
  const keptRecords = records.filter((record) => record.type !== 'delivery' || record.authorId !== null);
  const state = deriveOrderState(keptRecords);
  if (!state || keptRecords.length === records.length) return state;

  // A change passes such deliveries on to its new line.
  const servedArticleIds = state.lines.filter((line) => line.deliveries.length > 0).map((line) => line.articleId);
  return deriveOrderState(
    keptRecords.map((record) =>
      record.type === 'lineReplacement' && !servedArticleIds.includes(record.line.articleId)
        ? { ...record, deliveredQty: 0 }
        : record,
    ),
  );
}

function createLineEntry(kind: LineEntry['kind'], line: LineState, qty: number, isReplaced = false): LineEntry {
  return { kind, tableNo: line.tableNo, fromTableNo: null, line: slipLineSchema.parse({ ...line, qty, isReplaced }) };
}

/** Returns what the `records` of one operation changed about `oldLine`, unless it was already served. */
function listLineEntries(oldLine: LineState, after: OrderState, records: StampedRecord[]): LineEntry[] {
  const findLine = (id: string | undefined): LineState | undefined => after.lines.find((line) => line.id === id);
  const [cancellation] = filterRecords(records, 'cancellation');
  const newLine = findLine(filterRecords(records, 'lineReplacement')[0]?.line.id);
  if (newLine) {
    if (oldLine.pendingQty === 0 && newLine.pendingQty === 0) return [];
    return [
      createLineEntry('change', oldLine, cancellation?.qty ?? oldLine.qty, true),
      createLineEntry('change', { ...newLine, tableNo: oldLine.tableNo }, newLine.qty),
    ];
  }

  const line = findLine(oldLine.id) ?? oldLine;
  if (cancellation?.kind === 'cancellation' && line.pendingQty < oldLine.pendingQty) {
    return [createLineEntry('cancellation', line, oldLine.pendingQty - line.pendingQty)];
  }
  if (line.tableNo !== oldLine.tableNo && line.pendingQty > 0) {
    return [{ ...createLineEntry('move', line, line.pendingQty), fromTableNo: oldLine.tableNo }];
  }
  return [];
}

function listOperationEntries(earlierRecords: StampedRecord[], records: StampedRecord[]): KitchenEntry[] {
  const [stamp] = records;
  const after = deriveKitchenState([...earlierRecords, ...records]);
  if (!stamp || !after || after.isHeld) return [];

  const { order } = after;
  const common = { guestCode: order.guestCode, issuedAt: stamp.createdAt };
  const before = deriveKitchenState(earlierRecords);
  if (!before || before.isHeld) {
    return after.lines
      .filter((line) => line.pendingQty > 0)
      .map((line) => createLineEntry('order', line, line.pendingQty))
      .map((entry) => ({ ...entry, ...common, sourceId: order.id, userId: order.authorId ?? stamp.authorId }));
  }

  const recordsByLineId = groupBy(records, (record) => ('lineId' in record ? record.lineId : ''));
  return before.lines
    .flatMap((line) => listLineEntries(line, after, recordsByLineId[line.id] ?? []))
    .map((entry) => ({ ...entry, ...common, sourceId: stamp.operationId, userId: stamp.authorId }));
}

/** Applies `newRecords` of one order operation by operation, so that the result does not depend on batching. */
export function listKitchenEntries(knownRecords: StampedRecord[], newRecords: StampedRecord[]): KitchenEntry[] {
  const earlierRecords = [...knownRecords];
  const entries: KitchenEntry[] = [];
  for (const records of Object.values(groupBy(newRecords, (record) => record.operationId))) {
    entries.push(...listOperationEntries(earlierRecords, records));
    earlierRecords.push(...records);
  }
  return entries;
}
