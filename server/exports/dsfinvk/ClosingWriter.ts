import type { TseValues } from '@wimpel/domain/fiscal/fiscalSignature';
import { allocateVat } from '@wimpel/domain/fiscal/fiscalTransaction';
import type { FiscalRecord } from '@wimpel/domain/fiscal/listTransactions';
import type { OrderedLines } from '../../fiscal/loadOrderedLines';
import type { ExportEntry } from '../readClosing';
import { ClosingTotals } from './ClosingTotals';
import { writeMasterData } from './writeMasterData';
import { writeTransaction, type ClosingOutput } from './writeTransaction';

/** Transactions without a printed number are numbered above this, so that receipt numbers stay gapless. */
const UNPRINTED_NUMBER_OFFSET = 1_000_000;

/** Numbers and writes the transactions of one closing, then its totals and master data. */
export class ClosingWriter {
  private readonly firstId: number;
  private readonly totals = new ClosingTotals();
  private readonly receiptNumbers = new Set<number>();
  private readonly modules: TseValues[] = [];

  /** `lastId` starts as that of the register's previous closing, because ids continue across closings. */
  constructor(
    private readonly output: ClosingOutput,
    public lastId: number,
  ) {
    this.firstId = lastId + 1;
  }

  /** Returns the transaction's `BON_ID`. */
  writeEntry(entry: ExportEntry, orderedLines: OrderedLines): string {
    this.lastId += 1;
    const numbered = {
      entry,
      id: String(this.lastId),
      number: this.assignNumber(entry.record),
      moduleId: entry.signature && this.assignModuleId(entry.signature),
      taxedLines: allocateVat(entry.transaction.lines),
    };
    writeTransaction(this.output, numbered, orderedLines);
    this.totals.addTransaction(numbered);
    return numbered.id;
  }

  writeSummary(): void {
    const { output, firstId, lastId, totals, modules } = this;
    totals.writeRows(output.addRow);
    writeMasterData(output, { firstId, lastId, cashCents: totals.cashCents, modules });
  }

  /** `BON_NR` is unique per closing, so a number that a cloned device repeated is replaced. */
  private assignNumber(record: FiscalRecord): number {
    if (record.type !== 'receipt' || this.receiptNumbers.has(record.number))
      return UNPRINTED_NUMBER_OFFSET + this.lastId;
    this.receiptNumbers.add(record.number);
    return record.number;
  }

  private assignModuleId(signature: TseValues): number {
    const index = this.modules.findIndex(({ tseSerial }) => tseSerial === signature.tseSerial);
    if (index >= 0) return index + 1;
    this.modules.push(signature);
    return this.modules.length;
  }
}
