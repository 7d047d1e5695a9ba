import { credentialRequestSchema } from '@wimpel/domain/accounts/profileSchemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shell/FormSheet';
import { EmailField } from '@/components/ui/form/EmailField';
import { useProfileActions } from '@/hooks/account/useProfileActions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { NewPasswordField } from './NewPasswordField';

export function CredentialSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { setCredential } = useProfileActions();
  const form = useSchemaForm({
    schema: credentialRequestSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: setCredential,
    onSuccess: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('account.setCredential')}
      subtitle={t('account.setCredentialSummary')}
      onClose={onClose}
    >
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
