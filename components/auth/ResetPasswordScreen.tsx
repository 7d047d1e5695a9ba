import { resetRequestSchema } from '@wimpel/domain/accounts/authSchemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/shell/goBack';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { EmailField } from '@/components/ui/form/EmailField';
import { PasswordField } from '@/components/ui/form/PasswordField';
import { TextField } from '@/components/ui/form/TextField';
import { useAuthActions } from '@/hooks/auth/useAuthActions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { AuthLayout } from './AuthLayout';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { email = '', codeSource } = useLocalSearchParams<{ email?: string; codeSource?: string }>();
  const { resetPassword } = useAuthActions();
  const form = useSchemaForm({
    schema: resetRequestSchema,
    defaultValues: { email, code: '', password: '' },
    onSubmit: resetPassword,
  });

  return (
    <AuthLayout
      title={t('auth.resetTitle')}
      description={t(codeSource === 'operator' ? 'nodes.resetDescription' : 'auth.resetDescription')}
      footerText={t('auth.noCode')}
      footerLink={{ label: t('auth.requestAgain'), onPress: goBack }}
    >
      <EmailField control={form.control} name="email" />
      <TextField
        control={form.control}
        name="code"
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <ErrorNotice error={form.submitError} />
      <Button label={t('auth.saveAndSignIn')} isLoading={form.isSubmitting} onPress={form.submit} />
    </AuthLayout>
  );
}
