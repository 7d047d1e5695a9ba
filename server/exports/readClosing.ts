import { createCashTransaction } from '@wimpel/domain/fiscal/listTransactions';
import { sumLines } from '@wimpel/domain/fiscal/fiscalTransaction';
import { calculateExpectedCash } from '@wimpel/domain/shifts/shiftTotals';
import { chunk, noop, sumBy } from 'es-toolkit';
import type { Journal, JournalEntry, loadJournal } from '../fiscal/loadJournal';
import type { Closing } from './assignClosings';
import type { ExportPlan } from './loadExportPlan';

const BATCH_SIZE = 100;

type JournalLoader = typeof loadJournal;

export interface ExportEntry extends JournalEntry {
  /** The export calculated the transaction, so it was never signed. */
  isCorrection?: boolean;
}

export interface ExportBatch extends Journal {
  entries: ExportEntry[];
}

/**
 * A closing is signed with the difference that its device knew. Late sales or a second closing change the
 * shift's real difference, and a signed transaction is never altered, so a correction follows it.
 */
function createCorrection({ summary, createdAt }: Closing, bookedDifferenceCents: number): ExportEntry | null {
  if (!summary?.closing) return null;
  const { shift, totals, closing } = summary;
  const correctionCents =
    closing.countedCents - calculateExpectedCash(shift.floatCents, totals) - bookedDifferenceCents;
  if (correctionCents === 0) return null;
  return {
    record: { ...closing, createdAt },
    transaction: { ...createCashTransaction('cashDifference', correctionCents), name: 'Korrektur der Kassendifferenz' },
    signature: undefined,
    isCorrection: true,
  };
}

/** Yields one journal per batch. PostgreSQL reads the next batch while the caller processes the current one. */
async function* readJournals(plan: ExportPlan, closing: Closing, loadBatch: JournalLoader): AsyncGenerator<Journal> {
  const { isSmallBusiness } = closing.summary?.closing?.seller ?? plan.club;
  const recordIds = closing.records.map((record) => record.id);
  let current: Promise<Journal> | undefined;
  for (const batch of chunk(recordIds, BATCH_SIZE)) {
    const next = loadBatch(plan, batch, isSmallBusiness);
    // It is awaited only later, or never if the download is cancelled.
    next.catch(noop);
    if (current) yield await current;
    current = next;
  }
  if (current) yield await current;
}

/** Yields the closing's transactions in bounded batches, oldest first. */
export async function* readClosing(
  plan: ExportPlan,
  closing: Closing,
  loadBatch: JournalLoader,
): AsyncGenerator<ExportBatch> {
  let bookedDifferenceCents = 0;
  for await (const journal of readJournals(plan, closing, loadBatch)) {
    const closingEntries = journal.entries.filter(({ record }) => record.type === 'shiftClosing');
    bookedDifferenceCents += sumBy(closingEntries, ({ transaction }) => sumLines(transaction.lines));
    yield journal;
  }
  const correction = createCorrection(closing, bookedDifferenceCents);
  if (correction) yield { entries: [correction], linesById: new Map(), visitIdsByOrderId: new Map() };
}
