import { REMAINING_ORDERS_WARNING_COUNT } from '@wimpel/domain/plans/freeTier';
import { isEndingSoon } from '@wimpel/domain/plans/unlock';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BannerProps } from '@/components/ui/Banner';
import { PLAN_LIMITS } from '@/constants/planLimits';
import { useFestivalView, usePermission } from '@/hooks/festival/useFestivalView';
import { usePlanStatus, useRemainingOrderCount } from '@/hooks/plans/usePlanStatus';
import { listHeldOrders } from '@/utils/planSelectors';
import { UnlockSheet } from './UnlockSheet';

interface PlanNotice extends Omit<BannerProps, 'onPress'> {
  isWarning: boolean;
}

interface PlanBanner {
  banner: BannerProps;
  /** What the banner opens for users who cannot unlock the festival. */
  sheet: ReactNode;
}

function usePlanNotice(isAdmin: boolean): PlanNotice {
  const { t } = useTranslation();
  const { unlock, today } = usePlanStatus();
  const remainingCount = useRemainingOrderCount();
  const heldCount = useFestivalView((view) => listHeldOrders(view).length);

  if (heldCount > 0) {
    const title = t('plans.held', { count: heldCount });
    return { isWarning: true, icon: 'hand-left', tone: 'red', title, message: t('plans.heldHint') };
  }
  if (unlock && isEndingSoon(unlock, today)) {
    const name = t(`plans.kinds.${unlock.entitlement.kind}`);
    const title = t(unlock.endDate === today ? 'plans.endsToday' : 'plans.endsTomorrow', { name });
    return { isWarning: true, icon: 'time', tone: 'amber', title, message: t('plans.endingHint', PLAN_LIMITS) };
  }
  if (remainingCount === null) {
    return {
      isWarning: false,
      icon: 'lock-open',
      tone: 'green',
      title: t('plans.unlocked'),
      message: t('plans.unlockedHint'),
    };
  }
  return {
    isWarning: remainingCount <= REMAINING_ORDERS_WARNING_COUNT,
    icon: remainingCount === 0 ? 'lock-closed' : 'ticket',
    tone: 'amber',
    title: remainingCount === 0 ? t('plans.limitReached') : t('plans.remaining', { count: remainingCount }),
    message: t(isAdmin ? 'plans.adminHint' : 'plans.staffHint'),
  };
}

/** Returns `value` as it was when the screen last gained focus. */
function useValueAtFocus(value: boolean): boolean {
  const latest = useRef(value);
  const [valueAtFocus, setValueAtFocus] = useState(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  useFocusEffect(useCallback(() => setValueAtFocus(latest.current), []));
  return valueAtFocus;
}

/** Its text is live, but it appears and disappears only when a screen opens, so that nothing moves between two taps. */
export function usePlanBanner(): PlanBanner | null {
  const { t } = useTranslation();
  const isAdmin = usePermission('administer');
  const takesOrders = usePermission('takeOrders');
  const { isWarning, ...notice } = usePlanNotice(isAdmin);
  const isVisible = useValueAtFocus(isWarning);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isVisible || !takesOrders) return null;

  return {
    banner: { ...notice, onPress: () => (isAdmin ? router.push('/admin/plan') : setIsSheetOpen(isWarning)) },
    sheet: isSheetOpen && isWarning && (
      <UnlockSheet
        title={notice.title}
        message={t('plans.freeTierMessage', PLAN_LIMITS)}
        onClose={() => setIsSheetOpen(false)}
      />
    ),
  };
}
