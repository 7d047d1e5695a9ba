import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/contexts/AppContext';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { listHeldOrders } from '@/utils/planSelectors';

/** Tells a waiter at once when a node holds an order that seemed sent. */
export function useHeldOrderAlert(): void {
  const { t } = useTranslation();
  const { adapters } = useAppContext();
  const { userId } = useFestivalContext();
  const showToast = useShowToast();
  const heldCount = useFestivalView(
    (view) => listHeldOrders(view).filter(({ order }) => order.authorId === userId).length,
  );
  const previousCount = useRef(heldCount);

  useEffect(() => {
    if (heldCount > previousCount.current) {
      adapters.playHaptic('error');
      showToast({ tone: 'red', message: t('plans.heldAlert') });
    }
    previousCount.current = heldCount;
  }, [adapters, heldCount, showToast, t]);
}
