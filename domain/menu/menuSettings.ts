import { z } from 'zod';
import { LIMITS } from '../common/limits';
import {
  createOptionalTextSchema,
  idSchema,
  nameSchema,
  priceCentsSchema,
  vatRateSchema,
  type VatRate,
} from '../common/schemas';
import { editVersionSchema, festivalSettingSchema } from '../settings/settingBase';

export const categoryColorSchema = z.enum(['amber', 'red', 'sky', 'violet', 'green', 'blue']);

/** Glyph names of MaterialCommunityIcons. */
export const articleIconSchema = z.enum([
  'silverware-fork-knife',
  'sausage',
  'food-steak',
  'food-drumstick',
  'food-hot-dog',
  'hamburger',
  'french-fries',
  'pizza',
  'pasta',
  'bowl-mix',
  'fish',
  'cheese',
  'pretzel',
  'baguette',
  'carrot',
  'cake-variant',
  'cupcake',
  'cookie',
  'ice-cream',
  'cup',
  'glass-mug-variant',
  'glass-mug',
  'beer',
  'glass-wine',
  'bottle-wine',
  'glass-flute',
  'glass-cocktail',
  'bottle-soda-classic',
  'cup-water',
  'coffee',
  'tea',
  'ticket',
]);

export const vatClassSchema = z.enum(['food', 'drink']);

/** The order of creation. It applies to entries that no `menuOrder` lists. */
const sortSchema = z.int().min(0).max(1_000_000);

export const categorySchema = festivalSettingSchema.extend({
  type: z.literal('category'),
  name: nameSchema,
  color: categoryColorSchema,
  notePresets: z.array(nameSchema.max(LIMITS.notePresetLength)).max(LIMITS.notePresetsPerCategory),
  sort: sortSchema,
});

export const clusterSchema = festivalSettingSchema.extend({
  type: z.literal('cluster'),
  categoryId: idSchema,
  name: nameSchema,
  sort: sortSchema,
});

export const articleSchema = festivalSettingSchema.extend({
  type: z.literal('article'),
  /** Shared by all copies of an article, so that reports can compare it across festivals. */
  originId: idSchema,
  categoryId: idSchema,
  clusterId: idSchema.nullable(),
  name: nameSchema,
  variant: createOptionalTextSchema(30),
  priceCents: priceCentsSchema,
  depositCents: priceCentsSchema,
  vatRate: vatRateSchema,
  takeAwayVatRate: vatRateSchema,
  icon: articleIconSchema,
  active: z.boolean(),
  sort: sortSchema,
});

/** Shares its `id` with the article. Separate, so that the counter's edit never overwrites an admin's. */
export const soldOutFlagSchema = festivalSettingSchema.extend({
  type: z.literal('soldOutFlag'),
  isSoldOut: z.boolean(),
});

/**
 * Shares its `id` with the parent whose entries it orders: the festival (categories), a category (clusters and
 * single articles) or a cluster (articles). Separate, so that reordering neither conflicts with an edit nor overwrites it.
 */
export const menuOrderSchema = festivalSettingSchema.extend({
  type: z.literal('menuOrder'),
  entryIds: z.array(idSchema).max(LIMITS.articlesPerFestival),
});

export const menuOrderRequestSchema = menuOrderSchema
  .pick({ entryIds: true })
  .extend({ parentType: z.enum(['festival', 'category', 'cluster']) });

export const archivedRequestSchema = festivalSettingSchema.pick({ isArchived: true });
export const soldOutRequestSchema = soldOutFlagSchema.pick({ isSoldOut: true });

export const categoryRequestSchema = categorySchema
  .pick({ name: true, color: true, notePresets: true })
  .extend(editVersionSchema.shape);

export const clusterRequestSchema = clusterSchema
  .pick({ categoryId: true, name: true })
  .extend(editVersionSchema.shape);

export const articleRequestSchema = articleSchema
  .pick({
    categoryId: true,
    clusterId: true,
    name: true,
    variant: true,
    priceCents: true,
    depositCents: true,
    vatRate: true,
    takeAwayVatRate: true,
    icon: true,
    active: true,
  })
  .extend(editVersionSchema.shape);

export type CategoryColor = z.infer<typeof categoryColorSchema>;
export type ArticleIcon = z.infer<typeof articleIconSchema>;
export type VatClass = z.infer<typeof vatClassSchema>;
export type Category = z.infer<typeof categorySchema>;
export type Cluster = z.infer<typeof clusterSchema>;
export type Article = z.infer<typeof articleSchema>;
export type MenuEntry = Category | Cluster | Article;
export type SoldOutFlag = z.infer<typeof soldOutFlagSchema>;
export type MenuOrder = z.infer<typeof menuOrderSchema>;
export type MenuOrderRequest = z.infer<typeof menuOrderRequestSchema>;
export type CategoryRequest = z.infer<typeof categoryRequestSchema>;
export type ClusterRequest = z.infer<typeof clusterRequestSchema>;
export type ArticleRequest = z.infer<typeof articleRequestSchema>;

/** The path segment of each entry type in the API. */
export const COLLECTION_BY_ENTRY_TYPE = { category: 'categories', cluster: 'clusters', article: 'articles' } as const;

/** § 12 UStG, on site and take-away alike. */
export const VAT_RATE_BY_CLASS: Record<VatClass, VatRate> = { food: 7, drink: 19 };

export function getArticleLabel({ name, variant }: Pick<Article, 'name' | 'variant'>): string {
  return variant ? `${name} ${variant}` : name;
}
