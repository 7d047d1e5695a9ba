import type { ShiftSummary } from '@wimpel/domain/shifts/shiftSummary';
import { calculateExpectedCash, calculateTakings } from '@wimpel/domain/shifts/shiftTotals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gradient } from '@/components/ui/Gradient';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { BRAND, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatMoment } from '@/hooks/cash/useFormatMoment';
import { useFormatMoney } from '@/hooks/useLanguage';

/** The width that one character of the `display` text variant takes at most. */
const DISPLAY_CHARACTER_WIDTH = 27;
const CARD_PADDING = 20;
/** Below this width the four parts form two rows. */
const MIN_SINGLE_ROW_WIDTH = 310;

/** What the purse should hold, and why. */
export function PurseCard({ summary: { shift, totals } }: { summary: ShiftSummary }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const formatMoment = useFormatMoment();
  const contentWidth = useWindowDimensions().width - 2 * (SPACING.gutter + CARD_PADDING);
  const isNarrow = contentWidth < MIN_SINGLE_ROW_WIDTH * useTheme().fontScale;
  const expected = formatMoney(calculateExpectedCash(shift.floatCents, totals));
  const parts = [
    { label: t('cash.float'), cents: shift.floatCents },
    { label: t('cash.takings'), cents: calculateTakings(totals) },
    { label: t('cash.tips'), cents: totals.tipCents },
    { label: t('cash.inOut'), cents: totals.cashInCents - totals.cashOutCents },
  ];

  return (
    <Gradient variant="confirm" style={styles.card}>
      <Row wraps justify="space-between" gap="xs">
        <Text color="onPrimary">{t('cash.expectedInPurse')}</Text>
        <View style={styles.since}>
          <Text variant="badge" color="onPrimary">
            {t('cash.since', { time: formatMoment(shift.openedAt) })}
          </Text>
        </View>
      </Row>
      <Text
        role="status"
        aria-label={`${t('cash.expectedInPurse')} ${expected}`}
        variant={expected.length * DISPLAY_CHARACTER_WIDTH <= contentWidth ? 'display' : 'amountLarge'}
        color="onPrimary"
      >
        {expected}
      </Text>
      <Row wraps justify="space-between" style={styles.parts}>
        {parts.map(({ label, cents }) => (
          <Column key={label} accessible gap="none" style={isNarrow && styles.halfWidth}>
            <Text variant="strong" color="onPrimary" maxScale={1.5}>
              {formatMoney(cents)}
            </Text>
            <Text variant="caption" color="onPrimary" maxScale={1.5}>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: CARD_PADDING, borderRadius: RADIUS.sheet },
  halfWidth: { minWidth: '47%' },
  since: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: BRAND.onPrimaryShade,
  },
  parts: { marginTop: SPACING.xs, paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: BRAND.onPrimaryDivider },
});
