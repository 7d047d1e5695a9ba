import { adjustGuestOrder } from '@wimpel/domain/guests/adjustGuestOrder';
import type { LineSelection, OrderState } from '@wimpel/domain/orders/orderState';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayment, type PaymentState } from '@/hooks/bill/usePayment';

interface GuestPayment {
  /** Every line with its adjusted quantity, which can be 0. */
  quantities: LineSelection[];
  tableNo: number;
  payment: PaymentState;
  setQty: (lineId: string, qty: number) => void;
  setTableNo: (tableNo: number) => void;
}

/** Adjustments are written only with the payment, in its operation, so that nothing unpaid reaches the kitchen. */
export function useGuestPayment({ order, lines }: OrderState): GuestPayment {
  const { t } = useTranslation();
  const [qtyByLineId, setQtyByLineId] = useState<Record<string, number>>({});
  const [tableNo, setTableNo] = useState(order.tableNo);
  const quantities = lines.map((line) => ({ line, qty: qtyByLineId[line.id] ?? line.unpaidQty }));

  const payment = usePayment(
    tableNo,
    quantities,
    (receipt) => router.replace(`/receipt/${receipt.id}?isNew=true&isGuestOrder=true`),
    (currentQuantities, { createdAt, createId }) =>
      adjustGuestOrder(
        currentQuantities,
        { order, tableNo, reason: t('bill.changeReason'), changedAt: createdAt },
        createId,
      ),
  );

  return {
    quantities,
    tableNo,
    payment,
    setQty: (lineId, qty) => setQtyByLineId((current) => ({ ...current, [lineId]: qty })),
    setTableNo,
  };
}
