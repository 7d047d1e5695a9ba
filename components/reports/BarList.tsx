import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { CHART_COLORS, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const CHARACTER_WIDTH = 8.5;

interface BarListItem {
  label: string;
  value: number;
  valueText: string;
  tone: Tone;
}

/** Horizontal bars relative to the largest value. With large text, each bar moves below its label. */
export function BarList({ items }: { items: BarListItem[] }): ReactElement {
  const isStacked = useTheme().fontScale > 1;
  const maxValue = Math.max(1, ...items.map((item) => item.value));
  const minWidth = CHARACTER_WIDTH * Math.max(0, ...items.map((item) => item.valueText.length));

  return (
    <Column gap="md">
      {items.map(({ label, value, valueText, tone }, index) => {
        const bar = <ProgressBar ratio={Math.max(0, value) / maxValue} color={CHART_COLORS[tone]} />;
        return (
          <Column key={index} accessible gap="xs">
            <Row wraps={isStacked} justify="space-between">
              <Text variant="label" style={!isStacked && styles.inlineLabel}>
                {label}
              </Text>
              {!isStacked && <Column fills>{bar}</Column>}
              <Text variant="label" weight="semibold" align="right" style={{ minWidth }}>
                {valueText}
              </Text>
            </Row>
            {isStacked && bar}
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  inlineLabel: { width: '31%' },
});
