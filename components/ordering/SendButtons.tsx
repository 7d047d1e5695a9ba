import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useShowToast } from '@/contexts/ToastContext';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useSendCart } from '@/hooks/ordering/useSendCart';
import { useAction } from '@/hooks/useAction';

interface SendButtonsProps {
  tableNo: number;
  isDisabled: boolean;
}

export function SendButtons({ tableNo, isDisabled }: SendButtonsProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const sendCart = useSendCart(tableNo);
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

  return (
    <ButtonRow
      secondary={{ label: t('ordering.send'), isDisabled, onPress: send }}
      primary={{ label: t('ordering.sendAndPay'), trailingIcon: 'arrow-forward', isDisabled, onPress: sendAndPay }}
    />
  );
}
