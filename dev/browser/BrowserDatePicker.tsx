import type { ReactElement } from 'react';
import type { DatePickerProps } from '@/types/adapters';

export function BrowserDatePicker({
  label,
  value,
  minimumDate = '2000-01-01',
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      autoFocus
      required
      type="date"
      aria-label={label}
      defaultValue={value}
      min={minimumDate}
      max="2999-12-31"
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}
