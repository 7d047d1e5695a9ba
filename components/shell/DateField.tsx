import { formatDate } from '@wimpel/domain/formatting/formatDates';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Field } from '@/components/ui/Field';
import type { ControlProps } from '@/components/ui/form/TextField';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAppContext } from '@/contexts/AppContext';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { useLanguage } from '@/hooks/useLanguage';

interface DateFieldProps<Values extends FieldValues, Output> extends ControlProps<Values, Output> {
  label: string;
  minimumDate?: string;
  onSelect?: (date: string) => void;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  minimumDate,
  onSelect,
}: DateFieldProps<Values, Output>): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { DatePicker } = useAppContext().adapters;
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const dateText = formatDate(field.value, useLanguage());

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function selectDate(date: string): void {
    field.onChange(date);
    onSelect?.(date);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${dateText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={styles.frame}
      >
        <Text style={styles.date}>{dateText}</Text>
        <Icon name="calendar-outline" size={20} color="muted" />
      </Touchable>
      {isOpen && (
        <DatePicker
          label={label}
          value={field.value}
          minimumDate={minimumDate}
          isDark={isDark}
          onChange={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.input,
    backgroundColor: colors.input,
  },
  date: { flex: 1 },
}));
