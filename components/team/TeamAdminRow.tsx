import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { useMembers } from '@/hooks/team/useTeamQueries';

export function TeamAdminRow(): ReactElement {
  const { t } = useTranslation();
  const { data: members } = useMembers();
  const summary = members ? t('team.summary', { count: members.length }) : t('team.description');
  return <LinkRow title={t('team.title')} summary={summary} icon="people" tone="blue" href="/admin/team" />;
}
