import { getCostCentsPerUnit } from '@wimpel/domain/stock/costs';
import type { Ingredient } from '@wimpel/domain/stock/stockSettings';
import { calculateStockValue, getStockStatus } from '@wimpel/domain/stock/stockStatus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '@/components/ui/FigureCard';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useFormatQuantity, useStockLevels } from '@/hooks/stock/useStock';
import { useFormatMoney } from '@/hooks/useLanguage';

export function IngredientSummary({ ingredient }: { ingredient: Ingredient }): ReactElement {
  const { t } = useTranslation();
  const { id, unit } = ingredient;
  const formatMoney = useFormatMoney();
  const levels = useStockLevels();
  const quantity = useFormatQuantity()(levels[id]?.qtyMilli ?? 0, unit);
  const status = getStockStatus(ingredient, levels);
  const items = useMenu().items.filter((item) => item.recipeLines.some((line) => line.ingredientId === id));

  return (
    <>
      <FigureCard
        label={t('stock.level')}
        value={status === 'untracked' ? '–' : quantity}
        details={[
          { label: t(`stock.costPerUnit.${unit}`), value: formatMoney(getCostCentsPerUnit(ingredient)) },
          { label: t('stock.value'), value: formatMoney(calculateStockValue([ingredient], levels)) },
        ]}
      />
      {status !== 'sufficient' && (
        <Notice tone={status === 'untracked' ? 'blue' : 'amber'} message={t(`stock.advice.${status}`)} />
      )}
      <Text variant="caption" color="muted">
        {items.length > 0
          ? t('stock.usedIn', { names: items.map((item) => item.label).join(', ') })
          : t('stock.unused')}
      </Text>
    </>
  );
}
