import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/contexts/AppContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useFestivalView, usePermission } from '@/hooks/festival/useFestivalView';
import { usePurchaseService } from './usePurchaseService';

/** Completes an admin's interrupted purchases: at start, on reconnecting, and when the store reports a late payment. */
export function usePurchaseRecovery(): void {
  const { t } = useTranslation();
  const { entitlements } = useAppContext().adapters;
  const service = usePurchaseService();
  const showToast = useShowToast();
  const isAdmin = usePermission('administer');
  const isOnline = useFestivalView((view) => view.connection === 'online');

  const completePurchases = useCallback(async () => {
    try {
      const granted = await service.completePurchases();
      if (granted.length > 0) showToast({ tone: 'green', message: t('plans.purchaseCompleted') });
    } catch (error) {
      // The store keeps the purchase for the next attempt.
      console.warn('completePurchases failed', error);
    }
  }, [service, showToast, t]);

  useEffect(() => {
    if (!isAdmin || !isOnline) return;
    void completePurchases();
    return entitlements.subscribe(() => void completePurchases());
  }, [completePurchases, entitlements, isAdmin, isOnline]);
}
