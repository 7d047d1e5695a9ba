import { suggestCashAmounts } from '@wimpel/domain/money/paymentSuggestions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BRAND, RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import type { PaymentState } from '@/hooks/bill/usePayment';
import { useFormatMoney } from '@/hooks/useLanguage';
import { AmountSheet, type AmountFeedback } from './AmountSheet';

export function CashSelector({ payment }: { payment: PaymentState }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { dueCents, cashGivenCents, setCashGivenCents } = payment;
  const suggestions = [null, ...suggestCashAmounts(dueCents)];
  const options = suggestions.includes(cashGivenCents) ? suggestions : [...suggestions.slice(0, -1), cashGivenCents];

  function getFeedback(cents: number): AmountFeedback {
    const amount = formatMoney(Math.abs(cents - dueCents));
    return cents < dueCents
      ? { isValid: false, message: t('payment.short', { amount }) }
      : { isValid: true, message: t('payment.resultingChange', { amount }) };
  }

  return (
    <Column>
      <Text variant="caption" color="muted">
        {t('payment.cashGiven')}
      </Text>
      <Row wraps role="radiogroup" aria-label={t('payment.cashGiven')} style={styles.options}>
        {options.map((cents) => {
          const isSelected = cents === cashGivenCents;
          return (
            <Touchable
              key={String(cents)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setCashGivenCents(cents)}
              style={[styles.banknote, isSelected && styles.selected]}
            >
              <Text variant="strong" weight="bold" maxScale={1.5}>
                {cents === null ? t('payment.exact') : formatMoney(cents, { isCompact: true })}
              </Text>
            </Touchable>
          );
        })}
        <Touchable aria-label={t('payment.otherAmount')} onPress={() => setIsSheetOpen(true)} style={styles.banknote}>
          <Icon name="keypad" size={20} />
        </Touchable>
      </Row>
      {isSheetOpen && (
        <AmountSheet
          title={t('payment.cashGiven')}
          getFeedback={getFeedback}
          onConfirm={setCashGivenCents}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  options: { gap: 6 },
  banknote: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADIUS.button,
  },
  selected: { borderColor: BRAND.primary, backgroundColor: colors.tones.blue.tint },
}));
