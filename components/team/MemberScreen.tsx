import type { TeamMember } from '@wimpel/domain/team/members';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { QueryBody } from '@/components/shell/QueryBody';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useMembers } from '@/hooks/team/useTeamQueries';
import { MemberActions } from './MemberActions';
import { MemberAvatar } from './MemberAvatar';

export function MemberScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const festival = useFestival();
  const query = useMembers();

  function renderMember(members: TeamMember[]): ReactElement {
    const member = members.find((candidate) => candidate.userId === userId);
    if (!member) return <EmptyState icon="person-remove" tone="gray" title={t('team.member.gone')} />;
    return (
      <ScrollBody>
        <Card>
          <Column gap="xs" align="center">
            <MemberAvatar isLarge member={member} />
            <Text role="heading" variant="title" align="center">
              {member.displayName}
            </Text>
            <Text variant="caption" color="muted" align="center">
              {member.email ?? t('team.member.noEmail')}
            </Text>
          </Column>
        </Card>
        <MemberActions member={member} members={members} />
      </ScrollBody>
    );
  }

  return (
    <FestivalScreen title={t('team.member.title')} subtitle={festival.name}>
      <QueryBody query={query}>{renderMember}</QueryBody>
    </FestivalScreen>
  );
}
