import type { OutageReason } from '@wimpel/domain/fiscal/fiscalSignature';
import type { FiscalRecord } from '@wimpel/domain/fiscal/listTransactions';
import { isInPeriod, isSigningRequired } from '@wimpel/domain/fiscal/signingPeriods';
import { formatSellerDetails } from '@wimpel/domain/receipts/buildReceiptLayout';
import type { Receipt } from '@wimpel/domain/receipts/receipt';
import type { Seller } from '@wimpel/domain/receipts/receiptContent';
import { RECEIPT_LABELS } from '@wimpel/domain/receipts/receiptLabels';
import { getRegisterCode } from '@wimpel/domain/registers/registerState';
import { compact } from 'es-toolkit';
import type { Closing } from '../assignClosings';
import type { ExportEntry } from '../readClosing';
import type { ExportContext } from './exportContext';

const OUTAGE_TEXTS: Record<OutageReason, string> = {
  notConfigured: 'nicht eingerichtet',
  addressNotAllowed: 'Adresse unzulässig',
  unreachable: 'nicht erreichbar',
  timeout: 'keine Antwort',
  refused: 'Fehlermeldung',
  deviceOffline: 'Kasse offline',
  nodeDelayed: 'Server verzögert',
};

function joinRemarks(remarks: (string | false | null | undefined)[]): string {
  return compact(remarks).join('. ');
}

function describeSeller(seller: Seller): string {
  return [seller.name, ...formatSellerDetails(seller, 'de')].join(', ');
}

function describeReceipt({ tableNo, reversal, seller }: Receipt, closingSeller: Seller): string {
  const printedSeller = describeSeller(seller);
  return joinRemarks([
    tableNo !== null && `Tisch ${tableNo}`,
    reversal &&
      RECEIPT_LABELS.de.formatReversal(reversal.number, getRegisterCode(reversal.registerId), reversal.reason),
    printedSeller !== describeSeller(closingSeller) && `Stammdaten auf dem Beleg: ${printedSeller}`,
  ]);
}

function describeRecord(record: FiscalRecord, { summary }: Closing, context: ExportContext): string {
  switch (record.type) {
    case 'order':
      return joinRemarks([`Tisch ${record.tableNo}`, context.unpaidGuestOrderIds.has(record.id) && 'Nicht bezahlt']);
    case 'lineReplacement':
      return `Tisch ${record.tableNo}`;
    case 'cancellation':
    case 'cashBookEntry':
      return record.reason;
    case 'receipt':
      return describeReceipt(record, summary?.closing?.seller ?? context.club);
    case 'shiftOpening':
      return '';
    case 'shiftClosing':
      return joinRemarks([
        `Kassenabschluss ${record.shift.number}`,
        record.isRemote && 'An einer anderen Kasse erfasst',
        record.id !== summary?.closing?.id && 'Durch eine andere Zählung ersetzt',
      ]);
  }
}

/** Returns `BON_NOTIZ` for the record that the export lists under `number`. */
export function createNote(record: FiscalRecord, number: number, closing: Closing, context: ExportContext): string {
  const isRenumbered = record.type === 'receipt' && record.number !== number;
  return joinRemarks([
    isRenumbered && `Belegnummer ${record.number} doppelt vergeben`,
    describeRecord(record, closing, context),
  ]);
}

/** Returns `TSE_TA_FEHLER`, which is empty only for a transaction that was signed on time at the first attempt. */
export function describeSigningError({ record, signature, isCorrection }: ExportEntry, context: ExportContext): string {
  const { festival, outages, causes, formatTime } = context;
  if (isCorrection) return 'Nach dem Abschluss errechnet, nicht signiert';
  if (!signature && !isSigningRequired(festival, record.createdAt)) return 'Ohne TSE erfasst';

  const cause = causes.find((candidate) => isInPeriod(record.createdAt, candidate));
  if (!signature) {
    const outage = outages.find(({ endedAt }) => endedAt === null);
    const since = formatTime(outage?.startedAt ?? cause?.startedAt ?? record.createdAt);
    const reason = outage ? ` (${OUTAGE_TEXTS[outage.reason]})` : '';
    return joinRemarks([`TSE-Ausfall seit ${since}${reason}`, 'Nicht signiert', cause?.text]);
  }

  const { outage, abandonedTransactionNumbers: abandoned } = signature;
  return joinRemarks([
    outage &&
      `TSE-Ausfall ${formatTime(outage.startedAt)} bis ${formatTime(outage.endedAt)} (${OUTAGE_TEXTS[outage.reason]})`,
    outage && 'Nachträglich signiert',
    abandoned.length > 0 && `Ersetzt Transaktion ${abandoned.join(', ')}`,
    outage && cause?.text,
  ]);
}
