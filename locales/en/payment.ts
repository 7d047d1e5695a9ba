export const payment = {
  toPay: 'To pay',
  tip: 'Tip',
  noTip: 'None',
  otherTip: 'Other tip',
  tipModes: {
    total: '“Make it …”',
    tip: 'Tip amount',
  },
  totalWithTip: '{{amount}} with tip',
  resultingTip: '{{amount}} tip',
  cashGiven: 'Cash given',
  exact: 'Exact',
  otherAmount: 'Other amount',
  change: 'Change',
  resultingChange: '{{amount}} change',
  short: '{{amount}} short',
  take: 'Take {{amount}}',
};
