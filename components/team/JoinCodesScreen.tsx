import type { OpenInvitation } from '@wimpel/domain/team/invitation';
import { helperRoleSchema, isAdmin, type HelperRole } from '@wimpel/domain/team/members';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { QueryBody } from '@/components/shell/QueryBody';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useInvitations, useMembers } from '@/hooks/team/useTeamQueries';
import { JoinCodeForm } from './JoinCodeForm';
import { OpenJoinCode } from './OpenJoinCode';

export function JoinCodesScreen(): ReactElement {
  const { t } = useTranslation();
  const festival = useFestival();
  const query = useInvitations();
  const helperCount = useMembers().data?.filter((member) => !isAdmin(member)).length;
  const [role, setRole] = useState<HelperRole>('waiter');

  const roleSelector = (
    <>
      <SegmentedControl
        options={helperRoleSchema.options.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        value={role}
        onChange={setRole}
      />
      <Text color="muted" align="center">
        {t(`team.roleDescriptions.${role}`)}
      </Text>
    </>
  );

  function renderCode(invitations: OpenInvitation[]): ReactElement {
    const invitation = invitations.find((candidate) => candidate.role === role);
    if (!invitation?.code) return <JoinCodeForm role={role} header={roleSelector} />;
    return (
      <OpenJoinCode
        key={invitation.id}
        id={invitation.id}
        code={invitation.code}
        expiresAt={invitation.expiresAt}
        header={roleSelector}
      />
    );
  }

  return (
    <FestivalScreen
      title={t('team.codes.title')}
      subtitle={helperCount ? t('team.codes.joinedCount', { count: helperCount }) : festival.name}
    >
      {festival.status === 'closed' ? (
        <EmptyState
          icon="flag"
          tone="gray"
          title={t('team.codes.closedTitle')}
          message={t('team.codes.closedMessage')}
        />
      ) : (
        <QueryBody query={query} skeleton={<SkeletonBlock height={420} />}>
          {renderCode}
        </QueryBody>
      )}
    </FestivalScreen>
  );
}
