import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { goBack } from './goBack';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} onBack={goBack}>
      <EmptyState
        icon="search"
        tone="gray"
        title={t('common.notFound')}
        message={t('errors.notFound')}
        action={{ label: t('common.toStart'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
