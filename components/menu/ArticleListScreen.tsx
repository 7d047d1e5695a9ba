import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { Button } from '@/components/ui/Button';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useFormatMoney } from '@/hooks/useLanguage';
import { MenuItemList } from './MenuItemList';
import { MenuSetup } from './MenuSetup';
import { ReorderButton } from './ReorderButton';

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

  return (
    <FestivalScreen
      title={t('menu.articles')}
      subtitle={t('menu.articleCount', { count: menu.items.length })}
      actions={menu.items.length > 1 && <ReorderButton />}
    >
      {menu.items.length === 0 ? (
        <MenuSetup />
      ) : (
        <MenuItemList
          renderRow={(item) => <ArticleRow item={item} />}
          footer={
            <Button label={t('menu.addArticle')} icon="add" onPress={() => router.navigate('/admin/articles/new')} />
          }
        />
      )}
    </FestivalScreen>
  );
}
