import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, getErrorMessage } from '@/utils/getErrorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function getErrorStateProps(
  { error, onRetry }: ErrorStateProps,
  t: TFunction,
): ComponentProps<typeof EmptyState> {
  const isOffline = getErrorCode(error) === 'noConnection';
  return {
    icon: isOffline ? 'cloud-offline' : 'alert-circle',
    tone: isOffline ? 'amber' : 'red',
    title: t('common.loadFailed'),
    message: getErrorMessage(error, t),
    action: { label: t('common.retry'), icon: 'refresh', onPress: onRetry },
  };
}

export function ErrorState(props: ErrorStateProps): ReactElement {
  return <EmptyState {...getErrorStateProps(props, useTranslation().t)} />;
}
