import { formatPlainAmount } from '../formatting/formatMoney';
import type { SignedContent, TseValues } from './fiscalSignature';
import { sumLines, VAT_KEYS, type FiscalTransaction, type VatKey } from './fiscalTransaction';

/** The five gross amounts of `Kassenbeleg-V1`. The third and fourth are for farming. */
const VAT_BUCKETS: VatKey[][] = [
  [VAT_KEYS.standard],
  [VAT_KEYS.reduced],
  [],
  [],
  [VAT_KEYS.nonTaxable, VAT_KEYS.exempt],
];

function formatAmount(cents: number): string {
  return formatPlainAmount(cents, 'en');
}

export function getProcessType({ type }: FiscalTransaction): SignedContent['processType'] {
  return type === 'AVBestellung' ? 'Bestellung-V1' : 'Kassenbeleg-V1';
}

/** Returns the text that the module signs (DSFinV-K 2.4, annex I). */
export function formatProcessData({ type, lines }: FiscalTransaction): string {
  if (type === 'AVBestellung') {
    return lines
      .map(({ qty, text, unitCents }) => `${qty};"${text.replaceAll('"', '""')}";${formatAmount(unitCents)}`)
      .join('\r');
  }
  const buckets = VAT_BUCKETS.map((keys) => sumLines(lines.filter((line) => keys.includes(line.vatKey))));
  const cashCents = sumLines(lines);
  const payments = cashCents === 0 ? '' : `${formatAmount(cashCents)}:Bar`;
  return `${type}^${buckets.map(formatAmount).join('_')}^${payments}`;
}

/** Returns the content of a receipt's QR code (DSFinV-K 2.4, annex I). */
export function formatQrCode(values: SignedContent & Omit<TseValues, 'tseSerial'>): string {
  return [
    'V0',
    values.registerSerial,
    values.processType,
    values.processData,
    values.transactionNumber,
    values.signatureCounter,
    values.startedAt,
    values.finishedAt,
    values.algorithm,
    values.timeFormat,
    values.signature,
    values.publicKey,
  ].join(';');
}
