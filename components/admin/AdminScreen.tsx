import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/shell/TabScreen';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { useMenu } from '@/hooks/festival/useFestivalView';

export function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  const { items, categories, clusters } = useMenu();
  return (
    <TabScreen title={t('admin.title')}>
      <ScrollBody>
        <Section title={t('admin.menu')}>
          <ListCard>
            <ListRow
              title={t('menu.articles')}
              subtitle={t('menu.articleCount', { count: items.length })}
              leading={<IconCircle icon="fast-food" tone="amber" />}
              onPress={() => router.navigate('/admin/articles')}
            />
            <ListRow
              title={t('menu.categoriesAndClusters')}
              subtitle={`${t('menu.categoryCount', { count: categories.length })} · ${t('menu.clusterCount', { count: clusters.length })}`}
              leading={<IconCircle icon="layers" tone="violet" />}
              onPress={() => router.navigate('/admin/categories')}
            />
          </ListCard>
        </Section>
      </ScrollBody>
    </TabScreen>
  );
}
