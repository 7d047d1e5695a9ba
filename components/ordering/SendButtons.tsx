import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { useShowToast } from '@/contexts/ToastContext';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useSendCart } from '@/hooks/ordering/useSendCart';
import { useLastReceipt } from '@/hooks/receipts/useReceipt';
import { useCounterSale } from '@/hooks/tables/useCounterSale';
import { useAction } from '@/hooks/useAction';

interface SendButtonsProps {
  tableNo: number;
  isDisabled: boolean;
}

/** A stand always takes the cash at once. Its second button offers the guest's receipt. */
function CounterSaleButtons({ payButton }: { payButton: ButtonProps }): ReactElement {
  const { t } = useTranslation();
  const receipt = useLastReceipt();
  return (
    <ButtonRow
      secondary={{
        label: t('receipts.last'),
        isDisabled: !receipt,
        onPress: () => router.navigate(`/receipt/${receipt?.id}`),
      }}
      primary={payButton}
    />
  );
}

export function SendButtons({ tableNo, isDisabled }: SendButtonsProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const sendCart = useSendCart(tableNo);
  const isCounterSale = useCounterSale()?.tableNo === tableNo;
  const isOnline = useFestivalView((view) => view.connection === 'online');

  const send = useAction(async () => {
    await sendCart();
    showToast(
      isOnline
        ? { tone: 'green', message: t('ordering.sent', { tableNo }) }
        : { tone: 'amber', message: t('ordering.savedOffline', { tableNo }) },
    );
    router.dismissTo('/');
  });
  const sendAndPay = useAction(async () => {
    await sendCart();
    router.dismissTo(`/table/${tableNo}/bill`);
  });

  const payButton: ButtonProps = {
    label: t('ordering.sendAndPay'),
    trailingIcon: 'arrow-forward',
    isDisabled,
    onPress: sendAndPay,
  };
  if (isCounterSale)
    return (
      <DoubleTapGuard>
        <CounterSaleButtons payButton={payButton} />
      </DoubleTapGuard>
    );
  return <ButtonRow secondary={{ label: t('ordering.send'), isDisabled, onPress: send }} primary={payButton} />;
}
