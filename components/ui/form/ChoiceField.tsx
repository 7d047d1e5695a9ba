import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from '../Chip';
import { Field, type FieldProps } from '../Field';
import { Row } from '../Layout';
import { SegmentedControl, type Option } from '../SegmentedControl';
import type { ControlProps } from './TextField';

interface ChoiceFieldProps<Values extends FieldValues, Output, Value>
  extends ControlProps<Values, Output>, Omit<FieldProps, 'error'> {
  options: Option<Value>[];
  /** Segments suit two or three short options. */
  appearance?: 'chips' | 'segments';
  onSelect?: (value: Value) => void;
}

export function ChoiceField<Values extends FieldValues, Output, Value>({
  control,
  name,
  options,
  appearance = 'chips',
  onSelect,
  ...fieldProps
}: ChoiceFieldProps<Values, Output, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  function selectValue(value: Value): void {
    field.onChange(value);
    onSelect?.(value);
  }

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      {appearance === 'segments' ? (
        <SegmentedControl<Value> options={options} value={field.value} onChange={selectValue} />
      ) : (
        <Row wraps role="radiogroup" aria-label={fieldProps.label}>
          {options.map(({ value, label }) => (
            <Chip
              key={String(value)}
              role="radio"
              label={label}
              isSelected={value === field.value}
              onPress={() => selectValue(value)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
