import { passwordChangeRequestSchema } from '@wimpel/domain/accounts/profileSchemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shell/FormSheet';
import { useShowToast } from '@/contexts/ToastContext';
import { useProfileActions } from '@/hooks/account/useProfileActions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { NewPasswordField } from './NewPasswordField';
import { OwnPasswordField } from './OwnPasswordField';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { changePassword } = useProfileActions();
  const form = useSchemaForm({
    schema: passwordChangeRequestSchema,
    defaultValues: { password: '', newPassword: '' },
    onSubmit: changePassword,
    onSuccess() {
      showToast({ tone: 'green', message: t('account.passwordChanged') });
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('account.changePassword')}
      subtitle={t('account.changePasswordHint')}
      onClose={onClose}
    >
      <OwnPasswordField
        control={form.control}
        name="password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
