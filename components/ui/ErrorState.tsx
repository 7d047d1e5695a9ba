import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, getErrorMessage } from '@/utils/getErrorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = getErrorCode(error) === 'noConnection';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      tone={isOffline ? 'amber' : 'red'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error, t)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
