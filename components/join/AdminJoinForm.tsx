import { adminJoinRequestSchema } from '@wimpel/domain/team/invitationRequests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DisplayNameField } from '@/components/account/DisplayNameField';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { Text } from '@/components/ui/Text';
import { useJoinActions } from '@/hooks/join/useJoinActions';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { InvitationBody, type JoinFormProps } from './InvitationBody';

export function AdminJoinForm({ invitation, onJoined }: JoinFormProps): ReactElement {
  const { t } = useTranslation();
  const { joinAsAdmin } = useJoinActions(invitation.festivalId);
  const form = useSchemaForm({
    schema: adminJoinRequestSchema,
    defaultValues: { code: invitation.code, requestId: useNewId(), displayName: '', password: '' },
    onSubmit: joinAsAdmin,
    onSuccess: onJoined,
  });

  return (
    <InvitationBody
      invitation={invitation}
      error={form.submitError}
      action={{ label: t('join.submit'), isLoading: form.isSubmitting, onPress: form.submit }}
    >
      <Text color="muted">{t('join.adminHint', { email: invitation.email })}</Text>
      <DisplayNameField
        control={form.control}
        name="displayName"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
    </InvitationBody>
  );
}
