import type { ReportChart } from '@wimpel/domain/reports/reportChart';
import { formatRoundedMoney } from '@wimpel/domain/reports/reportTable';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { MUTED_BAR_OPACITY, SERIES_COLORS } from '@/constants/charts';
import { BAR_MAX_SCALE, FONT_FAMILIES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useLanguage } from '@/hooks/useLanguage';

const HEIGHT = 190;
const AXIS_FONT_SIZE = 11;
const MAX_BAR_WIDTH_RATIO = 0.94;
/** With fewer bars than this, a bar grows no wider. */
const MIN_BAR_COUNT = 6;
const SERIES_KEYS = ['cents', 'baseCents'] as const;

interface AmountChartProps {
  chart: ReportChart;
  label: string;
  onSelect: (barIndex: number | null) => void;
}

export function AmountChart({ chart: { bars, seriesNames }, label, onSelect }: AmountChartProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const theme = {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.border,
    text: colors.text,
    mutedText: colors.muted,
    series: SERIES_COLORS,
    typography: {
      fontFamily: FONT_FAMILIES.regular,
      axisLabelSize: AXIS_FONT_SIZE * Math.min(fontScale, BAR_MAX_SCALE),
    },
  };

  return (
    // A hidden screen reports a width of 0, which must not discard the chart.
    <View style={styles.frame} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      {width > 0 && (
        <BarChart
          data={bars.map(({ valuesCents: [cents, baseCents] }, index) => ({ index, cents, baseCents }))}
          xKey="index"
          yKeys={SERIES_KEYS.slice(0, seriesNames.length)}
          width={width}
          height={HEIGHT}
          theme={theme}
          legend={false}
          yTickCount={4}
          barRadius={6}
          barWidthRatio={MAX_BAR_WIDTH_RATIO * Math.min(1, bars.length / MIN_BAR_COUNT)}
          formatXLabel={(_value, index) => bars[index]?.axisLabel ?? ''}
          formatYLabel={(cents) => formatRoundedMoney(cents, language)}
          accessibilityLabel={label}
          selectionAnimation={false}
          interaction={{
            mode: 'tap',
            onSelect: ({ dataIndex }) => onSelect(dataIndex),
            onDeselect: () => onSelect(null),
          }}
          renderBar={({ bar, radius, selected }) => (
            <Rect
              x={bar.x}
              y={bar.y}
              width={bar.width}
              height={bar.height}
              rx={radius}
              fill={bar.color}
              fillOpacity={bars[bar.dataIndex]?.isMuted ? MUTED_BAR_OPACITY : 1}
              stroke={colors.text}
              strokeWidth={selected ? 2 : 0}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins offset the chart's own padding.
  frame: { height: HEIGHT, marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm, overflow: 'hidden' },
});
