import { getCostCentsPerUnit } from '@wimpel/domain/stock/costs';
import { getUnitSymbol } from '@wimpel/domain/stock/quantity';
import type { StockLevels } from '@wimpel/domain/stock/stockLevels';
import type { Ingredient } from '@wimpel/domain/stock/stockSettings';
import {
  calculateStockValue,
  getStockStatus,
  needsRestocking,
  type StockStatus,
} from '@wimpel/domain/stock/stockStatus';
import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { Badge } from '@/components/ui/Badge';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureCard } from '@/components/ui/FigureCard';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { Text } from '@/components/ui/Text';
import { useHasRoomForIcon } from '@/components/ui/useHasRoomForIcon';
import type { Tone } from '@/constants/theme';
import { useFormatQuantity, useIngredients, useStockLevels } from '@/hooks/stock/useStock';
import { useFormatMoney, useLanguage } from '@/hooks/useLanguage';
import { IngredientSheet } from './IngredientSheet';
import { UnitIcon } from './UnitIcon';

const TONE_BY_STATUS: Record<StockStatus, Tone> = {
  oversold: 'red',
  empty: 'red',
  low: 'amber',
  sufficient: 'sky',
  untracked: 'gray',
};

function openIngredient({ id }: Ingredient): void {
  router.navigate(`/admin/stock/${id}`);
}

function IngredientRow({ ingredient, levels }: { ingredient: Ingredient; levels: StockLevels }): ReactElement {
  const { t } = useTranslation();
  const { id, name, unit } = ingredient;
  const cost = useFormatMoney()(getCostCentsPerUnit(ingredient));
  const quantity = useFormatQuantity()(levels[id]?.qtyMilli ?? 0, unit);
  const unitSymbol = getUnitSymbol(unit, useLanguage());
  const status = getStockStatus(ingredient, levels);
  const tone = TONE_BY_STATUS[status];
  const hasRoomForIcon = useHasRoomForIcon();

  return (
    <ListRow
      title={name}
      subtitle={`${cost} / ${unitSymbol}`}
      leading={hasRoomForIcon && <UnitIcon unit={unit} tone={tone} />}
      trailing={
        status !== 'untracked' && (
          <Column gap="xs" align="flex-end">
            <Text variant="strong">{quantity}</Text>
            {status !== 'sufficient' && <Badge tone={tone} label={t(`stock.statuses.${status}`)} />}
          </Column>
        )
      }
      onPress={() => openIngredient(ingredient)}
    />
  );
}

export function StockScreen(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const ingredients = useIngredients();
  const levels = useStockLevels();
  const [isAdding, setIsAdding] = useState(false);
  const [tracked, untracked] = partition(
    ingredients,
    (ingredient) => getStockStatus(ingredient, levels) !== 'untracked',
  );
  const [low, sufficient] = partition(tracked, (ingredient) => needsRestocking(ingredient, levels));
  const addAction: ButtonProps = { label: t('stock.newIngredient'), icon: 'add', onPress: () => setIsAdding(true) };

  return (
    <FestivalScreen title={t('stock.title')} subtitle={t('stock.sharedByFestivals')}>
      {ingredients.length === 0 ? (
        <EmptyState
          icon="cube"
          title={t('stock.noIngredients')}
          message={t('stock.noIngredientsMessage')}
          action={addAction}
        />
      ) : (
        <SectionListBody
          sections={[
            { key: 'low', title: t('stock.toRestock'), items: low },
            { key: 'sufficient', title: t('stock.statuses.sufficient'), items: sufficient },
            { key: 'untracked', title: t('stock.statuses.untracked'), items: untracked },
          ]}
          getKey={(ingredient) => ingredient.id}
          renderRow={(ingredient) => <IngredientRow ingredient={ingredient} levels={levels} />}
          header={
            <FigureCard
              label={t('stock.value')}
              value={formatMoney(calculateStockValue(ingredients, levels))}
              details={[
                { label: t('stock.ingredients'), value: String(ingredients.length) },
                { label: t('stock.toRestock'), value: String(low.length) },
              ]}
            />
          }
          footer={<Button {...addAction} />}
        />
      )}
      {isAdding && <IngredientSheet onSaved={openIngredient} onClose={() => setIsAdding(false)} />}
    </FestivalScreen>
  );
}
