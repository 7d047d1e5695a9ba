import type * as en from '../en';

export const payment: typeof en.payment = {
  toPay: 'Zu zahlen',
  tip: 'Trinkgeld',
  noTip: 'Keins',
  otherTip: 'Anderes Trinkgeld',
  tipModes: {
    total: '„Mach …“',
    tip: 'Trinkgeld',
  },
  totalWithTip: '{{amount}} mit Trinkgeld',
  resultingTip: '{{amount}} Trinkgeld',
  cashGiven: 'Bar gegeben',
  exact: 'Genau',
  otherAmount: 'Anderer Betrag',
  change: 'Rückgeld',
  resultingChange: '{{amount}} Rückgeld',
  short: 'Es fehlen {{amount}}',
  take: '{{amount}} kassieren',
};
