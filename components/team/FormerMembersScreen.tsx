import { useMutation } from '@tanstack/react-query';
import type { FormerMember } from '@wimpel/domain/team/members';
import { groupBy, xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { goBack } from '@/components/shell/goBack';
import { QueryBody } from '@/components/shell/QueryBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { Text } from '@/components/ui/Text';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useFormatRoles } from '@/hooks/team/useFormatRoles';
import { useMemberActions } from '@/hooks/team/useMemberActions';
import { useFormerMembers } from '@/hooks/team/useTeamQueries';
import { CheckRow } from './CheckRow';

function FormerMemberList({ members }: { members: FormerMember[] }): ReactElement {
  const { t } = useTranslation();
  const formatRoles = useFormatRoles();
  const { addFormerMembers } = useMemberActions();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { mutate, isPending, error } = useMutation({ mutationFn: addFormerMembers });
  const areAllSelected = members.every(({ userId }) => selectedIds.includes(userId));
  const membersByFestival = groupBy(members, (member) => member.festivalName);

  return (
    <SectionListBody
      header={
        <>
          <Text color="muted">{t('team.former.hint')}</Text>
          <Button
            variant="secondary"
            label={t(areAllSelected ? 'team.former.selectNone' : 'team.former.selectAll')}
            onPress={() => setSelectedIds(areAllSelected ? [] : members.map(({ userId }) => userId))}
          />
        </>
      }
      sections={Object.entries(membersByFestival).map(([title, items]) => ({ key: title, title, items }))}
      getKey={(member) => member.userId}
      renderRow={({ userId, displayName, roles }) => (
        <CheckRow
          title={displayName}
          subtitle={formatRoles(roles)}
          isChecked={selectedIds.includes(userId)}
          onPress={() => setSelectedIds(xor(selectedIds, [userId]))}
        />
      )}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('team.former.add', { count: selectedIds.length })}
            isDisabled={selectedIds.length === 0}
            isLoading={isPending}
            onPress={() => mutate(selectedIds, { onSuccess: goBack })}
          />
        </>
      }
    />
  );
}

export function FormerMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const festival = useFestival();
  const query = useFormerMembers();
  return (
    <FestivalScreen title={t('team.former.title')} subtitle={festival.name}>
      <QueryBody query={query}>
        {(members) =>
          members.length > 0 ? (
            <FormerMemberList members={members} />
          ) : (
            <EmptyState icon="people" title={t('team.former.emptyTitle')} message={t('team.former.emptyMessage')} />
          )
        }
      </QueryBody>
    </FestivalScreen>
  );
}
