import type { IssuedCode } from '@wimpel/domain/team/invitation';
import type { TeamMember } from '@wimpel/domain/team/members';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useInvitationActions } from '@/hooks/team/useInvitationActions';
import { useAction } from '@/hooks/useAction';
import { PersonalCodeSheet } from './PersonalCodeSheet';

export function RejoinCodeRow({ member }: { member: TeamMember }): ReactElement {
  const { t } = useTranslation();
  const { issueRejoinCode } = useInvitationActions();
  const [issuedCode, setIssuedCode] = useState<IssuedCode | null>(null);
  const showCode = useAction(async () => setIssuedCode(await issueRejoinCode(member.userId)));

  return (
    <>
      <ListRow
        title={t('team.member.rejoin')}
        subtitle={t('team.member.rejoinSummary')}
        leading={<IconCircle icon="qr-code" tone="green" />}
        onPress={showCode}
      />
      {issuedCode && (
        <PersonalCodeSheet
          title={t('team.member.rejoin')}
          subtitle={member.displayName}
          message={t('team.member.rejoinMessage', { name: member.displayName })}
          issuedCode={issuedCode}
          onClose={() => setIssuedCode(null)}
        />
      )}
    </>
  );
}
