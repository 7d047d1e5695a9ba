import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { useFestival } from '@/hooks/festival/useFestivalView';

export function TableCardsAdminRow(): ReactElement {
  const { t } = useTranslation();
  const summary = t(useFestival().modules.qr ? 'guests.tableCardsSummaryWithQr' : 'guests.tableCardsSummary');
  return (
    <LinkRow title={t('guests.tableCards')} summary={summary} icon="qr-code" tone="violet" href="/admin/table-cards" />
  );
}
