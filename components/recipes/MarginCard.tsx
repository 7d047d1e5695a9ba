import { calculateMargin } from '@wimpel/domain/stock/margins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '@/components/ui/FigureCard';
import { useFormatMoney } from '@/hooks/useLanguage';

interface MarginCardProps {
  priceCents: number;
  unitCostCents: number | null;
}

export function MarginCard({ priceCents, unitCostCents }: MarginCardProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const margin = calculateMargin(priceCents, unitCostCents);
  const percent = margin?.percent ?? null;
  const marginVariant = margin && (margin.cents < 0 ? 'danger' : 'confirm');

  return (
    <FigureCard
      variant={marginVariant ?? 'primary'}
      label={t('recipes.marginPerPortion')}
      value={margin ? formatMoney(margin.cents) : t('recipes.noRecipe')}
      details={[
        { label: t('recipes.price'), value: formatMoney(priceCents) },
        { label: t('recipes.cost'), value: unitCostCents === null ? '–' : formatMoney(unitCostCents) },
        { label: t('recipes.margin'), value: percent === null ? '–' : t('recipes.percent', { value: percent }) },
      ]}
    />
  );
}
