import type { Language } from '../accounts/authSchemas';

const GERMAN_LABELS = {
  closingReport: 'Kassenabschluss',
  interimReport: 'Zwischenstand',
  opened: 'Begonnen',
  closed: 'Abgeschlossen',
  takings: 'Einnahmen',
  sold: 'Verkäufe',
  reversed: 'Stornos',
  discounts: 'Gutscheine',
  depositTaken: 'Pfand eingenommen',
  depositReturned: 'Pfand ausgezahlt',
  cash: 'Bargeld',
  float: 'Wechselgeld',
  tips: 'Trinkgeld',
  cashIn: 'Einlagen',
  cashOut: 'Entnahmen',
  expected: 'Soll',
  count: 'Zählung',
  counted: 'Gezählt',
  difference: 'Differenz',
  afterClosing: 'Nach dem Abschluss',
  lateAmount: 'Nachträglich gebucht',
  newExpected: 'Neues Soll',
  newDifference: 'Neue Differenz',
  vat: 'Mehrwertsteuer',
  receipts: 'Belege',
  closedRemotely: 'Auf einem anderen Handy abgeschlossen.',
};

export type ShiftReportLabels = typeof GERMAN_LABELS;

const ENGLISH_LABELS: ShiftReportLabels = {
  closingReport: 'Closing report',
  interimReport: 'Interim report',
  opened: 'Opened',
  closed: 'Closed',
  takings: 'Takings',
  sold: 'Sales',
  reversed: 'Reversals',
  discounts: 'Vouchers',
  depositTaken: 'Deposit taken',
  depositReturned: 'Deposit returned',
  cash: 'Cash',
  float: 'Float',
  tips: 'Tips',
  cashIn: 'Cash in',
  cashOut: 'Cash out',
  expected: 'Expected',
  count: 'Count',
  counted: 'Counted',
  difference: 'Difference',
  afterClosing: 'After closing',
  lateAmount: 'Booked later',
  newExpected: 'Now expected',
  newDifference: 'Difference now',
  vat: 'VAT',
  receipts: 'Receipts',
  closedRemotely: 'Closed on another phone.',
};

/** Outside `locales/`, because the server prints the report too. */
export const SHIFT_REPORT_LABELS: Record<Language, ShiftReportLabels> = { de: GERMAN_LABELS, en: ENGLISH_LABELS };
