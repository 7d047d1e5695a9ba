import type { LineState } from '@wimpel/domain/orders/orderState';
import { getCashInstruction } from '@wimpel/domain/receipts/getCashInstruction';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useCounterSale } from '@/hooks/tables/useCounterSale';
import { useFormatMoney } from '@/hooks/useLanguage';
import { useLineSelection, type LineSelectionState } from './useLineSelection';
import { usePayment, type PaymentState } from './usePayment';

interface BillPayment {
  selection: LineSelectionState;
  payment: PaymentState;
}

/** A table's payment leads to its receipt. A counter sale returns to the order grid at once. */
export function useBillPayment(tableNo: number, dueLines: LineState[]): BillPayment {
  const { t } = useTranslation();
  const { userId } = useFestivalContext();
  const formatMoney = useFormatMoney();
  const showToast = useShowToast();
  const isCounterSale = useCounterSale()?.tableNo === tableNo;
  // Several helpers can sell on one stand's number, and each takes the cash for their own lines.
  const selection = useLineSelection(dueLines, isCounterSale ? userId : undefined);

  const payment = usePayment(tableNo, selection.selections, (receipt) => {
    if (!isCounterSale) return router.replace(`/receipt/${receipt.id}?isNew=true`);
    const { kind, cents } = getCashInstruction(receipt);
    showToast({
      tone: kind === 'paidExactly' ? 'green' : 'amber',
      message: `${t(`receipts.${kind}`)}: ${formatMoney(cents)}`,
    });
    router.replace(`/table/${tableNo}`);
  });

  return { selection, payment };
}
