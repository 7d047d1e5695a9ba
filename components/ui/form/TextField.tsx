import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from '../Field';
import { Input, type InputProps } from '../Input';

/** Binds a field to one value of a react-hook-form form. */
export interface ControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export type TextFieldProps<Values extends FieldValues, Output> = ControlProps<Values, Output> &
  Omit<FieldProps, 'error'> &
  InputProps;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  labelAction,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} labelAction={labelAction} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        aria-label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}
