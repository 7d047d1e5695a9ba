import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useArchivedEntries } from '@/hooks/menu/useArchivedEntries';

export function ArticlesAdminRow(): ReactElement {
  const { t } = useTranslation();
  const { items } = useMenu();
  const soldOutCount = items.filter((item) => item.isSoldOut).length;
  const summary = compact([
    t('menu.articleCount', { count: items.length }),
    soldOutCount > 0 && t('menu.soldOutCount', { total: soldOutCount }),
  ]).join(' · ');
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

export function ArchiveAdminRow(): ReactElement {
  const { t } = useTranslation();
  const count = useArchivedEntries().length;
  const summary = count > 0 ? t('menu.entryCount', { count }) : t('menu.emptyArchiveTitle');
  return <LinkRow title={t('menu.archive')} summary={summary} icon="archive" tone="gray" href="/admin/archive" />;
}
