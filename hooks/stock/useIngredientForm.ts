import type { Language } from '@wimpel/domain/accounts/authSchemas';
import { priceCentsSchema } from '@wimpel/domain/common/schemas';
import { formatPlainAmount } from '@wimpel/domain/formatting/formatMoney';
import { amountTextSchema } from '@wimpel/domain/money/amountTextSchema';
import {
  EMPTY_QUANTITY_INPUT,
  optionalQuantityInputSchema,
  positiveQuantityInputSchema,
  toQuantityInput,
} from '@wimpel/domain/stock/quantityInput';
import { ingredientRequestSchema, type Ingredient } from '@wimpel/domain/stock/stockSettings';
import { z } from 'zod';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { useLanguage } from '@/hooks/useLanguage';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import * as stockApi from '@/services/api/stockApi';

export const packFormSchema = z.object({
  packQtyMilli: positiveQuantityInputSchema,
  packCostCents: amountTextSchema.pipe(priceCentsSchema),
});

const ingredientFormSchema = ingredientRequestSchema.extend({
  ...packFormSchema.shape,
  lowQtyMilli: optionalQuantityInputSchema,
});

type IngredientForm = SchemaForm<z.input<typeof ingredientFormSchema>, z.output<typeof ingredientFormSchema>>;

export function getPackFormValues(
  ingredient: Ingredient | undefined,
  language: Language,
): z.input<typeof packFormSchema> {
  if (!ingredient) return { packQtyMilli: EMPTY_QUANTITY_INPUT, packCostCents: '' };
  return {
    packQtyMilli: toQuantityInput(ingredient.packQtyMilli, ingredient.unit, language),
    packCostCents: formatPlainAmount(ingredient.packCostCents, language),
  };
}

export function useIngredientForm(
  ingredient: Ingredient | undefined,
  onSaved: (saved: Ingredient) => void,
): IngredientForm {
  const language = useLanguage();
  const newId = useNewId();
  const saveIngredient = useSaveSettings(stockApi.saveIngredient);

  return useSchemaForm({
    schema: ingredientFormSchema,
    defaultValues: {
      name: ingredient?.name ?? '',
      unit: ingredient?.unit ?? 'piece',
      ...getPackFormValues(ingredient, language),
      lowQtyMilli: ingredient?.lowQtyMilli
        ? toQuantityInput(ingredient.lowQtyMilli, ingredient.unit, language)
        : EMPTY_QUANTITY_INPUT,
      expectedUpdatedAt: ingredient?.updatedAt ?? null,
    },
    onSubmit: async (request) => onSaved(await saveIngredient(ingredient?.id ?? newId, request)),
  });
}

export function useArchiveIngredient(): (id: string) => Promise<Ingredient> {
  return useSaveSettings(stockApi.archiveIngredient);
}
