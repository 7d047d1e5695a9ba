import { needsRestocking } from '@wimpel/domain/stock/stockStatus';
import { compact, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useOwnConsumption } from '@/hooks/stock/useOwnConsumption';
import { useIngredients, useStockLevels } from '@/hooks/stock/useStock';
import { useFormatMoney } from '@/hooks/useLanguage';

export function StockAdminRow(): ReactElement {
  const { t } = useTranslation();
  const ingredients = useIngredients();
  const levels = useStockLevels();
  const lowCount = ingredients.filter((ingredient) => needsRestocking(ingredient, levels)).length;
  const summary = compact([
    t('stock.ingredientCount', { count: ingredients.length }),
    lowCount > 0 && t('stock.lowCount', { count: lowCount }),
  ]).join(' · ');
  return <LinkRow title={t('stock.title')} summary={summary} icon="cube" tone="sky" href="/admin/stock" />;
}

export function RecipesAdminRow(): ReactElement {
  const { t } = useTranslation();
  const { items } = useMenu();
  const recipeCount = items.filter((item) => item.unitCostCents !== null).length;
  const summary = t('recipes.coverage', { value: recipeCount, max: items.length });
  return <LinkRow title={t('recipes.title')} summary={summary} icon="calculator" tone="green" href="/admin/recipes" />;
}

export function OwnConsumptionAdminRow(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { data: entries } = useOwnConsumption();
  const summary = entries
    ? t('stock.amountAtCost', { amount: formatMoney(sumBy(entries, (entry) => entry.costCents)) })
    : t('stock.atCost');
  return (
    <LinkRow title={t('ordering.ownUse')} summary={summary} icon="people" tone="violet" href="/admin/own-consumption" />
  );
}
