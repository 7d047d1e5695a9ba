import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import { getItemMargin, sortByMargin, type Margin } from '@wimpel/domain/stock/margins';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleSearchList } from '@/components/ordering/ArticleSearchList';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { Badge } from '@/components/ui/Badge';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useFormatMoney } from '@/hooks/useLanguage';

const MEASURES = ['cents', 'percent'] as const;

function MarginFigure({ margin }: { margin: Margin | null }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  if (!margin) return <Badge tone="gray" label={t('recipes.noRecipe')} />;
  return (
    <Column gap="none" align="flex-end">
      <Text variant="strong" weight="bold" color={margin.cents < 0 ? 'red' : 'green'}>
        {formatMoney(margin.cents)}
      </Text>
      {margin.percent !== null && (
        <Text variant="caption" color="muted">
          {t('recipes.percent', { value: margin.percent })}
        </Text>
      )}
    </Column>
  );
}

function MarginRow({ item }: { item: MenuItem }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const details = [t('recipes.priceOf', { amount: formatMoney(item.article.priceCents) })];
  if (item.unitCostCents !== null) details.push(t('recipes.costOf', { amount: formatMoney(item.unitCostCents) }));

  return (
    <ListRow
      title={item.label}
      subtitle={details.join(' · ')}
      leading={<FoodIcon icon={item.article.icon} tone={item.category.color} />}
      trailing={<MarginFigure margin={getItemMargin(item)} />}
      onPress={() => router.navigate(`/admin/recipes/${item.id}`)}
    />
  );
}

export function MarginListScreen(): ReactElement {
  const { t } = useTranslation();
  const [measure, setMeasure] = useState<keyof Margin>('cents');
  const options = MEASURES.map((value) => ({ value, label: t(`recipes.sortBy.${value}`) }));
  return (
    <FestivalScreen title={t('recipes.title')} subtitle={t('recipes.definition')}>
      <ArticleSearchList
        buildSections={(matches) => [{ key: 'articles', items: sortByMargin(matches, measure) }]}
        renderRow={(item) => <MarginRow item={item} />}
        header={<SegmentedControl options={options} value={measure} onChange={setMeasure} />}
      />
    </FestivalScreen>
  );
}
