import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import type { PaymentState } from '@/hooks/bill/usePayment';
import { useFormatMoney } from '@/hooks/useLanguage';
import { CashSelector } from './CashSelector';
import { TipSelector } from './TipSelector';

export function PaymentControls({ payment }: { payment: PaymentState }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatMoney = useFormatMoney();

  if (payment.totalCents < 0) {
    return (
      <Row accessible wraps role="status" justify="space-between" style={[styles.result, styles.payout]}>
        <Text variant="heading" color="amber">
          {t('payment.guestGets')}
        </Text>
        <Text variant="amountLarge" color="amber">
          {formatMoney(-payment.totalCents)}
        </Text>
      </Row>
    );
  }

  return (
    <Column>
      <Row accessible wraps justify="space-between">
        <Text variant="heading">{t('payment.toPay')}</Text>
        <Text variant="amountLarge">{formatMoney(payment.totalCents)}</Text>
      </Row>
      <TipSelector payment={payment} />
      <CashSelector payment={payment} />
      {payment.changeCents < 0 ? (
        <Row role="alert" style={[styles.result, styles.short]}>
          <Text variant="title" color="red">
            {t('payment.short', { amount: formatMoney(-payment.changeCents) })}
          </Text>
        </Row>
      ) : (
        <Row
          accessible
          wraps
          role="status"
          aria-label={`${t('payment.change')} ${formatMoney(payment.changeCents)}`}
          justify="space-between"
          style={styles.result}
        >
          <Text variant="heading" color="green">
            {t('payment.change')}
          </Text>
          <Text variant="amountLarge" color="green">
            {formatMoney(payment.changeCents)}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  result: {
    minHeight: 56,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
    backgroundColor: colors.tones.green.tint,
  },
  short: { backgroundColor: colors.tones.red.tint },
  payout: { backgroundColor: colors.tones.amber.tint },
}));
