import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { ReorderButton } from './ReorderButton';

export function CategoryListScreen(): ReactElement {
  const { t } = useTranslation();
  const { categories, clusters, items } = useMenu();
  const addCategory = { label: t('menu.newCategory'), onPress: (): void => router.navigate('/admin/categories/new') };
  const addCluster = { label: t('menu.newCluster'), onPress: (): void => router.navigate('/admin/clusters/new') };

  return (
    <FestivalScreen title={t('menu.categoriesAndClusters')} actions={categories.length > 0 && <ReorderButton />}>
      {categories.length === 0 ? (
        <EmptyState
          icon="layers"
          title={t('menu.noCategoriesTitle')}
          message={t('menu.noCategoriesMessage')}
          action={addCategory}
        />
      ) : (
        <ScrollBody footer={<ButtonRow secondary={addCluster} primary={addCategory} />}>
          {categories.map((category) => (
            <ListCard key={category.id}>
              <ListRow
                title={category.name}
                subtitle={t('menu.articleCount', { count: items.filter((item) => item.category === category).length })}
                leading={<IconCircle icon="pricetag" tone={category.color} />}
                onPress={() => router.navigate(`/admin/categories/${category.id}`)}
              />
              {clusters
                .filter((cluster) => cluster.categoryId === category.id)
                .map((cluster) => (
                  <ListRow
                    key={cluster.id}
                    title={cluster.name}
                    subtitle={`${t('menu.cluster')} · ${t('menu.articleCount', { count: items.filter((item) => item.cluster === cluster).length })}`}
                    leading={<IconCircle icon="layers-outline" tone="gray" />}
                    onPress={() => router.navigate(`/admin/clusters/${cluster.id}`)}
                  />
                ))}
            </ListCard>
          ))}
        </ScrollBody>
      )}
    </FestivalScreen>
  );
}
