export const review = {
  title: 'Review',
  openCount: '{{total}} open',
  empty: 'Nothing to review',
  emptyHint: 'Double payments and other conflicts between phones appear here.',
  markReviewed: 'Reviewed',
  refund: 'Refund {{amount}}',
  openBill: 'Open bill',
  showHistory: 'Show history',
  overpayment: {
    title: 'Table {{tableNo}} paid twice',
    message: 'Two phones took money for the same items. The guest is owed {{amount}}.',
  },
  paidCancellation: {
    title: 'Table {{tableNo}} paid for cancelled items',
    message:
      'One phone cancelled or changed items while another took {{amount}} for them. The payment stands. Refund it if the guest did not get them.',
  },
  concurrentChange: {
    title: 'Table {{tableNo}} changed twice',
    message: 'Two phones changed or cancelled “{{name}}” at the same time. Check the bill and cancel what is too much.',
  },
  excessRefund: {
    title: 'Receipt {{number}} reversed twice',
    message:
      'The reversals exceed the receipt by {{amount}}. Settle it with the guest and enter the amount in the cash book.',
  },
  overusedVoucher: {
    title: 'Voucher {{code}} used too often',
    message:
      'It was redeemed {{used}} times, with a limit of {{max}}. Accept that, or reverse the last receipt and take cash.',
  },
  openStock: 'Open stock',
  oversoldStock: {
    title: '{{name}}: more sold than in stock',
    message: 'A purchase is probably missing. An admin books it or counts the stock.',
  },
  flaggedOperations_one: '{{count}} entry to check',
  flaggedOperations_other: '{{count}} entries to check',
  flags: {
    roleRevoked: 'Sent after this person’s role was removed. Everything is booked. Check that the cash was handed in.',
    moduleDisabled:
      'Uses a feature that was switched off in the meantime. Everything is booked. Reverse what should not stand.',
    festivalClosed: 'Sent after the festival was closed. Everything is booked, so export the reports again.',
    uploadedByOtherUser:
      'Sent while someone else was signed in on that phone. Everything is booked. Ask whether it is right.',
    implausibleClock: 'The phone’s clock seems wrong. The amounts count, but the times may be off. Set its clock.',
    duplicateSequence:
      'Two phones worked as the same register, as after copying a phone. Everything is booked. Count both purses together.',
    duplicateReceiptNumber: 'A receipt number was issued twice. Both receipts count. Tell the treasurer.',
  },
  refusals: {
    invalidInput: 'The entry was faulty.',
    forbidden: 'This person’s role does not allow it.',
    moduleDisabled: 'The feature is switched off.',
    festivalClosed: 'The festival was already closed.',
  },
  enterAgain: 'Enter it again if goods or cash changed hands.',
};
