import { noteSchema, quantitySchema } from '@wimpel/domain/common/schemas';
import { isSameUnitCost } from '@wimpel/domain/stock/costs';
import {
  EMPTY_QUANTITY_INPUT,
  positiveQuantityInputSchema,
  quantityInputSchema,
} from '@wimpel/domain/stock/quantityInput';
import { createPurchaseDraft, createStockMovement, type MovementDraft } from '@wimpel/domain/stock/stockMovement';
import type { Ingredient } from '@wimpel/domain/stock/stockSettings';
import { z } from 'zod';
import { useCommit } from '@/hooks/festival/useCommit';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { useLanguage } from '@/hooks/useLanguage';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import * as stockApi from '@/services/api/stockApi';
import { getPackFormValues, packFormSchema } from './useIngredientForm';

export const purchaseFormSchema = packFormSchema.extend({
  packCount: z
    .string()
    .trim()
    .refine((text) => /^\d+$/.test(text), { params: { reason: 'invalidInteger' } })
    .transform(Number)
    .pipe(quantitySchema),
  updatesCost: z.boolean(),
});

const countFormSchema = z.object({ qtyMilli: quantityInputSchema, note: noteSchema });
const wasteFormSchema = countFormSchema.extend({ qtyMilli: positiveQuantityInputSchema });

type PurchaseForm = SchemaForm<z.input<typeof purchaseFormSchema>, z.output<typeof purchaseFormSchema>>;
type AdjustmentForm = SchemaForm<z.input<typeof countFormSchema>, z.output<typeof countFormSchema>>;

/** The returned function books one movement, however often the form is submitted. */
function useBookMovement(ingredientId: string): (draft: MovementDraft) => Promise<unknown> {
  const id = useNewId();
  const commit = useCommit();
  return (draft) => commit(() => [createStockMovement(id, ingredientId, draft)], id);
}

export function usePurchaseForm(ingredient: Ingredient, onBooked: () => void): PurchaseForm {
  const bookMovement = useBookMovement(ingredient.id);
  const saveIngredient = useSaveSettings(stockApi.saveIngredient);

  return useSchemaForm({
    schema: purchaseFormSchema,
    defaultValues: { packCount: '1', ...getPackFormValues(ingredient, useLanguage()), updatesCost: true },
    async onSubmit({ packCount, updatesCost, ...pack }) {
      // The cost goes first because it needs a connection: if it fails, nothing is booked.
      if (updatesCost && !isSameUnitCost(ingredient, pack)) {
        await saveIngredient(ingredient.id, { ...ingredient, ...pack, expectedUpdatedAt: ingredient.updatedAt });
      }
      await bookMovement(createPurchaseDraft(packCount, pack));
    },
    onSuccess: onBooked,
  });
}

export function useAdjustmentForm(ingredientId: string, kind: 'count' | 'waste', onBooked: () => void): AdjustmentForm {
  const bookMovement = useBookMovement(ingredientId);
  return useSchemaForm({
    schema: kind === 'count' ? countFormSchema : wasteFormSchema,
    defaultValues: { qtyMilli: EMPTY_QUANTITY_INPUT, note: '' },
    onSubmit: (values) => bookMovement({ ...values, kind }),
    onSuccess: onBooked,
  });
}
