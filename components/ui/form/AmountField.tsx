import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Text } from '../Text';
import { TextField, type TextFieldProps } from './TextField';

/** Holds typed text. The form's schema converts it with `amountTextSchema`. */
export function AmountField<Values extends FieldValues, Output>({
  unit = '€',
  ...props
}: TextFieldProps<Values, Output> & { unit?: string }): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      trailing={
        <Text color="muted" maxScale={1.6} style={styles.unit}>
          {unit}
        </Text>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: SPACING.md },
});
