import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { PaymentState } from '@/hooks/bill/usePayment';
import { useFormatMoney } from '@/hooks/useLanguage';
import { CashSelector } from './CashSelector';
import { TipSelector } from './TipSelector';

export function PaymentControls({ payment }: { payment: PaymentState }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  return (
    <Column>
      <Row accessible wraps justify="space-between">
        <Text variant="heading">{t('payment.toPay')}</Text>
        <Text variant="amountLarge">{formatMoney(payment.totalCents)}</Text>
      </Row>
      <TipSelector payment={payment} />
      <CashSelector payment={payment} />
    </Column>
  );
}
