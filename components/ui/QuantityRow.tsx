import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { CheckMark } from './CheckMark';
import { Column, Row } from './Layout';
import { Stepper } from './Stepper';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useMinLabelWidth } from './useMinLabelWidth';

const CHECK_MARK_WIDTH = 40;

interface QuantityRowProps {
  name: string;
  details?: ReactNode;
  /** Shown in place of the stepper if `max` is 1. */
  amount: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
  action?: ReactNode;
}

/** Selects all, none or some of a line's units. */
export function QuantityRow({ name, details, amount, value, max, onChange, action }: QuantityRowProps): ReactElement {
  const minLabelWidth = CHECK_MARK_WIDTH + useMinLabelWidth(name);
  const isChecked = value > 0;
  return (
    <Row wraps gap="none" justify="flex-end">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(isChecked ? 0 : max)}
        style={[styles.label, { flexBasis: minLabelWidth }]}
      >
        <CheckMark isChecked={isChecked} />
        <Column fills gap="none" align="flex-start">
          <Text variant="strong">{name}</Text>
          {details}
        </Column>
      </Touchable>
      <Row gap="none">
        {max > 1 ? (
          <Stepper showsMax name={name} value={value} max={max} onChange={onChange} />
        ) : (
          <Text variant="heading">{amount}</Text>
        )}
        {action}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.xs,
  },
});
