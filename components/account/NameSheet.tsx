import { nameRequestSchema } from '@wimpel/domain/accounts/profileSchemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shell/FormSheet';
import { useProfileActions } from '@/hooks/account/useProfileActions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { DisplayNameField } from './DisplayNameField';

interface NameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function NameSheet({ displayName, onClose }: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { renameUser } = useProfileActions();
  const form = useSchemaForm({
    schema: nameRequestSchema,
    defaultValues: { displayName },
    onSubmit: renameUser,
    onSuccess: onClose,
  });

  return (
    <FormSheet form={form} title={t('account.changeName')} onClose={onClose}>
      <DisplayNameField control={form.control} name="displayName" enterKeyHint="done" onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
