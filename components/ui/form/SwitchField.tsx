import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import type { ControlProps } from './TextField';

type SwitchFieldProps<Values extends FieldValues, Output> = ControlProps<Values, Output> &
  Omit<SwitchRowProps, 'value' | 'onChange'>;

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: SwitchFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
