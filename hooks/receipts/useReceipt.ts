import type { Receipt } from '@wimpel/domain/receipts/receipt';
import type { Stamped } from '@wimpel/domain/sync/records';
import { uniqBy } from 'es-toolkit';
import { useShallow } from 'zustand/react/shallow';
import { useFestivalView } from '@/hooks/festival/useFestivalView';

export interface ReceiptDetails {
  receipt: Stamped<Receipt>;
  reversals: Stamped<Receipt>[];
}

export function useReceipt(receiptId: string): ReceiptDetails | null {
  const related = useFestivalView(
    useShallow((view) =>
      uniqBy(
        view.orders
          .flatMap((order) => order.receipts)
          .filter(({ id, reversal }) => id === receiptId || reversal?.receiptId === receiptId),
        (receipt) => receipt.id,
      ),
    ),
  );
  const receipt = related.find(({ id }) => id === receiptId);
  return receipt ? { receipt, reversals: related.filter(({ id }) => id !== receiptId) } : null;
}
