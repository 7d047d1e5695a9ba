import type { Slip } from '@wimpel/domain/printing/deriveSlip';
import { differenceBy } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/contexts/AppContext';
import { useFestivalView, usePermission } from '@/hooks/festival/useFestivalView';
import { useDescribeSlip } from './useDescribeSlip';
import { usePrinters } from './usePrinters';

/** The banner shows the same failure, so a refused notification must not interrupt the user. */
function logFailure(error: unknown): void {
  console.warn('notification failed', error);
}

/** Shows one local notification per failed slip of the user, until that slip is resolved. */
export function useFailureNotifications(): void {
  const { t } = useTranslation();
  const { notifications, playHaptic } = useAppContext().adapters;
  const describeSlip = useDescribeSlip();
  const failedSlips = useFestivalView((view) => view.totals.failedSlips);
  const canTakeOrders = usePermission('takeOrders');
  const isPermissionNeeded = usePrinters().length > 0 && canTakeOrders;
  const channelName = t('printing.failures');
  const notifiedSlips = useRef<Slip[]>([]);

  useEffect(() => {
    if (isPermissionNeeded) notifications.requestPermission(channelName).catch(logFailure);
  }, [isPermissionNeeded, notifications, channelName]);

  useEffect(() => {
    const newSlips = differenceBy(failedSlips, notifiedSlips.current, (slip) => slip.id);
    const resolvedSlips = differenceBy(notifiedSlips.current, failedSlips, (slip) => slip.id);
    notifiedSlips.current = failedSlips;

    if (newSlips.length > 0) playHaptic('error');
    for (const slip of newSlips) {
      const { subject, failure: body } = describeSlip(slip);
      notifications.show({ id: slip.id, title: t('printing.failureTitle', { subject }), body }).catch(logFailure);
    }
    for (const slip of resolvedSlips) notifications.dismiss(slip.id).catch(logFailure);
  }, [failedSlips, describeSlip, notifications, playHaptic, t]);
}
