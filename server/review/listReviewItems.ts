import { compareStrings } from '@wimpel/domain/common/compareStrings';
import { MAX_REVIEW_ITEMS, type ReviewItem } from '@wimpel/domain/review/reviewItem';
import type { FestivalScope } from '../database/tables';
import { listOversoldStock } from '../stock/listOversoldStock';
import { listOverusedVouchers } from '../vouchers/listOverusedVouchers';
import { listConflicts, listFlaggedOperations, listRefusedOperations } from './reviewSources';

/** A source needs `reviewedKeys` only if it limits its result. Reviewed items are removed in any case. */
type ReviewSource = (scope: FestivalScope, reviewedKeys: string[]) => Promise<ReviewItem[]>;

const REVIEW_SOURCES: ReviewSource[] = [
  listConflicts,
  listOverusedVouchers,
  listOversoldStock,
  listFlaggedOperations,
  listRefusedOperations,
];

/** Returns the newest items that nobody has reviewed. */
export async function listReviewItems(scope: FestivalScope): Promise<ReviewItem[]> {
  const { db, clubId, festivalId } = scope;
  const reviews = await db
    .selectFrom('reviews')
    .select('itemKey')
    .where((builder) => builder.and({ clubId, festivalId }))
    .execute();
  const reviewedKeys = new Set(reviews.map((review) => review.itemKey));

  const items: ReviewItem[] = [];
  for (const listItems of REVIEW_SOURCES) items.push(...(await listItems(scope, [...reviewedKeys])));
  return items
    .filter((item) => !reviewedKeys.has(item.key))
    .sort((left, right) => compareStrings(right.occurredAt, left.occurredAt) || compareStrings(left.key, right.key))
    .slice(0, MAX_REVIEW_ITEMS);
}
