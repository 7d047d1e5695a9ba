import {
  BUSINESS_CASES,
  sumLines,
  type FiscalTransaction,
  type TaxedLine,
} from '@wimpel/domain/fiscal/fiscalTransaction';
import { formatProcessData, getProcessType } from '@wimpel/domain/fiscal/processData';
import { getOrderIds } from '@wimpel/domain/sync/records';
import { sumBy, uniq } from 'es-toolkit';
import type { OrderedLines } from '../../fiscal/loadOrderedLines';
import type { Closing } from '../assignClosings';
import type { ExportEntry } from '../readClosing';
import type { AddRow } from './CsvFiles';
import type { ExportContext } from './exportContext';
import { createNote, describeSigningError } from './remarks';

export type PaymentType = 'Bar' | 'Keine';

/** A transaction with the keys that it has in the export. */
export interface NumberedEntry {
  entry: ExportEntry;
  /** `BON_ID` */
  id: string;
  /** `BON_NR` */
  number: number;
  /** `TSE_ID` */
  moduleId: number | undefined;
  taxedLines: TaxedLine[];
}

export interface ClosingOutput {
  context: ExportContext;
  closing: Closing;
  addRow: AddRow;
}

export function getPaymentType({ type, lines }: FiscalTransaction): PaymentType {
  const isCoveredByVoucher = sumLines(lines) === 0 && lines.some((line) => line.businessCase === 'discount');
  return type === 'Beleg' && !isCoveredByVoucher ? 'Bar' : 'Keine';
}

function writeHeader({ context, closing, addRow }: ClosingOutput, { entry, id, number }: NumberedEntry): void {
  const { record, transaction } = entry;
  const time = context.formatTime(record.createdAt);
  const userName = record.authorId ? (context.userNamesById.get(record.authorId) ?? 'Gelöschtes Konto') : 'Gast';
  const isOwnUse = transaction.type === 'AVSachbezug';
  const totalCents = sumLines(transaction.lines);
  const paymentType = getPaymentType(transaction);
  addRow('transactions', {
    BON_ID: id,
    BON_NR: number,
    BON_TYP: transaction.type,
    BON_NAME: transaction.name,
    BON_STORNO: transaction.reversedId !== null,
    BON_START: time,
    BON_ENDE: time,
    BEDIENER_ID: record.authorId,
    BEDIENER_NAME: userName,
    UMS_BRUTTO: totalCents,
    KUNDE_NAME: isOwnUse ? userName : null,
    KUNDE_ID: isOwnUse ? record.authorId : null,
    KUNDE_TYP: isOwnUse ? 'Mitarbeiter' : null,
    BON_NOTIZ: createNote(record, number, closing, context),
  });
  addRow('datapayment', {
    BON_ID: id,
    ZAHLART_TYP: paymentType,
    ZAHLART_NAME: paymentType,
    BASISWAEH_BETRAG: paymentType === 'Bar' ? totalCents : 0,
  });
}

function writeLines(addRow: AddRow, { entry, id, taxedLines }: NumberedEntry, { linesById }: OrderedLines): void {
  const voucherCode = entry.record.type === 'receipt' ? entry.record.voucherCode : null;
  taxedLines.forEach(({ line, grossCents, vatCents }, index) => {
    const position = String(index + 1);
    const orderedLine = line.lineId ? linesById.get(line.lineId) : undefined;
    addRow('lines', {
      BON_ID: id,
      POS_ZEILE: position,
      GUTSCHEIN_NR: line.businessCase === 'discount' ? voucherCode : null,
      ARTIKELTEXT: line.text,
      GV_TYP: BUSINESS_CASES[line.businessCase].type,
      GV_NAME: BUSINESS_CASES[line.businessCase].name,
      INHAUS: !orderedLine?.takeAway,
      P_STORNO: false,
      AGENTUR_ID: 0,
      ART_NR: orderedLine?.articleId,
      WARENGR_ID: orderedLine?.categoryId,
      WARENGR: orderedLine?.categoryName,
      MENGE: line.qty,
      STK_BR: line.unitCents,
    });
    addRow('lines_vat', {
      BON_ID: id,
      POS_ZEILE: position,
      UST_SCHLUESSEL: line.vatKey,
      POS_BRUTTO: grossCents,
      POS_NETTO: grossCents - vatCents,
      POS_UST: vatCents,
    });
  });
}

function writeVatTotals(addRow: AddRow, { id, taxedLines }: NumberedEntry): void {
  for (const vatKey of uniq(taxedLines.map(({ line }) => line.vatKey)).sort()) {
    const group = taxedLines.filter(({ line }) => line.vatKey === vatKey);
    const grossCents = sumBy(group, (taxed) => taxed.grossCents);
    const vatCents = sumBy(group, (taxed) => taxed.vatCents);
    addRow('transactions_vat', {
      BON_ID: id,
      UST_SCHLUESSEL: vatKey,
      BON_BRUTTO: grossCents,
      BON_NETTO: grossCents - vatCents,
      BON_UST: vatCents,
    });
  }
}

function writeSignature({ context, addRow }: ClosingOutput, { entry, id, moduleId }: NumberedEntry): void {
  const { transaction, signature } = entry;
  addRow('transactions_tse', {
    BON_ID: id,
    TSE_ID: moduleId,
    TSE_TANR: signature?.transactionNumber,
    TSE_TA_START: signature?.startedAt,
    TSE_TA_ENDE: signature?.finishedAt,
    TSE_TA_VORGANGSART: getProcessType(transaction),
    TSE_TA_SIGZ: signature?.signatureCounter,
    TSE_TA_SIG: signature?.signature,
    TSE_TA_FEHLER: describeSigningError(entry, context),
    TSE_VORGANGSDATEN: signature?.processData ?? formatProcessData(transaction),
  });
}

/** Writes the transaction's rows to every file except `references.csv`. */
export function writeTransaction(output: ClosingOutput, numbered: NumberedEntry, orderedLines: OrderedLines): void {
  const { addRow } = output;
  writeHeader(output, numbered);
  writeLines(addRow, numbered, orderedLines);
  writeVatTotals(addRow, numbered);
  writeSignature(output, numbered);
  const visitIds = getOrderIds(numbered.entry.record).map((id) => orderedLines.visitIdsByOrderId.get(id) ?? id);
  for (const visitId of uniq(visitIds)) addRow('allocation_groups', { BON_ID: numbered.id, ABRECHNUNGSKREIS: visitId });
}
