import { partition } from 'es-toolkit';
import type { Cancellation } from '../orders/orderRecords';
import { calculateExpectedCash } from '../shifts/shiftTotals';
import type { ImmutableRecord, StampedRecord } from '../sync/records';
import { createLine, sumLines, VAT_KEYS, type BusinessCase, type FiscalTransaction } from './fiscalTransaction';
import { createArticleLines, createReceiptLines, type SoldLine } from './saleLines';

const FISCAL_RECORD_TYPES = [
  'order',
  'lineReplacement',
  'cancellation',
  'receipt',
  'shiftOpening',
  'cashBookEntry',
  'shiftClosing',
] as const;

const CANCELLATION_NAMES: Record<Cancellation['kind'], string> = {
  cancellation: 'Storno einer Bestellung',
  change: 'Änderung einer Bestellung',
  writeOff: 'Ausbuchung',
};

export type FiscalRecord = Extract<StampedRecord, { type: (typeof FISCAL_RECORD_TYPES)[number] }>;

type OrderedLine = SoldLine & { id: string };

interface TransactionContext {
  /** Applies to orders. A receipt stores its own. */
  isSmallBusiness: boolean;
  /** A cancellation names only its line's id. */
  findLine: (lineId: string) => OrderedLine | undefined;
}

export function isFiscalRecord(record: ImmutableRecord): record is FiscalRecord {
  return FISCAL_RECORD_TYPES.some((type) => type === record.type);
}

/** Own consumption never reaches a receipt. It is a transaction of its own, at list price and offset to zero. */
function createOrderTransactions(name: string, ordered: OrderedLine[], isSmallBusiness: boolean): FiscalTransaction[] {
  const [ownUseLines = [], chargedLines = []] = partition(ordered, (line) => line.ownUse).map((group) =>
    group.flatMap((line) => createArticleLines(line, line.id, isSmallBusiness)),
  );
  const order: FiscalTransaction = { type: 'AVBestellung', name, lines: chargedLines, reversedId: null };
  if (ownUseLines.length === 0) return [order];

  const offsetLine = createLine('ownUseOffset', VAT_KEYS.nonTaxable, 1, -sumLines(ownUseLines));
  const ownUse: FiscalTransaction = { ...order, type: 'AVSachbezug', lines: [...ownUseLines, offsetLine] };
  return chargedLines.length === 0 ? [ownUse] : [order, ownUse];
}

export function createCashTransaction(
  businessCase: BusinessCase,
  amountCents: number,
  reversedId: string | null = null,
): FiscalTransaction {
  const qty = reversedId ? -1 : 1;
  const line = createLine(businessCase, VAT_KEYS.nonTaxable, qty, qty * amountCents);
  return { type: 'Beleg', name: line.text, lines: [line], reversedId };
}

/** Returns what is signed and exported for `record`. */
export function listTransactions(
  record: FiscalRecord,
  { isSmallBusiness, findLine }: TransactionContext,
): FiscalTransaction[] {
  switch (record.type) {
    case 'order': {
      const name = record.source === 'qr' ? 'Gastbestellung' : 'Bestellung';
      return createOrderTransactions(name, record.lines, isSmallBusiness);
    }
    case 'lineReplacement':
      return createOrderTransactions(CANCELLATION_NAMES.change, [record.line], isSmallBusiness);
    case 'cancellation': {
      const line = findLine(record.lineId);
      const cancelledLines = line ? [{ ...line, qty: -record.qty }] : [];
      return createOrderTransactions(CANCELLATION_NAMES[record.kind], cancelledLines, isSmallBusiness);
    }
    case 'receipt': {
      const reversedId = record.reversal?.receiptId ?? null;
      const name = reversedId ? 'Stornobeleg' : 'Beleg';
      return [{ type: 'Beleg', name, lines: createReceiptLines(record), reversedId }];
    }
    case 'shiftOpening':
      return record.floatCents === 0 ? [] : [createCashTransaction('float', record.floatCents)];
    case 'cashBookEntry':
      return [createCashTransaction(record.kind, record.amountCents, record.correctedEntryId)];
    case 'shiftClosing': {
      const expectedCents = calculateExpectedCash(record.shift.floatCents, record.totals);
      return [createCashTransaction('cashDifference', record.countedCents - expectedCents)];
    }
  }
}
