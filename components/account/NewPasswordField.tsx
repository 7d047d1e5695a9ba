import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/ui/form/PasswordField';
import type { TextFieldProps } from '@/components/ui/form/TextField';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label' | 'autoComplete'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint')}
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
