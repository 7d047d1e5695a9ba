import { getUnitSymbol, SUBUNITS, type StockUnit } from '@wimpel/domain/stock/quantity';
import type { QuantityInput } from '@wimpel/domain/stock/quantityInput';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field, type FieldProps } from '@/components/ui/Field';
import type { ControlProps } from '@/components/ui/form/TextField';
import { Input } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';

interface QuantityFieldProps<Values extends FieldValues, Output>
  extends ControlProps<Values, Output>, Omit<FieldProps, 'error'> {
  unit: StockUnit;
  /** Shown beside the input. */
  action?: ReactElement;
}

/** Holds a `QuantityInput`. Weights and volumes have a switch between kg and g, or l and ml. */
export function QuantityField<Values extends FieldValues, Output>({
  control,
  name,
  unit,
  action,
  ...fieldProps
}: QuantityFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { text, isSubunit }: QuantityInput = field.value;
  const symbol = getUnitSymbol(unit, useLanguage());
  const subunit = SUBUNITS[unit];

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <Row>
        <Column fills>
          <Input
            ref={field.ref}
            aria-label={fieldProps.label}
            inputMode="decimal"
            isInvalid={fieldState.invalid}
            value={text}
            onChangeText={(newText) => field.onChange({ text: newText, isSubunit })}
            onBlur={field.onBlur}
            trailing={
              !subunit && (
                <Text color="muted" maxScale={1.6} style={styles.symbol}>
                  {symbol}
                </Text>
              )
            }
          />
        </Column>
        {subunit && (
          <View style={styles.unitSwitch}>
            <SegmentedControl
              options={[
                { value: false, label: symbol },
                { value: true, label: subunit.symbol },
              ]}
              value={isSubunit}
              onChange={(value) => field.onChange({ text, isSubunit: value })}
            />
          </View>
        )}
        {action}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  symbol: { paddingRight: SPACING.md },
  unitSwitch: { width: 112 },
});
