import { pick, sumBy } from 'es-toolkit';
import { calculateLineTotal } from '../orders/calculateLineTotal';
import type { OrderLine } from '../orders/orderRecords';
import type { OrderState } from '../orders/orderState';
import type { Receipt } from '../receipts/receipt';
import type { ImmutableRecord, StampedRecord } from '../sync/records';
import { HISTORY_TYPE_BY_KIND, type HistoryEntry } from './historyEntry';

/** A cancellation names only its line's id. The result is undefined if that line's order is not known. */
export type FindLine = (lineId: string) => (OrderLine & { tableNo: number }) | undefined;

type EntryFields = Pick<HistoryEntry, 'kind'> & Partial<HistoryEntry>;

function listItems(lines: HistoryEntry['items']): HistoryEntry['items'] {
  return lines.map(({ name, qty }) => ({ name, qty }));
}

function describeLines(tableNo: number, lines: OrderLine[]): Partial<HistoryEntry> {
  return { tableNo, items: listItems(lines), amountCents: sumBy(lines, (line) => calculateLineTotal(line, line.qty)) };
}

function describeReceipt(receipt: Receipt): EntryFields {
  const saleKind = receipt.lines.length > 0 ? 'receipt' : 'depositReturn';
  return {
    kind: receipt.reversal ? 'reversal' : saleKind,
    tableNo: receipt.tableNo,
    amountCents: receipt.totalCents + receipt.tipCents,
    receiptNumber: receipt.number,
    shiftId: receipt.shiftId,
    items: listItems(receipt.lines),
    reason: receipt.reversal?.reason ?? null,
  };
}

function describeRecord(record: ImmutableRecord, findLine: FindLine): EntryFields | null {
  switch (record.type) {
    case 'order':
      return { kind: 'order', ...describeLines(record.tableNo, record.lines) };
    case 'lineReplacement':
      return { kind: 'lineReplacement', ...describeLines(record.tableNo, [record.line]) };
    case 'cancellation': {
      const line = findLine(record.lineId);
      const kind = record.kind === 'writeOff' ? 'writeOff' : 'cancellation';
      return { kind, reason: record.reason, ...(line && describeLines(line.tableNo, [{ ...line, qty: record.qty }])) };
    }
    case 'receipt':
      return describeReceipt(record);
    case 'cashBookEntry': {
      const direction = record.amountCents > 0 ? 'cashIn' : 'cashOut';
      return {
        kind: record.correctedEntryId ? 'counterEntry' : direction,
        ...pick(record, ['amountCents', 'shiftId', 'reason']),
      };
    }
    case 'shiftOpening':
      return { kind: 'shiftOpening', amountCents: record.floatCents, shiftId: record.id };
    case 'shiftClosing':
      return { kind: 'shiftClosing', amountCents: record.countedCents, shiftId: record.shift.id };
    default:
      return null;
  }
}

/** Returns `null` for a record that the history does not list, such as a delivery. */
export function toHistoryEntry(record: StampedRecord, findLine: FindLine): HistoryEntry | null {
  const fields = describeRecord(record, findLine);
  if (!fields) return null;
  return {
    ...pick(record, ['id', 'registerId', 'authorId', 'createdAt']),
    type: HISTORY_TYPE_BY_KIND[fields.kind],
    tableNo: null,
    amountCents: null,
    receiptNumber: null,
    shiftId: null,
    items: [],
    reason: null,
    ...fields,
  };
}

export function createLineFinder(orders: OrderState[]): FindLine {
  const linesById = new Map(orders.flatMap((order) => order.lines).map((line) => [line.id, line]));
  return (lineId) => linesById.get(lineId);
}
