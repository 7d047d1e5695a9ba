import { loginRequestSchema } from '@wimpel/domain/accounts/authSchemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectButton } from '@/components/nodes/ConnectButton';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { EmailField } from '@/components/ui/form/EmailField';
import { PasswordField } from '@/components/ui/form/PasswordField';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { useAuthActions } from '@/hooks/auth/useAuthActions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSession } from '@/hooks/useSession';
import { AuthLayout } from './AuthLayout';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { wasRevoked } = useSession();
  const { signIn } = useAuthActions();
  const form = useSchemaForm({
    schema: loginRequestSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn,
  });

  function openForgotPassword(): void {
    router.navigate({ pathname: '/auth/forgot-password', params: { email: form.getValues('email') } });
  }

  return (
    <AuthLayout
      title={t('auth.signIn')}
      footerText={t('auth.newHere')}
      footerLink={{ label: t('auth.registerTitle'), onPress: () => router.navigate('/auth/register') }}
    >
      {wasRevoked && <Notice tone="amber" message={t('auth.sessionEnded')} />}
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
        labelAction={<TextLink label={t('auth.forgotPassword')} onPress={openForgotPassword} />}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <ErrorNotice error={form.submitError} />
      <Button label={t('auth.signIn')} isLoading={form.isSubmitting} onPress={form.submit} />
      <Button variant="secondary" icon="qr-code" label={t('join.title')} onPress={() => router.navigate('/join')} />
      <ConnectButton />
    </AuthLayout>
  );
}
