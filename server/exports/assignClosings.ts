import { compareStrings } from '@wimpel/domain/common/compareStrings';
import { getFiscalRegisterId } from '@wimpel/domain/fiscal/registerSerial';
import { MAX_TIMESTAMP } from '@wimpel/domain/fiscal/signingPeriods';
import type { HistoryEntry, HistoryKind } from '@wimpel/domain/history/historyEntry';
import type { ShiftSummary } from '@wimpel/domain/shifts/shiftSummary';
import { groupBy, partition, sortBy } from 'es-toolkit';

/** The records of one operation share their time. Other kinds have rank 0. */
const RANK_BY_KIND: Partial<Record<HistoryKind, number>> = {
  shiftOpening: -2,
  order: -1,
  lineReplacement: 1,
  shiftClosing: 2,
};

export type RecordKey = Pick<
  HistoryEntry,
  'id' | 'kind' | 'registerId' | 'authorId' | 'createdAt' | 'shiftId' | 'receiptNumber'
>;

export interface Closing {
  registerId: string;
  number: number;
  /** The time of the closing, or of its last record if that is later. */
  createdAt: string;
  /** `null` for the records that a register wrote without a shift. */
  summary: ShiftSummary | null;
  /** Oldest first. */
  records: RecordKey[];
}

function compareRecords(left: RecordKey, right: RecordKey): number {
  return (
    compareStrings(left.createdAt, right.createdAt) ||
    (RANK_BY_KIND[left.kind] ?? 0) - (RANK_BY_KIND[right.kind] ?? 0) ||
    (left.receiptNumber ?? 0) - (right.receiptNumber ?? 0) ||
    compareStrings(left.id, right.id)
  );
}

function addRecord(closing: Closing, record: RecordKey): void {
  closing.records.push(record);
  if (record.createdAt > closing.createdAt) closing.createdAt = record.createdAt;
}

/** Returns one closing per shift of a register, and a last one for the records that belong to no shift. */
function assignRegister(registerId: string, summaries: ShiftSummary[], records: RecordKey[]): Closing[] {
  const closings: Closing[] = [];
  const getNextNumber = (): number => (closings.at(-1)?.number ?? 0) + 1;
  for (const summary of summaries) {
    // A cloned device repeats a shift number. The later shift then takes the next free one.
    const number = Math.max(summary.shift.number, getNextNumber());
    closings.push({ registerId, number, createdAt: summary.closing?.createdAt ?? MAX_TIMESTAMP, summary, records: [] });
  }
  const shiftless: Closing = { registerId, number: getNextNumber(), createdAt: '', summary: null, records: [] };

  // Cash comes first, because the late sales of a shift that a lead closed extend it.
  const [cashRecords, orderRecords] = partition(records, (record) => record.shiftId !== null);
  for (const record of cashRecords) {
    addRecord(closings.find(({ summary }) => summary?.shift.id === record.shiftId) ?? shiftless, record);
  }
  for (const record of orderRecords) {
    addRecord(closings.find(({ createdAt }) => record.createdAt <= createdAt) ?? shiftless, record);
  }

  if (shiftless.records.length > 0) closings.push(shiftless);
  for (const closing of closings) closing.records.sort(compareRecords);
  return closings;
}

/** Puts every record into exactly one closing. The result is sorted by register and number. */
export function assignClosings(festivalId: string, summaries: ShiftSummary[], records: RecordKey[]): Closing[] {
  const sortedSummaries = sortBy(summaries, [({ shift }) => shift.number, ({ shift }) => shift.openedAt + shift.id]);
  const summariesByRegister = groupBy(sortedSummaries, ({ shift }) => shift.registerId);
  const registerIdsByShift = new Map<string | null, string>(summaries.map(({ shift }) => [shift.id, shift.registerId]));
  const recordsByRegister = groupBy(
    records,
    (record) => registerIdsByShift.get(record.shiftId) ?? getFiscalRegisterId(record, festivalId),
  );
  return Object.entries(recordsByRegister)
    .sort(([left], [right]) => compareStrings(left, right))
    .flatMap(([registerId, group]) => assignRegister(registerId, summariesByRegister[registerId] ?? [], group));
}
