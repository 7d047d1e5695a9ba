import { findUnlock } from '@wimpel/domain/plans/unlock';
import { useTranslation } from 'react-i18next';
import { PLAN_LIMITS } from '@/constants/planLimits';
import { useFestival } from '@/hooks/festival/useFestivalView';
import type { ReadinessStep } from '@/types/readinessStep';
import { usePlanStatus } from './usePlanStatus';

/** Applies to a local-only festival, which cannot unlock once it runs. It is done if the unlock lasts to the last day. */
export function usePlanStep(): ReadinessStep | null {
  const { t } = useTranslation();
  const { id, mode, endDate } = useFestival();
  const { entitlements } = usePlanStatus();
  if (mode !== 'local') return null;
  return {
    title: t('plans.unlock'),
    hint: t('plans.stepHint', PLAN_LIMITS),
    icon: 'ticket',
    href: '/admin/plan',
    isDone: findUnlock(entitlements, id, endDate) !== null,
  };
}
