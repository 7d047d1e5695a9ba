import { forgotRequestSchema } from '@wimpel/domain/accounts/authSchemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { EmailField } from '@/components/ui/form/EmailField';
import { useAuthActions } from '@/hooks/auth/useAuthActions';
import { useLanguage } from '@/hooks/useLanguage';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getErrorCode } from '@/utils/getErrorMessage';
import { AuthLayout } from './AuthLayout';

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { requestResetCode } = useAuthActions();
  const form = useSchemaForm({
    schema: forgotRequestSchema,
    defaultValues: { email, language: useLanguage() },
    async onSubmit(request) {
      let codeSource = 'mail';
      try {
        await requestResetCode(request);
      } catch (error) {
        if (getErrorCode(error) !== 'mailUnavailable') throw error;
        codeSource = 'operator';
      }
      router.navigate({ pathname: '/auth/reset-password', params: { email: request.email, codeSource } });
    },
  });

  return (
    <AuthLayout
      title={t('auth.forgotPassword')}
      description={t('auth.forgotDescription')}
      footerText={t('auth.remembered')}
      footerLink={{ label: t('auth.signIn'), onPress: () => router.dismissTo('/auth/sign-in') }}
    >
      <EmailField control={form.control} name="email" enterKeyHint="send" onSubmitEditing={form.submit} />
      <ErrorNotice error={form.submitError} />
      <Button label={t('auth.sendCode')} isLoading={form.isSubmitting} onPress={form.submit} />
    </AuthLayout>
  );
}
