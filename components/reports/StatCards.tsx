import { formatInteger, formatMoney } from '@wimpel/domain/formatting/formatMoney';
import { calculateAverageBill } from '@wimpel/domain/reports/figures';
import type { TotalSums } from '@wimpel/domain/reports/measures';
import { formatCell, formatRoundedMoney, toChangeCell } from '@wimpel/domain/reports/reportTable';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gradient } from '@/components/ui/Gradient';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING, TEXT_VARIANTS, type GRADIENTS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Reports } from '@/hooks/reports/useReports';
import { useReportWording } from '@/hooks/reports/useReportWording';

const MIN_CARD_WIDTH = 136;
const MIN_WINDOW_WIDTH_FOR_LARGE_VALUE = 375;
const CHARACTER_WIDTH_EM = 0.55;

interface StatCardProps {
  variant: keyof typeof GRADIENTS;
  label: string;
  value: string;
  caption: string | undefined;
}

function StatCard({ variant, label, value, caption }: StatCardProps): ReactElement {
  const valueVariant = useWindowDimensions().width < MIN_WINDOW_WIDTH_FOR_LARGE_VALUE ? 'amount' : 'amountLarge';
  const valueWidth = value.length * CHARACTER_WIDTH_EM * TEXT_VARIANTS[valueVariant].size;
  const flexBasis = Math.max(MIN_CARD_WIDTH, valueWidth + 2 * SPACING.gutter) * useTheme().fontScale;
  return (
    <Gradient accessible variant={variant} style={[styles.card, { flexBasis }]}>
      <Text variant="label" color="onPrimary" maxScale={1.5}>
        {label}
      </Text>
      <Text variant={valueVariant} color="onPrimary">
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" color="onPrimary" maxScale={1.5}>
          {caption}
        </Text>
      ) : null}
    </Gradient>
  );
}

export function StatCards({
  totals,
  revenueChange,
}: { totals: TotalSums } & Pick<Reports, 'revenueChange'>): ReactElement {
  const { t, language } = useReportWording();
  const averageCents = calculateAverageBill(totals);
  const changeText =
    revenueChange &&
    t(revenueChange.isRunning ? 'reports.changeSoFar' : 'reports.changeOn', {
      change: formatCell(toChangeCell(revenueChange.percent), language),
      name: revenueChange.baseName,
    });
  return (
    <Row wraps align="stretch">
      <StatCard
        variant="confirm"
        label={t('reports.labels.revenue')}
        value={formatRoundedMoney(totals.revenueCents, language)}
        caption={changeText}
      />
      <StatCard
        variant="primary"
        label={t('reports.labels.orders')}
        value={formatInteger(totals.orderCount, language)}
        caption={
          averageCents === null ? undefined : t('reports.perBill', { amount: formatMoney(averageCents, language) })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
