import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { useClub } from '@/hooks/festival/useFestivalView';

export function ClubAdminRow(): ReactElement {
  const { t } = useTranslation();
  const { name, address } = useClub();
  const summary = `${name} · ${address?.city ?? t('admin.addressMissing')}`;
  return <LinkRow title={t('admin.clubDetails')} summary={summary} icon="home" tone="sky" href="/admin/club" />;
}
