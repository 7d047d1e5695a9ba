import { sumBy } from 'es-toolkit';
import type { VatRate } from '../common/schemas';
import { calculateVat } from '../receipts/calculateReceiptTotals';

/** `UST_SCHLUESSEL` in DSFinV-K. */
export const VAT_KEYS = { standard: 1, reduced: 2, nonTaxable: 5, exempt: 6 } as const;
export type VatKey = (typeof VAT_KEYS)[keyof typeof VAT_KEYS];

export const VAT_RATE_BY_KEY: Record<VatKey, VatRate> = { 1: 19, 2: 7, 5: 0, 6: 0 };
const VAT_KEY_BY_RATE: Record<VatRate, VatKey> = { 19: VAT_KEYS.standard, 7: VAT_KEYS.reduced, 0: VAT_KEYS.exempt };

/** `GV_TYP` and `GV_NAME` in DSFinV-K. Vouchers are never sold, so they are discounts. */
export const BUSINESS_CASES = {
  sale: { type: 'Umsatz', name: 'Verkauf' },
  deposit: { type: 'Pfand', name: 'Pfand' },
  depositReturn: { type: 'PfandRueckzahlung', name: 'Pfandrückgabe' },
  discount: { type: 'Rabatt', name: 'Gutschein' },
  staffTip: { type: 'TrinkgeldAN', name: 'Trinkgeld Helfer' },
  clubTip: { type: 'TrinkgeldAG', name: 'Trinkgeld Verein' },
  ownUseOffset: { type: 'Forderungsentstehung', name: 'Eigenverbrauch' },
  float: { type: 'Geldtransit', name: 'Wechselgeld' },
  safeTransfer: { type: 'Geldtransit', name: 'Geldtransit' },
  purchase: { type: 'Auszahlung', name: 'Einkauf' },
  otherExpense: { type: 'Auszahlung', name: 'Sonstige Ausgabe' },
  otherIncome: { type: 'Einzahlung', name: 'Sonstige Einnahme' },
  tipPayout: { type: 'TrinkgeldAN', name: 'Trinkgeldauszahlung' },
  cashDifference: { type: 'DifferenzSollIst', name: 'Kassendifferenz' },
} as const;

export type BusinessCase = keyof typeof BUSINESS_CASES;

export interface FiscalLine {
  businessCase: BusinessCase;
  text: string;
  vatKey: VatKey;
  /** Negative on a reversal or cancellation. */
  qty: number;
  /** Negative if one unit lowers the cash. */
  unitCents: number;
  /** The order line that it stands for. */
  lineId: string | null;
}

/** What the module signs and both exports list. Its texts are German, because the tax office reads them. */
export interface FiscalTransaction {
  /** `BON_TYP` in DSFinV-K: a cash movement, an order or own consumption. */
  type: 'Beleg' | 'AVBestellung' | 'AVSachbezug';
  name: string;
  lines: FiscalLine[];
  /** The record that it reverses. */
  reversedId: string | null;
}

export interface TaxedLine {
  line: FiscalLine;
  grossCents: number;
  vatCents: number;
}

export function getVatKey(rate: VatRate, isSmallBusiness: boolean): VatKey {
  return isSmallBusiness ? VAT_KEYS.exempt : VAT_KEY_BY_RATE[rate];
}

/** Returns a line that is named after its business case. */
export function createLine(businessCase: BusinessCase, vatKey: VatKey, qty: number, unitCents: number): FiscalLine {
  return { businessCase, text: BUSINESS_CASES[businessCase].name, vatKey, qty, unitCents, lineId: null };
}

export function sumLines(lines: FiscalLine[]): number {
  return sumBy(lines, (line) => line.qty * line.unitCents);
}

/** Rounds the running total of each VAT key, so that the lines add up to the VAT that the receipt shows. */
export function allocateVat(lines: FiscalLine[]): TaxedLine[] {
  const runningCentsByKey = new Map<VatKey, number>();
  return lines.map((line) => {
    const rate = VAT_RATE_BY_KEY[line.vatKey];
    const grossCents = line.qty * line.unitCents;
    const previousCents = runningCentsByKey.get(line.vatKey) ?? 0;
    const runningCents = previousCents + grossCents;
    runningCentsByKey.set(line.vatKey, runningCents);
    const vatCents =
      calculateVat({ rate, grossCents: runningCents }) - calculateVat({ rate, grossCents: previousCents });
    return { line, grossCents, vatCents };
  });
}
