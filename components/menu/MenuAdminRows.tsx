import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { useMenu } from '@/hooks/festival/useFestivalView';

export function ArticlesAdminRow(): ReactElement {
  const { t } = useTranslation();
  const summary = t('menu.articleCount', { count: useMenu().items.length });
  return <LinkRow title={t('menu.articles')} summary={summary} icon="fast-food" tone="amber" href="/admin/articles" />;
}

export function CategoriesAdminRow(): ReactElement {
  const { t } = useTranslation();
  const { categories, clusters } = useMenu();
  const summary = `${t('menu.categoryCount', { count: categories.length })} · ${t('menu.clusterCount', { count: clusters.length })}`;
  return (
    <LinkRow
      title={t('menu.categoriesAndClusters')}
      summary={summary}
      icon="layers"
      tone="violet"
      href="/admin/categories"
    />
  );
}
