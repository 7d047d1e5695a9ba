import { idSchema } from '@wimpel/domain/common/schemas';
import { parseQuantity, positiveQuantityInputSchema, toQuantityInput } from '@wimpel/domain/stock/quantityInput';
import { recipeRequestSchema, type RecipeLine } from '@wimpel/domain/stock/stockSettings';
import { z } from 'zod';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { useLanguage } from '@/hooks/useLanguage';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import * as stockApi from '@/services/api/stockApi';

const recipeFormSchema = recipeRequestSchema.extend({
  lines: z.array(z.object({ ingredientId: idSchema, qtyMilli: positiveQuantityInputSchema })),
});

type RecipeFormValues = z.input<typeof recipeFormSchema>;
export type RecipeForm = SchemaForm<RecipeFormValues, z.output<typeof recipeFormSchema>>;

/** Returns the lines whose typed quantity is valid so far. */
export function parseTypedLines(lines: RecipeFormValues['lines']): RecipeLine[] {
  return lines.flatMap(({ ingredientId, qtyMilli }) => {
    const parsed = parseQuantity(qtyMilli);
    return 'qtyMilli' in parsed && parsed.qtyMilli > 0 ? [{ ingredientId, ...parsed }] : [];
  });
}

export function useRecipeForm(articleId: string, onSaved: () => void): RecipeForm {
  const language = useLanguage();
  const settings = useFestivalView((view) => view.settings);
  const saveRecipe = useSaveSettings(stockApi.saveRecipe);
  const recipe = settings.recipe[articleId];
  const storedLines = recipe && !recipe.isArchived ? recipe.lines : [];

  return useSchemaForm({
    schema: recipeFormSchema,
    defaultValues: {
      lines: storedLines.map(({ ingredientId, qtyMilli }) => ({
        ingredientId,
        qtyMilli: toQuantityInput(qtyMilli, settings.ingredient[ingredientId]?.unit ?? 'piece', language),
      })),
      expectedUpdatedAt: recipe?.updatedAt ?? null,
    },
    onSubmit: (request) => saveRecipe(articleId, request),
    onSuccess: onSaved,
  });
}
