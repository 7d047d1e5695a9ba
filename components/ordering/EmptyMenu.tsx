import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePermission } from '@/hooks/festival/useFestivalView';

export function EmptyMenu(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = usePermission('administer');
  return (
    <EmptyState
      icon="fast-food"
      title={t('menu.noArticlesTitle')}
      message={t(isAdmin ? 'menu.noArticlesMessage' : 'ordering.askAdminForArticles')}
      action={
        isAdmin
          ? { label: t('menu.addArticle'), icon: 'add', onPress: () => router.navigate('/admin/articles/new') }
          : undefined
      }
    />
  );
}
