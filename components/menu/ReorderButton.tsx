import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useFestival } from '@/hooks/festival/useFestivalView';

export function ReorderButton(): ReactElement {
  const { t } = useTranslation();
  const { id } = useFestival();
  return (
    <IconButton
      icon="swap-vertical"
      tone="blue"
      label={t('menu.reorder')}
      onPress={() => router.navigate(`/admin/menu-order/${id}`)}
    />
  );
}
