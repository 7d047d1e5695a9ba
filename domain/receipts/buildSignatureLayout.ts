import type { Language } from '../accounts/authSchemas';
import type { Signature } from '../fiscal/fiscalSignature';
import { formatQrCode } from '../fiscal/processData';
import type { SignatureState } from '../fiscal/signatureStatus';
import { formatDateTime } from '../formatting/formatDates';
import type { ReceiptLayout, ReceiptRow } from './buildReceiptLayout';
import { RECEIPT_LABELS, type ReceiptLabels } from './receiptLabels';

/** The part of a receipt that changes when its signature arrives. */
export type SignatureLayout = Pick<ReceiptLayout, 'notes' | 'fiscalRows' | 'qrCode'>;

/** The module's values appear as it returned them, because the rules forbid shortening them. */
function buildRows(signature: Signature, labels: ReceiptLabels): ReceiptRow[] {
  return [
    { label: labels.transactionNumber, amount: String(signature.transactionNumber) },
    { label: labels.signatureCounter, amount: String(signature.signatureCounter) },
    { label: labels.transactionStart, amount: signature.startedAt },
    { label: labels.transactionEnd, amount: signature.finishedAt },
    { label: labels.tseSerial, amount: signature.tseSerial },
    { label: labels.signature, amount: signature.signature },
  ];
}

function buildNotes({ status, signature }: SignatureState, timeZone: string, language: Language): string[] {
  const labels = RECEIPT_LABELS[language];
  if (signature?.outage) {
    return [labels.formatSignedLate(formatDateTime(signature.finishedAt, timeZone, language))];
  }
  return status === 'signing' || status === 'unsigned' || status === 'unknown' ? [labels.missingSignature[status]] : [];
}

export function buildSignatureLayout(state: SignatureState, timeZone: string, language: Language): SignatureLayout {
  const { signature } = state;
  return {
    notes: buildNotes(state, timeZone, language),
    fiscalRows: signature ? buildRows(signature, RECEIPT_LABELS[language]) : [],
    qrCode: signature && formatQrCode(signature),
  };
}
