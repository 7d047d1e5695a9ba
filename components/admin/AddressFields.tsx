import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type ControlProps } from '@/components/ui/form/TextField';

/** Holds typed text. The form's schema converts it with `addressFormSchema`. */
export function AddressFields<Values extends FieldValues, Output>({
  control,
  name,
}: ControlProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const getPath = (key: string): FieldPath<Values> => `${name}.${key}` as FieldPath<Values>;
  return (
    <>
      <TextField control={control} name={getPath('street')} label={t('admin.street')} autoComplete="street-address" />
      <TextField
        control={control}
        name={getPath('postalCode')}
        label={t('admin.postalCode')}
        autoComplete="postal-code"
        keyboardType="numbers-and-punctuation"
      />
      <TextField control={control} name={getPath('city')} label={t('admin.city')} textContentType="addressCity" />
    </>
  );
}
