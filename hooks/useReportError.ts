import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/contexts/AppContext';
import { useShowToast } from '@/contexts/ToastContext';
import { getErrorCode, getErrorMessage } from '@/utils/getErrorMessage';

/** Returns the function that shows a failure as a toast. */
export function useReportError(): (error: unknown) => void {
  const { t } = useTranslation();
  const { adapters } = useAppContext();
  const showToast = useShowToast();

  return useCallback(
    (error) => {
      if (getErrorCode(error) === 'unexpected') console.error(error);
      adapters.playHaptic('error');
      showToast({ tone: 'red', message: getErrorMessage(error, t) });
    },
    [adapters, showToast, t],
  );
}
