import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useClub, useFestival, useMenu } from '@/hooks/festival/useFestivalView';
import { usePlanStep } from '@/hooks/plans/usePlanStep';
import { useFiscalStep } from '@/hooks/fiscal/useFiscalStep';
import { useHasHelpers } from '@/hooks/team/useTeamQueries';
import type { ReadinessStep } from '@/types/readinessStep';

function useFestivalStep(): ReadinessStep {
  const { t } = useTranslation();
  return {
    title: t('admin.steps.festival'),
    hint: t('admin.steps.festivalHint'),
    icon: 'calendar',
    href: '/admin/festival',
    isDone: true,
  };
}

function useMenuStep(): ReadinessStep {
  const { t } = useTranslation();
  const isDone = useMenu().items.some((item) => item.article.active);
  return {
    title: t('admin.steps.menu'),
    hint: t('admin.steps.menuHint'),
    icon: 'fast-food',
    href: '/admin/articles',
    isDone,
  };
}

function useClubStep(): ReadinessStep {
  const { t } = useTranslation();
  const isDone = useClub().address !== null;
  return { title: t('admin.steps.club'), hint: t('admin.steps.clubHint'), icon: 'home', href: '/admin/club', isDone };
}

function useTeamStep(): ReadinessStep {
  const { t } = useTranslation();
  const isDone = useHasHelpers() ?? false;
  return {
    title: t('admin.steps.team'),
    hint: t('admin.steps.teamHint'),
    icon: 'qr-code',
    href: '/admin/team/invite',
    isDone,
  };
}

function useActivationStep(): ReadinessStep {
  const { t } = useTranslation();
  const isDone = useFestival().status !== 'planned';
  return {
    title: t('admin.steps.start'),
    hint: t('admin.steps.startHint'),
    icon: 'flag',
    href: '/admin/status',
    isDone,
  };
}

/** Returns the steps of the checklist in order. The hook of a step that does not apply returns `null`. */
export function useReadinessSteps(): ReadinessStep[] {
  return compact([
    useFestivalStep(),
    useMenuStep(),
    useTeamStep(),
    useClubStep(),
    useFiscalStep(),
    usePlanStep(),
    useActivationStep(),
  ]);
}
