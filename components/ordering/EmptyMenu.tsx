import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSetup } from '@/components/menu/MenuSetup';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePermission } from '@/hooks/festival/useFestivalView';

export function EmptyMenu(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = usePermission('administer');
  if (isAdmin) return <MenuSetup />;
  return <EmptyState icon="fast-food" title={t('menu.noArticlesTitle')} message={t('ordering.askAdminForArticles')} />;
}
