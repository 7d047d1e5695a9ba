import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/ui/form/PasswordField';
import type { TextFieldProps } from '@/components/ui/form/TextField';

/** Asks the signed-in user to confirm an action with their password. */
export function OwnPasswordField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label' | 'autoComplete'>,
): ReactElement {
  const { t } = useTranslation();
  return <PasswordField label={t('account.yourPassword')} autoComplete="current-password" {...props} />;
}
