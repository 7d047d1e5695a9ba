import { adjustGuestOrder } from '@wimpel/domain/guests/adjustGuestOrder';
import { createPayment } from '@wimpel/domain/receipts/createPayment';
import { getClub } from '@/utils/settingSelectors';

/** Adjusts and settles a guest order in one operation, as the cashier does. `quantities` has one entry per line. */
export function payGuestOrder(device, { order, lines }, { tableNo, quantities }) {
  return device.commit((context) => {
    const { records, selections } = adjustGuestOrder(
      lines.map((line, index) => ({ line, qty: quantities[index] })),
      { order, tableNo, reason: 'Changed at the register', changedAt: context.createdAt },
      context.createId,
    );
    const payment = { club: getClub(context.settings), tableNo, selections, tipCents: 0, cashGivenCents: null };
    return [...records, ...createPayment(payment, context)];
  });
}
