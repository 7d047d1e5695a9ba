import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ListRow } from '../ListRow';
import { Stepper } from '../Stepper';
import type { ControlProps } from './TextField';

interface StepperFieldProps<Values extends FieldValues, Output> extends ControlProps<Values, Output> {
  label: string;
  min?: number;
  max: number;
  showsMax?: boolean;
}

export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  min = 1,
  max,
  showsMax,
}: StepperFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <ListRow
      title={label}
      trailing={
        <Stepper name={label} value={field.value} onChange={field.onChange} min={min} max={max} showsMax={showsMax} />
      }
    />
  );
}
