import { getCostCentsPerUnit, isSameUnitCost } from '@wimpel/domain/stock/costs';
import { createPurchaseDraft } from '@wimpel/domain/stock/stockMovement';
import type { Ingredient } from '@wimpel/domain/stock/stockSettings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shell/FormSheet';
import { AmountField } from '@/components/ui/form/AmountField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { LeaderRow } from '@/components/ui/LeaderRow';
import { purchaseFormSchema, usePurchaseForm } from '@/hooks/stock/useMovementForms';
import { useFormatQuantity } from '@/hooks/stock/useStock';
import { useFormatMoney } from '@/hooks/useLanguage';
import { QuantityField } from './QuantityField';

interface PurchaseSheetProps {
  ingredient: Ingredient;
  onClose: () => void;
}

export function PurchaseSheet({ ingredient, onClose }: PurchaseSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const formatQuantity = useFormatQuantity();
  const form = usePurchaseForm(ingredient, onClose);
  const { control } = form;
  const values = purchaseFormSchema.safeParse(form.watch()).data;
  const purchase = values && createPurchaseDraft(values.packCount, values);

  return (
    <FormSheet
      title={t('stock.kinds.purchase')}
      subtitle={ingredient.name}
      form={form}
      submitButton={{ label: t('stock.book.purchase') }}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="packCount"
        label={t('stock.packCount')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <QuantityField control={control} name="packQtyMilli" unit={ingredient.unit} label={t('stock.packSize')} />
      <AmountField control={control} name="packCostCents" label={t('stock.packCost')} />
      <LeaderRow
        label={t('stock.purchaseTotal', { quantity: formatQuantity(purchase?.qtyMilli ?? 0, ingredient.unit) })}
        amount={formatMoney(purchase?.costCents ?? 0)}
      />
      {values && !isSameUnitCost(ingredient, values) && (
        <SwitchField
          control={control}
          name="updatesCost"
          title={t('stock.updateCost')}
          subtitle={t('stock.updateCostHint', {
            label: t(`stock.costPerUnit.${ingredient.unit}`),
            newCost: formatMoney(getCostCentsPerUnit(values)),
            oldCost: formatMoney(getCostCentsPerUnit(ingredient)),
          })}
        />
      )}
    </FormSheet>
  );
}
