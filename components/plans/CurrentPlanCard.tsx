import { formatDate } from '@wimpel/domain/formatting/formatDates';
import { countDays } from '@wimpel/domain/plans/calendarDays';
import { FESTIVALS_PER_PLAN_YEAR } from '@wimpel/domain/plans/entitlement';
import { FREE_ORDERS_PER_DAY } from '@wimpel/domain/plans/freeTier';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '@/components/ui/FigureCard';
import { usePlanStatus, useRemainingOrderCount } from '@/hooks/plans/usePlanStatus';
import { useLanguage } from '@/hooks/useLanguage';

export function CurrentPlanCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { unlock, today } = usePlanStatus();
  const remainingCount = useRemainingOrderCount() ?? FREE_ORDERS_PER_DAY;

  if (!unlock) {
    const usage = t('common.countOf', { value: FREE_ORDERS_PER_DAY - remainingCount, max: FREE_ORDERS_PER_DAY });
    return (
      <FigureCard
        label={t('plans.current')}
        value={t('plans.kinds.free')}
        details={[
          { label: t('plans.ordersToday'), value: usage },
          { label: t('plans.ordersLeft'), value: String(remainingCount) },
        ]}
      />
    );
  }

  const { kind, festivalIds } = unlock.entitlement;
  const usage =
    kind === 'ticket'
      ? { label: t('plans.daysLeft'), value: String(countDays(today, unlock.endDate)) }
      : {
          label: t('plans.festivalsUsed'),
          value: t('common.countOf', { value: festivalIds.length, max: FESTIVALS_PER_PLAN_YEAR }),
        };
  return (
    <FigureCard
      variant="confirm"
      label={t('plans.current')}
      value={t(`plans.kinds.${kind}`)}
      details={[usage, { label: t('plans.validUntil'), value: formatDate(unlock.endDate, language) }]}
    />
  );
}
