import { MAX_REVIEW_ITEMS, type ReviewItem } from '@wimpel/domain/review/reviewItem';
import { compact } from 'es-toolkit';
import type { FestivalScope } from '../database/tables';
import { listFestivalSettings } from '../settings/settingQueries';
import { loadUseCounts } from './voucherQueries';

/** Compares the projected use counts with `maxUses` on reading, because a promotion can arrive after its uses. */
export async function listOverusedVouchers(scope: FestivalScope, reviewedKeys: string[]): Promise<ReviewItem[]> {
  const { db, clubId, festivalId } = scope;
  const promotions = await listFestivalSettings(scope, 'promotion');
  const countsByPromotionId = await loadUseCounts(
    scope,
    promotions.map((promotion) => promotion.id),
  );
  const overuses = promotions.flatMap(({ id: promotionId, codes, maxUses }) =>
    codes.flatMap((code, index) => {
      const useCount = countsByPromotionId.get(promotionId)?.[index] ?? 0;
      if (maxUses === null || useCount <= maxUses) return [];
      return [{ key: `overusedVoucher/${promotionId}/${index}/${useCount}`, promotionId, code, useCount, maxUses }];
    }),
  );

  const items: ReviewItem[] = [];
  for (const overuse of overuses.filter(({ key }) => !reviewedKeys.includes(key)).slice(0, MAX_REVIEW_ITEMS)) {
    const lastUse = await db
      .selectFrom('receipts')
      .select(['id', 'authorId', 'createdAt'])
      .where((builder) =>
        builder.and({ clubId, festivalId, promotionId: overuse.promotionId, voucherCode: overuse.code }),
      )
      .where('reversedReceiptId', 'is', null)
      .orderBy('createdAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (!lastUse) continue;
    items.push({
      ...overuse,
      kind: 'overusedVoucher',
      receiptId: lastUse.id,
      occurredAt: lastUse.createdAt,
      userIds: compact([lastUse.authorId]),
    });
  }
  return items;
}
