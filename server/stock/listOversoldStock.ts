import type { ReviewItem } from '@wimpel/domain/review/reviewItem';
import type { FestivalScope } from '../database/tables';
import { getSetting } from '../settings/settingQueries';
import { listOversoldIngredients } from './stockQueries';

/** Stock belongs to the club, so an ingredient is listed at the festival that sold it last. */
export async function listOversoldStock(scope: FestivalScope): Promise<ReviewItem[]> {
  const { db, clubId, festivalId } = scope;
  if (!(await getSetting(scope, 'festival', festivalId)).modules.stock) return [];

  const items: ReviewItem[] = [];
  for (const { id: ingredientId, name, qtyMilli } of await listOversoldIngredients(scope)) {
    const lastUsage = await db
      .selectFrom('stockUsages')
      .select(['festivalId', 'usedAt'])
      .where((builder) => builder.and({ clubId, ingredientId }))
      .orderBy('usedAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (lastUsage?.festivalId !== festivalId) continue;
    const key = `oversoldStock/${ingredientId}/${qtyMilli}`;
    items.push({ kind: 'oversoldStock', key, ingredientId, name, occurredAt: lastUsage.usedAt, userIds: [] });
  }
  return items;
}
