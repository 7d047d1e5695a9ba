import { formatDate } from '@wimpel/domain/formatting/formatDates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { PLAN_LIMITS } from '@/constants/planLimits';
import { usePlanStatus } from '@/hooks/plans/usePlanStatus';
import { useLanguage } from '@/hooks/useLanguage';

export function PlanAdminRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { unlock } = usePlanStatus();
  const summary = unlock
    ? t('plans.unlockSummary', {
        name: t(`plans.kinds.${unlock.entitlement.kind}`),
        date: formatDate(unlock.endDate, language),
      })
    : t('plans.freeSummary', PLAN_LIMITS);
  return <LinkRow title={t('plans.title')} summary={summary} icon="ticket" tone="violet" href="/admin/plan" />;
}
