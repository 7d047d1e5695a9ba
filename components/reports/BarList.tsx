import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CHART_COLORS, RADIUS, type Tone } from '@/constants/theme';
import { createStyles, useTheme } from '@/contexts/ThemeContext';

const CHARACTER_WIDTH = 8.5;

interface BarListItem {
  label: string;
  value: number;
  valueText: string;
  tone: Tone;
}

/** Horizontal bars relative to the largest value. With large text, each bar moves below its label. */
export function BarList({ items }: { items: BarListItem[] }): ReactElement {
  const styles = useStyles();
  const isStacked = useTheme().fontScale > 1;
  const maxValue = Math.max(1, ...items.map((item) => item.value));
  const minWidth = CHARACTER_WIDTH * Math.max(0, ...items.map((item) => item.valueText.length));

  return (
    <Column gap="md">
      {items.map(({ label, value, valueText, tone }, index) => {
        const track = (
          <View style={[styles.track, !isStacked && styles.inlineTrack]}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * Math.max(0, value)) / maxValue}%`, backgroundColor: CHART_COLORS[tone] },
              ]}
            />
          </View>
        );
        return (
          <Column key={index} accessible gap="xs">
            <Row wraps={isStacked} justify="space-between">
              <Text variant="label" style={!isStacked && styles.inlineLabel}>
                {label}
              </Text>
              {!isStacked && track}
              <Text variant="label" weight="semibold" align="right" style={{ minWidth }}>
                {valueText}
              </Text>
            </Row>
            {isStacked && track}
          </Column>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  inlineLabel: { width: '31%' },
  track: { height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.inset, overflow: 'hidden' },
  inlineTrack: { flex: 1 },
  bar: { height: '100%', borderRadius: RADIUS.pill },
}));
