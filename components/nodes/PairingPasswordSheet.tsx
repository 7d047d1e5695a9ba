import { pairingPasswordSchema, type PairingPassword } from '@wimpel/domain/nodes/pairing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shell/FormSheet';
import type { ButtonProps } from '@/components/ui/Button';
import { PasswordField } from '@/components/ui/form/PasswordField';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface PairingPasswordSheetProps {
  title: string;
  message: string;
  submitButton: Partial<ButtonProps>;
  onSubmit: (request: PairingPassword) => Promise<void>;
  onClose: () => void;
}

export function PairingPasswordSheet({ message, onSubmit, ...sheetProps }: PairingPasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: pairingPasswordSchema,
    defaultValues: { password: '' },
    onSubmit,
    onSuccess: sheetProps.onClose,
  });
  return (
    <FormSheet form={form} {...sheetProps}>
      <Text color="muted">{message}</Text>
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.yourPassword')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
