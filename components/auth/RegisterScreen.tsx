import { registerRequestSchema } from '@wimpel/domain/accounts/authSchemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectButton } from '@/components/nodes/ConnectButton';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { EmailField } from '@/components/ui/form/EmailField';
import { PasswordField } from '@/components/ui/form/PasswordField';
import { TextField } from '@/components/ui/form/TextField';
import { useAuthActions } from '@/hooks/auth/useAuthActions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { AuthLayout } from './AuthLayout';

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const { registerClub } = useAuthActions();
  const form = useSchemaForm({
    schema: registerRequestSchema,
    defaultValues: { clubName: '', email: '', password: '' },
    onSubmit: registerClub,
  });

  return (
    <AuthLayout
      title={t('auth.registerTitle')}
      footerText={t('auth.alreadyRegistered')}
      footerLink={{ label: t('auth.signIn'), onPress: () => router.dismissTo('/auth/sign-in') }}
    >
      <TextField
        control={form.control}
        name="clubName"
        label={t('auth.clubName')}
        placeholder={t('auth.clubNamePlaceholder')}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <ErrorNotice error={form.submitError} />
      <Button label={t('auth.register')} isLoading={form.isSubmitting} onPress={form.submit} />
      <ConnectButton />
    </AuthLayout>
  );
}
