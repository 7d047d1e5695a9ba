import { BUSINESS_CASES, sumLines, type TaxedLine } from '@wimpel/domain/fiscal/fiscalTransaction';
import type { AddRow } from './CsvFiles';
import { getPaymentType, type NumberedEntry, type PaymentType } from './writeTransaction';

/** The sums over one closing's cash movements. Orders and own consumption do not count. */
export class ClosingTotals {
  private readonly businessCases = new Map<string, TaxedLine>();
  private readonly centsByPaymentType = new Map<PaymentType, number>();

  get cashCents(): number {
    return this.centsByPaymentType.get('Bar') ?? 0;
  }

  addTransaction({ entry: { transaction }, taxedLines }: NumberedEntry): void {
    if (transaction.type !== 'Beleg') return;
    const paymentType = getPaymentType(transaction);
    const paidCents = (this.centsByPaymentType.get(paymentType) ?? 0) + sumLines(transaction.lines);
    this.centsByPaymentType.set(paymentType, paidCents);

    for (const { line, grossCents, vatCents } of taxedLines) {
      const key = `${line.businessCase}/${line.vatKey}`;
      const total = this.businessCases.get(key) ?? { line, grossCents: 0, vatCents: 0 };
      total.grossCents += grossCents;
      total.vatCents += vatCents;
      this.businessCases.set(key, total);
    }
  }

  writeRows(addRow: AddRow): void {
    for (const { line, grossCents, vatCents } of this.businessCases.values()) {
      addRow('businesscases', {
        GV_TYP: BUSINESS_CASES[line.businessCase].type,
        GV_NAME: BUSINESS_CASES[line.businessCase].name,
        AGENTUR_ID: 0,
        UST_SCHLUESSEL: line.vatKey,
        Z_UMS_BRUTTO: grossCents,
        Z_UMS_NETTO: grossCents - vatCents,
        Z_UST: vatCents,
      });
    }
    for (const [paymentType, cents] of this.centsByPaymentType) {
      addRow('payment', { ZAHLART_TYP: paymentType, ZAHLART_NAME: paymentType, Z_ZAHLART_BETRAG: cents });
    }
    addRow('cash_per_currency', { ZAHLART_WAEH: 'EUR', ZAHLART_BETRAG_WAEH: this.cashCents });
  }
}
