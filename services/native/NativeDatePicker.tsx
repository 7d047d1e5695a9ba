import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '@/types/adapters';

/** A calendar below the field on iOS, and the system dialog on Android. */
export function NativeDatePicker({ label, value, minimumDate, onChange, onClose }: DatePickerProps): ReactElement {
  function handleChange(event: DateTimePickerEvent, date: Date | undefined): void {
    onClose();
    if (event.type === 'set' && date) onChange(format(date, 'yyyy-MM-dd'));
  }

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseISO(value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      onChange={handleChange}
    />
  );
}
