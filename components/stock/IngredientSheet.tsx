import { getCostCentsPerUnit } from '@wimpel/domain/stock/costs';
import { stockUnitSchema } from '@wimpel/domain/stock/quantity';
import type { Ingredient } from '@wimpel/domain/stock/stockSettings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shell/FormSheet';
import { AmountField } from '@/components/ui/form/AmountField';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { TextField } from '@/components/ui/form/TextField';
import { LeaderRow } from '@/components/ui/LeaderRow';
import { packFormSchema, useIngredientForm } from '@/hooks/stock/useIngredientForm';
import { useFormatMoney } from '@/hooks/useLanguage';
import { QuantityField } from './QuantityField';

interface IngredientSheetProps {
  ingredient?: Ingredient;
  onSaved?: (ingredient: Ingredient) => void;
  onClose: () => void;
}

export function IngredientSheet({ ingredient, onSaved, onClose }: IngredientSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const form = useIngredientForm(ingredient, (saved) => {
    onClose();
    onSaved?.(saved);
  });
  const { control } = form;
  const { unit, ...values } = form.watch();
  const pack = packFormSchema.safeParse(values).data;

  /** A piece has no subunit, so a choice of grams must not outlast a change of the unit. */
  function resetSubunits(): void {
    for (const name of ['packQtyMilli', 'lowQtyMilli'] as const)
      form.setValue(name, { ...values[name], isSubunit: false });
  }

  return (
    <FormSheet title={t(ingredient ? 'stock.editIngredient' : 'stock.newIngredient')} form={form} onClose={onClose}>
      <TextField control={control} name="name" label={t('common.name')} placeholder={t('stock.namePlaceholder')} />
      {!ingredient && (
        <ChoiceField
          control={control}
          name="unit"
          appearance="segments"
          label={t('stock.unit')}
          options={stockUnitSchema.options.map((value) => ({ value, label: t(`stock.units.${value}`) }))}
          onSelect={resetSubunits}
        />
      )}
      <QuantityField
        control={control}
        name="packQtyMilli"
        unit={unit}
        label={t('stock.packSize')}
        hint={t('stock.packSizeHint')}
      />
      <AmountField
        control={control}
        name="packCostCents"
        label={t('stock.packCost')}
        hint={ingredient && t('stock.costChangeHint')}
      />
      <LeaderRow label={t(`stock.costPerUnit.${unit}`)} amount={pack ? formatMoney(getCostCentsPerUnit(pack)) : '–'} />
      <QuantityField
        control={control}
        name="lowQtyMilli"
        unit={unit}
        label={t('stock.lowQuantity')}
        hint={t('common.optional')}
      />
    </FormSheet>
  );
}
