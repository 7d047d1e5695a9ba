import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';

export function AccountButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton icon="person" tone="blue" label={t('account.title')} onPress={() => router.navigate('/account')} />
  );
}
