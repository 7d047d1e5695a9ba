import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '@/types/adapters';

interface PickerOptions {
  mode: 'date';
  value: Date;
  minimumDate: Date | undefined;
  onChange: (event: DateTimePickerEvent, date?: Date) => void;
}

function createPickerOptions({ value, minimumDate, onChange, onClose }: DatePickerProps): PickerOptions {
  return {
    mode: 'date',
    value: parseISO(value),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    onChange(event, date) {
      onClose();
      if (event.type === 'set' && date) onChange(format(date, 'yyyy-MM-dd'));
    },
  };
}

function InlineCalendar(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...createPickerOptions(props)}
      accessibilityLabel={props.label}
      display="inline"
      themeVariant={props.isDark ? 'dark' : 'light'}
    />
  );
}

/** Opens the dialog once. The library's component would reset the user's selection whenever the form renders. */
function AndroidDateDialog(props: DatePickerProps): null {
  const [options] = useState(() => createPickerOptions(props));

  useEffect(() => {
    DateTimePickerAndroid.open(options);
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [options]);

  return null;
}

export const NativeDatePicker = Platform.OS === 'ios' ? InlineCalendar : AndroidDateDialog;
