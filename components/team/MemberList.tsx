import { isAdmin, type TeamMember } from '@wimpel/domain/team/members';
import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyCard } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useFormatRoles } from '@/hooks/team/useFormatRoles';
import { useFormerMembers } from '@/hooks/team/useTeamQueries';
import { MemberAvatar } from './MemberAvatar';

const MIN_MEMBERS_FOR_SEARCH = 10;

interface MemberListProps {
  members: TeamMember[];
  isStale: boolean;
}

export function MemberList({ members, isStale }: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const { userId: ownUserId } = useFestivalContext();
  const formatRoles = useFormatRoles();
  const formerMemberCount = useFormerMembers().data?.length ?? 0;
  const [searchText, setSearchText] = useState('');
  const matches = members.filter(({ displayName }) =>
    displayName.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  const [admins, helpers] = partition(matches, isAdmin);

  const header = (
    <>
      {isStale && <Notice tone="amber" message={t('team.staleList')} />}
      {members.every(isAdmin) && (
        <EmptyCard icon="people" title={t('team.emptyTitle')} message={t('team.emptyMessage')} />
      )}
      <ListCard>
        {formerMemberCount > 0 && (
          <LinkRow
            title={t('team.former.title')}
            summary={t('team.former.summary', { count: formerMemberCount })}
            icon="time"
            tone="sky"
            href="/admin/team/former"
          />
        )}
        <LinkRow
          title={t('team.admins.invite')}
          summary={t('team.admins.inviteSummary')}
          icon="mail"
          tone="violet"
          href="/admin/team/invite-admin"
        />
      </ListCard>
      {(members.length >= MIN_MEMBERS_FOR_SEARCH || searchText !== '') && (
        <SearchField label={t('team.search')} value={searchText} onChange={setSearchText} />
      )}
      {matches.length === 0 && <EmptyCard icon="search" tone="gray" title={t('team.noMatch')} />}
    </>
  );
  return (
    <SectionListBody
      header={header}
      sections={[
        { key: 'admins', title: t('team.adminCount', { count: admins.length }), items: admins },
        { key: 'helpers', title: t('team.helperCount', { count: helpers.length }), items: helpers },
      ]}
      getKey={(member) => member.userId}
      renderRow={(member) => (
        <ListRow
          title={member.displayName}
          subtitle={formatRoles(member.roles)}
          leading={<MemberAvatar member={member} />}
          trailing={member.userId === ownUserId && <Badge tone="gray" label={t('team.you')} />}
          onPress={() => router.navigate(`/admin/team/${member.userId}`)}
        />
      )}
      footer={
        <Button icon="qr-code" label={t('team.codes.title')} onPress={() => router.navigate('/admin/team/invite')} />
      }
    />
  );
}
