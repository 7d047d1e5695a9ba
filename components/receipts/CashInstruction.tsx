import { getCashInstruction } from '@wimpel/domain/receipts/getCashInstruction';
import type { Receipt } from '@wimpel/domain/receipts/receipt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatMoney } from '@/hooks/useLanguage';

/** What to hand the guest right after a payment or reversal. */
export function CashInstruction({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { kind, cents } = getCashInstruction(receipt);
  const tone = kind === 'payOut' ? 'amber' : 'green';

  return (
    <Column accessible role="status" gap="none" align="center" style={styles.instruction}>
      <Animated.View entering={ZoomIn.duration(200)} style={styles.icon}>
        <IconCircle icon={kind === 'payOut' ? 'arrow-undo' : 'checkmark'} tone={tone} size={64} />
      </Animated.View>
      <Text variant="heading" color="muted" align="center">
        {t(`receipts.${kind}`)}
      </Text>
      <Text variant="display" color={kind === 'paidExactly' ? 'text' : tone}>
        {formatMoney(cents)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  instruction: { paddingVertical: SPACING.md },
  icon: { marginBottom: SPACING.md },
});
