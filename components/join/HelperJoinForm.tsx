import { joinRequestSchema } from '@wimpel/domain/team/invitationRequests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DisplayNameField } from '@/components/account/DisplayNameField';
import { useJoinActions } from '@/hooks/join/useJoinActions';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { InvitationBody, type JoinFormProps } from './InvitationBody';

export function HelperJoinForm({ invitation, onJoined }: JoinFormProps): ReactElement {
  const { t } = useTranslation();
  const { joinAsHelper } = useJoinActions(invitation.festivalId);
  const form = useSchemaForm({
    schema: joinRequestSchema,
    defaultValues: { code: invitation.code, requestId: useNewId(), displayName: '' },
    onSubmit: joinAsHelper,
    onSuccess: onJoined,
  });

  return (
    <InvitationBody
      invitation={invitation}
      error={form.submitError}
      action={{ label: t('join.submit'), isLoading: form.isSubmitting, onPress: form.submit }}
    >
      <DisplayNameField
        autoFocus
        control={form.control}
        name="displayName"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </InvitationBody>
  );
}
