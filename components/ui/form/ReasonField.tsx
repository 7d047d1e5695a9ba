import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../Chip';
import { Column, Row } from '../Layout';
import { TextField, type ControlProps } from './TextField';

interface ReasonFieldProps<Values extends FieldValues, Output> extends ControlProps<Values, Output> {
  presets: string[];
}

/** Free text, with presets that fill it in one tap. */
export function ReasonField<Values extends FieldValues, Output>({
  control,
  name,
  presets,
}: ReasonFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <Column gap="md">
      <TextField
        control={control}
        name={name}
        label={t('common.reason')}
        placeholder={t('common.reasonPlaceholder')}
        enterKeyHint="done"
      />
      <Row wraps role="radiogroup">
        {presets.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={preset}
            isSelected={field.value === preset}
            onPress={() => field.onChange(preset)}
          />
        ))}
      </Row>
    </Column>
  );
}
