import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { QueryBody } from '@/components/shell/QueryBody';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useMembers } from '@/hooks/team/useTeamQueries';
import { MemberList } from './MemberList';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const festival = useFestival();
  const query = useMembers();
  return (
    <FestivalScreen title={t('team.title')} subtitle={festival.name}>
      <QueryBody query={query}>{(members) => <MemberList members={members} isStale={query.isError} />}</QueryBody>
    </FestivalScreen>
  );
}
