import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnlockPrompt } from '@/components/plans/UnlockPrompt';
import type { ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { useShowToast } from '@/contexts/ToastContext';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useSendCart } from '@/hooks/ordering/useSendCart';
import { useLastReceipt } from '@/hooks/receipts/useReceipt';
import { useCounterSale } from '@/hooks/tables/useCounterSale';
import { useAction } from '@/hooks/useAction';

/** The screen that follows a sent order. */
type Destination = 'tables' | 'bill';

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
  const [blockedDestination, setBlockedDestination] = useState<Destination | null>(null);

  const sendOrder = useAction(async (destination: Destination) => {
    if ((await sendCart()) === 'blocked') return setBlockedDestination(destination);
    setBlockedDestination(null);
    if (destination === 'bill') return router.dismissTo(`/table/${tableNo}/bill`);
    showToast(
      isOnline
        ? { tone: 'green', message: t('ordering.sent', { tableNo }) }
        : { tone: 'amber', message: t('ordering.savedOffline', { tableNo }) },
    );
    router.dismissTo('/');
  });

  const payButton: ButtonProps = {
    label: t('ordering.sendAndPay'),
    trailingIcon: 'arrow-forward',
    isDisabled,
    onPress: () => sendOrder('bill'),
  };
  return (
    <>
      {isCounterSale ? (
        <DoubleTapGuard>
          <CounterSaleButtons payButton={payButton} />
        </DoubleTapGuard>
      ) : (
        <ButtonRow
          secondary={{ label: t('ordering.send'), isDisabled, onPress: () => sendOrder('tables') }}
          primary={payButton}
        />
      )}
      {blockedDestination && (
        <UnlockPrompt onSend={() => sendOrder(blockedDestination)} onClose={() => setBlockedDestination(null)} />
      )}
    </>
  );
}
