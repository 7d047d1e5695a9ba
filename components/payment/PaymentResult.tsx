import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { BAR_MAX_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import type { PaymentState } from '@/hooks/bill/usePayment';
import { useFormatMoney } from '@/hooks/useLanguage';

interface PaymentResultProps {
  payment: PaymentState;
  isCompact: boolean;
}

/** Shows the change, the payout, or the amount that is missing. */
export function PaymentResult({ payment: { totalCents, changeCents }, isCompact }: PaymentResultProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const boxStyle = [styles.box, isCompact && styles.compactBox];

  if (changeCents < 0) {
    return (
      <Row role="alert" style={[boxStyle, styles.red]}>
        <Text variant="title" color="red" maxScale={BAR_MAX_SCALE}>
          {t('payment.short', { amount: formatMoney(-changeCents) })}
        </Text>
      </Row>
    );
  }

  const isPayout = totalCents < 0;
  const tone = isPayout ? 'amber' : 'green';
  const label = t(isPayout ? 'payment.guestGets' : 'payment.change');
  const amount = formatMoney(isPayout ? -totalCents : changeCents);
  return (
    <Row
      accessible
      wraps
      role="status"
      aria-label={`${label} ${amount}`}
      justify="space-between"
      style={[boxStyle, styles[tone]]}
    >
      <Text variant="heading" color={tone} maxScale={BAR_MAX_SCALE}>
        {label}
      </Text>
      <Text variant={isCompact ? 'title' : 'amountLarge'} color={tone} maxScale={BAR_MAX_SCALE}>
        {amount}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  box: { minHeight: 56, paddingHorizontal: SPACING.gutter, paddingVertical: 10, borderRadius: RADIUS.button },
  compactBox: { minHeight: 0, paddingVertical: SPACING.xs },
  green: { backgroundColor: colors.tones.green.tint },
  amber: { backgroundColor: colors.tones.amber.tint },
  red: { backgroundColor: colors.tones.red.tint },
}));
