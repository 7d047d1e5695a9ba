import { compact } from 'es-toolkit';
import type { Language } from '../accounts/authSchemas';
import { getRegisterSerial } from '../fiscal/registerSerial';
import { SIGNING_DISABLED, type SignatureState } from '../fiscal/signatureStatus';
import { formatDateTime } from '../formatting/formatDates';
import { formatMoney } from '../formatting/formatMoney';
import { calculateChange } from '../money/calculateChange';
import { getRegisterCode } from '../registers/registerState';
import type { Stamped } from '../sync/records';
import { buildSignatureLayout } from './buildSignatureLayout';
import type { Receipt } from './receipt';
import { sumDiscounts, type ReceiptLine, type Seller } from './receiptContent';
import { RECEIPT_LABELS, type ReceiptLabels } from './receiptLabels';

export interface ReceiptRow {
  label: string;
  amount: string;
}

/** A receipt as formatted text, for screen, paper and PDF. */
export interface ReceiptLayout {
  title: string;
  /** Register and table. */
  subtitle: string;
  sellerName: string;
  sellerDetails: string[];
  issuedAt: string;
  itemRows: ReceiptRow[];
  totalRow: ReceiptRow;
  paymentRows: ReceiptRow[];
  vatRows: ReceiptRow[];
  notes: string[];
  /** The register serial and the module's values. A value can be longer than a line and must not be cut. */
  fiscalRows: ReceiptRow[];
  /** The content of the TSE QR code, once the receipt is signed. */
  qrCode: string | null;
}

interface AmountRow {
  label: string;
  cents: number;
}

interface Item {
  name: string;
  qty: number;
  unitCents: number;
}

function getItemName(line: ReceiptLine, labels: ReceiptLabels): string {
  const remarks = compact([line.takeAway && labels.takeAway, line.ownUse && labels.ownUse]);
  return remarks.length > 0 ? `${line.name} (${remarks.join(', ')})` : line.name;
}

/** Returns one row per distinct name and unit price. */
function mergeItems(items: Item[]): AmountRow[] {
  const merged = new Map<string, Item>();
  for (const item of items) {
    const key = `${item.unitCents}/${item.name}`;
    merged.set(key, { ...item, qty: item.qty + (merged.get(key)?.qty ?? 0) });
  }
  return [...merged.values()].map(({ name, qty, unitCents }) => ({
    label: `${Math.abs(qty)} × ${name}`,
    cents: qty * unitCents,
  }));
}

function buildItemRows({ lines, depositReturns, voucherCode }: Receipt, labels: ReceiptLabels): AmountRow[] {
  const rows = mergeItems([
    ...lines.map((line) => ({
      name: getItemName(line, labels),
      qty: line.qty,
      unitCents: line.ownUse ? 0 : line.unitPriceCents,
    })),
    ...lines
      .filter((line) => line.depositCents > 0 && !line.ownUse)
      .map((line) => ({ name: labels.deposit, qty: line.qty, unitCents: line.depositCents })),
    ...depositReturns.map(({ count, depositCents }) => ({
      name: labels.depositReturn,
      qty: -count,
      unitCents: depositCents,
    })),
  ]);
  const discountCents = sumDiscounts(lines);
  return discountCents === 0
    ? rows
    : [...rows, { label: `${labels.voucher} ${voucherCode ?? ''}`, cents: -discountCents }];
}

function buildPaymentRows(receipt: Receipt, labels: ReceiptLabels): AmountRow[] {
  const dueCents = receipt.totalCents + receipt.tipCents;
  const tipRows = receipt.tipCents === 0 ? [] : [{ label: labels.tip, cents: receipt.tipCents }];
  if (dueCents < 0) return [...tipRows, { label: labels.paidOut, cents: -dueCents }];

  const changeCents = calculateChange(receipt);
  const changeRows = changeCents === 0 ? [] : [{ label: labels.change, cents: changeCents }];
  return [...tipRows, { label: labels.cashGiven, cents: receipt.cashGivenCents }, ...changeRows];
}

export function formatSellerDetails({ address, taxNumber }: Seller, language: Language): string[] {
  return compact([
    address && `${address.street}, ${address.postalCode} ${address.city}`,
    taxNumber && `${RECEIPT_LABELS[language].taxNumber} ${taxNumber}`,
  ]);
}

export function buildReceiptLayout(
  receipt: Stamped<Receipt>,
  language: Language,
  signatureState: SignatureState = SIGNING_DISABLED,
): ReceiptLayout {
  const labels = RECEIPT_LABELS[language];
  const { seller, reversal, firstOrderAt } = receipt;
  const formatRow = ({ label, cents }: AmountRow): ReceiptRow => ({ label, amount: formatMoney(cents, language) });
  const vatTotals = seller.isSmallBusiness ? [] : receipt.vatTotals;
  const { notes, fiscalRows, qrCode } = buildSignatureLayout(signatureState, seller.timeZone, language);

  return {
    title: `${reversal ? labels.reversal : labels.receipt} ${receipt.number}`,
    subtitle: compact([
      `${labels.register} ${getRegisterCode(receipt.registerId)}`,
      receipt.tableNo !== null && `${labels.table} ${receipt.tableNo}`,
    ]).join(' · '),
    sellerName: seller.name,
    sellerDetails: formatSellerDetails(seller, language),
    issuedAt: formatDateTime(receipt.createdAt, seller.timeZone, language),
    itemRows: buildItemRows(receipt, labels).map(formatRow),
    totalRow: formatRow({ label: labels.total, cents: receipt.totalCents }),
    paymentRows: buildPaymentRows(receipt, labels).map(formatRow),
    vatRows: vatTotals.map(({ rate, grossCents, vatCents }) =>
      formatRow({ label: labels.formatVat(rate, formatMoney(grossCents, language)), cents: vatCents }),
    ),
    notes: compact([
      seller.isSmallBusiness && labels.smallBusiness,
      reversal && labels.formatReversal(reversal.number, getRegisterCode(reversal.registerId), reversal.reason),
      firstOrderAt && `${labels.firstOrder}: ${formatDateTime(firstOrderAt, seller.timeZone, language)}`,
      ...notes,
    ]),
    fiscalRows: [{ label: labels.registerSerial, amount: getRegisterSerial(receipt.registerId) }, ...fiscalRows],
    qrCode,
  };
}
