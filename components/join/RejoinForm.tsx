import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useJoinActions } from '@/hooks/join/useJoinActions';
import { useNewId } from '@/hooks/useNewId';
import { InvitationBody, type JoinFormProps } from './InvitationBody';

export function RejoinForm({ invitation, onJoined }: JoinFormProps): ReactElement {
  const { t } = useTranslation();
  const requestId = useNewId();
  const { rejoinAsHelper } = useJoinActions(invitation.festivalId);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => rejoinAsHelper({ code: invitation.code, requestId }),
    onSuccess: onJoined,
  });
  const name = invitation.displayName;

  return (
    <InvitationBody
      invitation={invitation}
      error={error}
      action={{ label: t('join.continueAs', { name }), isLoading: isPending, onPress: mutate }}
    >
      <Notice tone="blue" message={t('join.rejoinHint', { name })} />
    </InvitationBody>
  );
}
