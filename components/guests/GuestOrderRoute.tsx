import { isUnpaidGuestOrder } from '@wimpel/domain/orders/orderState';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { goBack } from '@/components/shell/goBack';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { GuestPaymentScreen } from './GuestPaymentScreen';

/** Takes the payment for the order in the URL, unless another cashier has taken it or it has left the device. */
export function GuestOrderRoute(): ReactElement {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams();
  const state = useFestivalView((view) => view.orders.find(({ order }) => order.id === orderId));
  if (state && isUnpaidGuestOrder(state)) return <GuestPaymentScreen key={state.order.id} state={state} />;

  const receipt = state?.receipts[0];
  return (
    <FestivalScreen title={t('guests.order')}>
      {receipt ? (
        <EmptyState
          icon="checkmark-done"
          tone="green"
          title={t('guests.paid')}
          message={t('guests.paidHint')}
          action={{ label: t('bill.showReceipt'), onPress: () => router.replace(`/receipt/${receipt.id}`) }}
        />
      ) : (
        <EmptyState
          icon="time"
          tone="gray"
          title={t('common.notFound')}
          message={t('guests.gone')}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      )}
    </FestivalScreen>
  );
}
