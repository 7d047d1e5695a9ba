import type * as en from '../en';

export const receipts: typeof en.receipts = {
  giveChange: 'Rückgeld geben',
  paidExactly: 'Bezahlt, kein Rückgeld',
  payOut: 'Auszahlen',
  nextTable: 'Nächster Tisch',
  remainingBill: 'Rest: {{amount}}',
  createReversal: 'Stornobeleg erstellen',
  reversalHint: 'Artikel zurücknehmen und Geld auszahlen',
  reverseTitle: 'Beleg {{number}} stornieren',
  reverseAndRefund: 'Stornieren, {{amount}} auszahlen',
  cancelLines: 'Artikel auch stornieren',
  cancelLinesHint: 'Sonst sind sie am Tisch wieder offen.',
  refundTip: '{{amount}} Trinkgeld zurückgeben',
  fullyReversed: 'Nichts mehr zu stornieren',
  askCashier: 'Frag an der Kasse',
  askCashierHint: 'Du kannst nur eigene Belege deiner laufenden Schicht stornieren.',
};
