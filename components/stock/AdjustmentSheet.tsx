import type { Ingredient } from '@wimpel/domain/stock/stockSettings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shell/FormSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useAdjustmentForm } from '@/hooks/stock/useMovementForms';
import { QuantityField } from './QuantityField';

interface AdjustmentSheetProps {
  ingredient: Ingredient;
  kind: 'count' | 'waste';
  onClose: () => void;
}

/** Books a count or waste. */
export function AdjustmentSheet({ ingredient, kind, onClose }: AdjustmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useAdjustmentForm(ingredient.id, kind, onClose);
  return (
    <FormSheet
      title={t(`stock.kinds.${kind}`)}
      subtitle={ingredient.name}
      form={form}
      submitButton={{ label: t(`stock.book.${kind}`) }}
      onClose={onClose}
    >
      <QuantityField
        control={form.control}
        name="qtyMilli"
        unit={ingredient.unit}
        label={t(`stock.quantityLabels.${kind}`)}
        hint={t(`stock.quantityHints.${kind}`)}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('ordering.note')}
        hint={t('common.optional')}
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
