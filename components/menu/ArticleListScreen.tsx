import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import { searchMenuItems } from '@wimpel/domain/menu/searchMenuItems';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyCard, EmptyState } from '@/components/ui/EmptyState';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { Text } from '@/components/ui/Text';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useFormatMoney } from '@/hooks/useLanguage';
import { buildCategorySections } from './buildCategorySections';

function ArticleRow({ item }: { item: MenuItem }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { article, category, cluster, depositCents } = item;
  const details = compact([
    !article.active && t('menu.inactive'),
    item.isSoldOut && t('ordering.soldOut'),
    cluster?.name,
    depositCents > 0 && t('ordering.plusDeposit', { amount: formatMoney(depositCents) }),
  ]);

  return (
    <ListRow
      title={item.label}
      subtitle={details.join(' · ')}
      leading={<FoodIcon icon={article.icon} tone={article.active ? category.color : 'gray'} />}
      trailing={<Text variant="strong">{formatMoney(article.priceCents)}</Text>}
      onPress={() => router.navigate(`/admin/articles/${item.id}`)}
    />
  );
}

export function ArticleListScreen(): ReactElement {
  const { t } = useTranslation();
  const menu = useMenu();
  const [query, setQuery] = useState('');
  const matches = searchMenuItems(menu.items, query);
  const addAction: ButtonProps = {
    label: t('menu.addArticle'),
    icon: 'add',
    onPress: () => router.navigate('/admin/articles/new'),
  };

  return (
    <FestivalScreen title={t('menu.articles')} subtitle={t('menu.articleCount', { count: menu.items.length })}>
      {menu.items.length === 0 ? (
        <EmptyState
          icon="fast-food"
          title={t('menu.noArticlesTitle')}
          message={t('menu.noArticlesMessage')}
          action={addAction}
        />
      ) : (
        <SectionListBody
          sections={buildCategorySections(menu.categories, matches)}
          getKey={(item) => item.id}
          renderRow={(item) => <ArticleRow item={item} />}
          header={<SearchField label={t('ordering.search')} value={query} onChange={setQuery} />}
          listEnd={
            matches.length === 0 && (
              <EmptyCard
                icon="search"
                tone="gray"
                title={t('ordering.noMatchesTitle')}
                message={t('ordering.noMatchesMessage')}
              />
            )
          }
          footer={<Button {...addAction} />}
        />
      )}
    </FestivalScreen>
  );
}
