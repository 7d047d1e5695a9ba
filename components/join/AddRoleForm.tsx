import { useMutation } from '@tanstack/react-query';
import type { Account } from '@wimpel/domain/accounts/authSchemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useJoinActions } from '@/hooks/join/useJoinActions';
import { InvitationBody, type JoinFormProps } from './InvitationBody';

export function AddRoleForm({ account, invitation, onJoined }: JoinFormProps & { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { addRoleByCode } = useJoinActions(invitation.festivalId);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => addRoleByCode(invitation.code),
    onSuccess: onJoined,
  });

  return (
    <InvitationBody
      invitation={invitation}
      error={error}
      action={{ label: t('join.submit'), isLoading: isPending, onPress: mutate }}
    >
      <Notice tone="blue" message={t('join.addRoleHint', { name: account.displayName })} />
    </InvitationBody>
  );
}
