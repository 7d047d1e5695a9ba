import type { PromotionUsage } from '@wimpel/domain/vouchers/voucherUses';
import { sql, type RawBuilder } from 'kysely';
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

/** A subquery that reads one small row per promotion, however many codes and uses it has. */
export function selectPromotionUsage({
  clubId,
  festivalId,
}: FestivalScope): RawBuilder<Record<string, PromotionUsage>> {
  return sql`(
    select coalesce(json_object_agg(promotion_id, usage), '{}') from promotion_uses
    where club_id = ${clubId} and festival_id = ${festivalId}
  )`;
}
