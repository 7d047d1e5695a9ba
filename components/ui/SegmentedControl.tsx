import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BAR_MAX_SCALE, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ options, value, onChange }: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              weight="semibold"
              color={isSelected ? 'blue' : 'muted'}
              align="center"
              maxScale={BAR_MAX_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADIUS.button, backgroundColor: colors.border },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 42,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.button - 3,
  },
  selected: { backgroundColor: colors.card, boxShadow: SHADOWS.card },
}));
