import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { BAR_MAX_SCALE } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Row } from './Layout';
import { Text, type ForegroundColor } from './Text';

interface LeaderRowProps {
  label: string;
  amount: string;
  amountColor?: ForegroundColor;
}

/** A label and an amount joined by a dashed line. The line is SVG, because iOS cannot dash a single border. */
export function LeaderRow({ label, amount, amountColor }: LeaderRowProps): ReactElement {
  const { colors, fontScale } = useTheme();
  return (
    <Row accessible wraps={fontScale > BAR_MAX_SCALE} align="flex-end" justify="flex-end" gap="xs">
      <Text style={styles.label}>{label}</Text>
      <View style={styles.leader}>
        <Svg width="100%" height={1}>
          <Line x1={4} x2="100%" y1={0.5} y2={0.5} stroke={colors.outline} strokeDasharray="3 2" />
        </Svg>
      </View>
      <Text variant="strong" color={amountColor} maxScale={1.6} style={styles.amount}>
        {amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  leader: { flex: 1, marginBottom: 5 },
  amount: { flexShrink: 0, paddingLeft: 4 },
});
