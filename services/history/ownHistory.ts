import type { HistoryEntry, HistoryPage } from '@wimpel/domain/history/historyEntry';
import { createLineFinder, toHistoryEntry, type FindLine } from '@wimpel/domain/history/toHistoryEntry';
import { deriveOrderState } from '@wimpel/domain/orders/deriveOrderState';
import type { Receipt } from '@wimpel/domain/receipts/receipt';
import { getOriginalId } from '@wimpel/domain/receipts/reversedQuantities';
import type { CashBookEntry } from '@wimpel/domain/shifts/shiftRecords';
import type { ShiftSummary } from '@wimpel/domain/shifts/shiftSummary';
import { filterRecords, groupIntoBundles, type Stamped, type StampedRecord } from '@wimpel/domain/sync/records';
import type { FestivalReplica } from '../sync/FestivalReplica';
import { findOwnRecords } from './findOwnRecords';

export async function readOwnHistory(
  replica: FestivalReplica,
  matchesEntry: (entry: HistoryEntry) => boolean,
  limit: number,
): Promise<HistoryPage> {
  const findCachedLine = createLineFinder(replica.view.orders);

  function listEntries(records: StampedRecord[]): HistoryEntry[] {
    // An order that has left the cache is still in the log if this device took it.
    const findLoggedLine = createLineFinder(
      groupIntoBundles(records).flatMap((bundle) => deriveOrderState(bundle.records) ?? []),
    );
    const findLine: FindLine = (lineId) => findCachedLine(lineId) ?? findLoggedLine(lineId);
    return records.flatMap((record) => toHistoryEntry(record, findLine) ?? []).filter(matchesEntry);
  }

  const records = await findOwnRecords(replica, {
    matches: (record) => toHistoryEntry(record, findCachedLine) !== null,
    isComplete: (found) =>
      found.flatMap((record) => toHistoryEntry(record, findCachedLine) ?? []).filter(matchesEntry).length > limit,
  });
  const entries = listEntries(records);
  return { entries: entries.slice(0, limit), hasMore: entries.length > limit };
}

/** Returns the receipt and its reversals, as far as this device wrote them. */
export async function findOwnReceipts(replica: FestivalReplica, receiptId: string): Promise<Stamped<Receipt>[]> {
  const records = await findOwnRecords(replica, {
    matches: (record) => record.id === receiptId || (record.type === 'receipt' && getOriginalId(record) === receiptId),
    isComplete: (found) => found.some(({ id }) => id === receiptId),
  });
  return filterRecords(records, 'receipt');
}

/** Returns the cash book entry and its counter-entry, as far as this device wrote them. */
export async function findOwnCashBookEntries(replica: FestivalReplica, entryId: string): Promise<CashBookEntry[]> {
  const records = await findOwnRecords(replica, {
    matches: (record) => record.type === 'cashBookEntry' && [record.id, record.correctedEntryId].includes(entryId),
    isComplete: (found) => found.some(({ id }) => id === entryId),
  });
  return filterRecords(records, 'cashBookEntry');
}

export async function findOwnClosing(replica: FestivalReplica, shiftId: string): Promise<ShiftSummary | null> {
  const records = await findOwnRecords(replica, {
    matches: (record) => record.id === shiftId || (record.type === 'shiftClosing' && record.shift.id === shiftId),
    isComplete: (found) => found.length > 0,
  });
  const [closing] = filterRecords(records, 'shiftClosing');
  return closing ? { shift: closing.shift, totals: closing.totals, closing } : null;
}
