import type { ReportChart } from '@wimpel/domain/reports/reportChart';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { LeaderRow } from '@/components/ui/LeaderRow';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useFormatMoney } from '@/hooks/useLanguage';
import { AmountChart } from './AmountChart';
import { SeriesDot } from './SeriesDot';

interface ChartBodyProps {
  title: string;
  chart: ReportChart;
  onToggle: () => void;
}

/** The chart, and below it the values of the tapped bar. */
export function ChartBody({ title, chart, onToggle }: ChartBodyProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const bar = selectedIndex === null ? undefined : chart.bars[selectedIndex];
  const amounts = bar?.valuesCents.map((cents) => formatMoney(cents)) ?? [];
  const hasLegend = chart.seriesNames.length > 1;
  const selectionText = hasLegend ? bar?.label : bar && `${bar.label} · ${amounts[0]}`;

  return (
    <>
      <AmountChart chart={chart} label={`${title}, ${chart.name}`} onSelect={setSelectedIndex} />
      {hasLegend && (
        <Row wraps gap="md">
          {chart.seriesNames.map((name, index) => (
            <Row key={index} gap="xs" style={styles.legendItem}>
              <SeriesDot seriesIndex={index} />
              <Text variant="label" style={styles.legendItem}>
                {bar ? `${name}: ${amounts[index]}` : name}
              </Text>
            </Row>
          ))}
        </Row>
      )}
      <Row wraps justify="space-between">
        <Text aria-live="polite" variant={bar ? 'label' : 'caption'} color={bar ? 'text' : 'muted'}>
          {selectionText ?? t('reports.tapHint')}
        </Text>
        <TextLink label={t('reports.showTable')} onPress={onToggle} />
      </Row>
    </>
  );
}

/** The chart's values as text. */
export function ChartTableBody({ chart: { bars, seriesNames }, onToggle }: ChartBodyProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const hasSeveralSeries = seriesNames.length > 1;
  return (
    <>
      {bars.map(({ label, valuesCents }, barIndex) => (
        <Column key={barIndex} gap="xs">
          {hasSeveralSeries && (
            <Text variant="label" color="muted">
              {label}
            </Text>
          )}
          {seriesNames.map((name, index) => (
            <LeaderRow
              key={index}
              label={hasSeveralSeries ? name : label}
              amount={formatMoney(valuesCents[index] ?? 0)}
            />
          ))}
        </Column>
      ))}
      <Row justify="flex-end">
        <TextLink label={t('reports.showChart')} onPress={onToggle} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  legendItem: { flexShrink: 1 },
});
