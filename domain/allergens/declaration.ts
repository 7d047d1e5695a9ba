import { z } from 'zod';
import { editVersionSchema, festivalSettingSchema } from '../settings/settingBase';

export const CEREALS = ['wheat', 'spelt', 'khorasan', 'rye', 'barley', 'oats'] as const;
export const NUTS = [
  'almonds',
  'hazelnuts',
  'walnuts',
  'cashews',
  'pecans',
  'brazilNuts',
  'pistachios',
  'macadamias',
] as const;

/** The 14 allergens of LMIV Annex II, in its order. Cereals and nuts exist only by kind, because the kind must be named. */
export const allergenSchema = z.enum([
  ...CEREALS,
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soybeans',
  'milk',
  ...NUTS,
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
]);

/** The statements of LMZDV § 5, followed by caffeine and quinine. */
export const additiveSchema = z.enum([
  'colouring',
  'preservative',
  'antioxidant',
  'nitrite',
  'nitrate',
  'nitriteAndNitrate',
  'flavourEnhancer',
  'blackened',
  'waxed',
  'phosphate',
  'sweetener',
  'phenylalanine',
  'laxative',
  'caffeine',
  'quinine',
]);

/** Shares its `id` with the article. Empty lists mean "none"; a missing or archived setting means "not recorded". */
export const declarationSchema = festivalSettingSchema.extend({
  type: z.literal('declaration'),
  allergens: z
    .array(allergenSchema)
    .overwrite((values) => allergenSchema.options.filter((option) => values.includes(option))),
  additives: z
    .array(additiveSchema)
    .overwrite((values) => additiveSchema.options.filter((option) => values.includes(option))),
});

export const declarationRequestSchema = declarationSchema
  .pick({ allergens: true, additives: true })
  .extend(editVersionSchema.shape);

export type Allergen = z.infer<typeof allergenSchema>;
export type Additive = z.infer<typeof additiveSchema>;
export type Substance = Allergen | Additive;
export type Declaration = z.infer<typeof declarationSchema>;
export type DeclaredSubstances = Pick<Declaration, 'allergens' | 'additives'>;
export type DeclarationRequest = z.infer<typeof declarationRequestSchema>;

/** Returns `null` for "not recorded". */
export function getDeclaredSubstances(declaration: Declaration | undefined): DeclaredSubstances | null {
  if (!declaration || declaration.isArchived) return null;
  return { allergens: declaration.allergens, additives: declaration.additives };
}

export function hasSubstances({ allergens, additives }: DeclaredSubstances): boolean {
  return allergens.length > 0 || additives.length > 0;
}
