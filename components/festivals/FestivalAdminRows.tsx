import { formatDateRange } from '@wimpel/domain/formatting/formatDates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useLanguage } from '@/hooks/useLanguage';

export function ModulesAdminRow(): ReactElement {
  const { t } = useTranslation();
  const states = Object.values(useFestival().modules);
  const summary = t('festivals.modulesSummary', { value: states.filter(Boolean).length, max: states.length });
  return <LinkRow title={t('festivals.modules')} summary={summary} icon="toggle" tone="green" href="/admin/modules" />;
}

export function DetailsAdminRow(): ReactElement {
  const { t } = useTranslation();
  const { startDate, endDate, mode } = useFestival();
  const summary = `${formatDateRange(startDate, endDate, useLanguage())} · ${t(`festivals.modes.${mode}`)}`;
  return (
    <LinkRow title={t('festivals.details')} summary={summary} icon="calendar" tone="amber" href="/admin/festival" />
  );
}

export function StatusAdminRow(): ReactElement {
  const { t } = useTranslation();
  const { status } = useFestival();
  return (
    <LinkRow
      title={t('festivals.status')}
      summary={t(`festivals.statusTitles.${status}`)}
      icon="flag"
      tone="red"
      href={status === 'active' ? '/admin/close' : '/admin/status'}
    />
  );
}
