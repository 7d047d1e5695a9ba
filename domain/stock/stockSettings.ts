import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { LIMITS } from '../common/limits';
import { idSchema, nameSchema, priceCentsSchema } from '../common/schemas';
import { clubSettingSchema, editVersionSchema, festivalSettingSchema } from '../settings/settingBase';
import { qtyMilliSchema, stockUnitSchema } from './quantity';

/** A cost as it is bought, such as 50 l for €140. Cents per unit would round 1,000 napkins for €12 to €10. */
const packCostSchema = z.object({ packQtyMilli: qtyMilliSchema.min(1), packCostCents: priceCentsSchema });

export const ingredientSchema = clubSettingSchema.extend({
  type: z.literal('ingredient'),
  name: nameSchema,
  unit: stockUnitSchema,
  ...packCostSchema.shape,
  /** Stock at or below this quantity is low. */
  lowQtyMilli: qtyMilliSchema,
});

/** What an ingredient cost at a past festival. Written when the ingredient's cost changes afterwards. */
export const costSnapshotSchema = festivalSettingSchema.extend({
  type: z.literal('costSnapshot'),
  ingredientId: idSchema,
  ...packCostSchema.shape,
});

/** What one unit of an article uses. Empty means that it has no recipe. */
export const recipeLinesSchema = z
  .array(z.object({ ingredientId: idSchema, qtyMilli: qtyMilliSchema.min(1) }))
  .max(LIMITS.linesPerRecipe)
  .refine(
    (lines) => new Set(lines.map((line) => line.ingredientId)).size === lines.length,
    'ingredientId must be unique',
  );

/** Shares its `id` with the article. */
export const recipeSchema = festivalSettingSchema.extend({ type: z.literal('recipe'), lines: recipeLinesSchema });

export const ingredientRequestSchema = ingredientSchema
  .pick({ name: true, unit: true, packQtyMilli: true, packCostCents: true, lowQtyMilli: true })
  .extend(editVersionSchema.shape);

export const recipeRequestSchema = recipeSchema.pick({ lines: true }).extend(editVersionSchema.shape);

export type PackCost = z.infer<typeof packCostSchema>;
export type Ingredient = z.infer<typeof ingredientSchema>;
export type Recipe = z.infer<typeof recipeSchema>;
export type RecipeLine = Recipe['lines'][number];
export type IngredientRequest = z.infer<typeof ingredientRequestSchema>;
export type RecipeRequest = z.infer<typeof recipeRequestSchema>;

/** Derived, so that two nodes write the same setting. */
export function getCostSnapshotId(festivalId: string, ingredientId: string): string {
  return createNameBasedUuid(`costSnapshot/${ingredientId}`, festivalId);
}
