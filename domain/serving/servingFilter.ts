import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { LIMITS } from '../common/limits';
import { idSchema } from '../common/schemas';
import { festivalSettingSchema } from '../settings/settingBase';

export const servingFilterSchema = festivalSettingSchema.extend({
  type: z.literal('servingFilter'),
  userId: idSchema,
  categoryIds: z.array(idSchema).max(LIMITS.articlesPerFestival),
  articleIds: z.array(idSchema).max(LIMITS.articlesPerFestival),
});

/** Carries `updatedAt` because the device may have made the edit offline, long before it is sent. */
export const servingFilterRequestSchema = servingFilterSchema.pick({
  categoryIds: true,
  articleIds: true,
  updatedAt: true,
});

export type ServingFilter = z.infer<typeof servingFilterSchema>;
export type ServingFilterRequest = z.infer<typeof servingFilterRequestSchema>;
export type FilterSelection = Pick<ServingFilter, 'categoryIds' | 'articleIds'>;

/** Every node derives the same id, so a user has one filter per festival. */
export function getServingFilterId(festivalId: string, userId: string): string {
  return createNameBasedUuid(userId, festivalId);
}

export function isFilterEmpty(filter: FilterSelection): boolean {
  return filter.categoryIds.length === 0 && filter.articleIds.length === 0;
}

/** An empty filter matches everything. */
export function matchesFilter(filter: FilterSelection, line: { categoryId: string; articleId: string }): boolean {
  return (
    isFilterEmpty(filter) || filter.categoryIds.includes(line.categoryId) || filter.articleIds.includes(line.articleId)
  );
}
