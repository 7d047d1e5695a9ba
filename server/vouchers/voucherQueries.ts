import type { PromotionUsage } from '@wimpel/domain/vouchers/voucherUses';
import { isAnyOf } from '../database/isAnyOf';
import type { FestivalScope } from '../database/tables';

export async function loadUseCounts(
  { db, clubId, festivalId }: FestivalScope,
  promotionIds: string[],
): Promise<Map<string, number[]>> {
  const rows = await db
    .selectFrom('promotionUses')
    .select(['promotionId', 'useCounts'])
    .where((builder) => builder.and({ clubId, festivalId }))
    .where(isAnyOf('promotionId', promotionIds))
    .execute();
  return new Map(rows.map(({ promotionId, useCounts }) => [promotionId, useCounts]));
}

/** Reads one small row per promotion, however many codes and uses it has. */
export async function loadPromotionUsage({
  db,
  clubId,
  festivalId,
}: FestivalScope): Promise<Record<string, PromotionUsage>> {
  const rows = await db
    .selectFrom('promotionUses')
    .select(['promotionId', 'usage'])
    .where((builder) => builder.and({ clubId, festivalId }))
    .execute();
  return Object.fromEntries(rows.map(({ promotionId, usage }) => [promotionId, usage]));
}
