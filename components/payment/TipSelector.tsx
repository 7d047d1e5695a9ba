import { suggestTips } from '@wimpel/domain/money/paymentSuggestions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { PaymentState } from '@/hooks/bill/usePayment';
import { useFormatMoney } from '@/hooks/useLanguage';
import { AmountSheet, type AmountFeedback } from './AmountSheet';

const TIP_MODES = ['total', 'tip'] as const;

export function TipSelector({ payment }: { payment: PaymentState }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const [sheetMode, setSheetMode] = useState<(typeof TIP_MODES)[number] | null>(null);
  const { totalCents, tipCents, setTipCents } = payment;
  const suggestions = [0, ...suggestTips(totalCents)];
  const options = suggestions.includes(tipCents) ? suggestions : [...suggestions.slice(0, -1), tipCents];

  function getFeedback(cents: number): AmountFeedback {
    if (sheetMode === 'tip')
      return { isValid: true, message: t('payment.totalWithTip', { amount: formatMoney(totalCents + cents) }) };
    if (cents < totalCents)
      return { isValid: false, message: t('validation.tooSmall', { min: formatMoney(totalCents) }) };
    return { isValid: true, message: t('payment.resultingTip', { amount: formatMoney(cents - totalCents) }) };
  }

  return (
    <Column>
      <Text variant="caption" color="muted">
        {t('payment.tip')}
      </Text>
      <Row wraps gap="xs" role="radiogroup" aria-label={t('payment.tip')}>
        {options.map((cents) => (
          <Chip
            key={cents}
            grows
            role="radio"
            label={cents === 0 ? t('payment.noTip') : formatMoney(cents)}
            isSelected={cents === tipCents}
            onPress={() => setTipCents(cents)}
          />
        ))}
        <Chip grows label="…" accessibilityLabel={t('payment.otherTip')} onPress={() => setSheetMode('total')} />
      </Row>
      {sheetMode && (
        <AmountSheet
          title={t('payment.tip')}
          getFeedback={getFeedback}
          onConfirm={(cents) => setTipCents(sheetMode === 'tip' ? cents : cents - totalCents)}
          onClose={() => setSheetMode(null)}
        >
          <SegmentedControl
            options={TIP_MODES.map((value) => ({ value, label: t(`payment.tipModes.${value}`) }))}
            value={sheetMode}
            onChange={setSheetMode}
          />
        </AmountSheet>
      )}
    </Column>
  );
}
