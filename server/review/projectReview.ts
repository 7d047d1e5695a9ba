import { getOriginalId } from '@wimpel/domain/receipts/reversedQuantities';
import { detectExcessRefund, detectOrderConflicts } from '@wimpel/domain/review/detectConflicts';
import type { ReviewItem } from '@wimpel/domain/review/reviewItem';
import { filterRecords } from '@wimpel/domain/sync/records';
import { keyBy, pick } from 'es-toolkit';
import { isAnyOf } from '../database/isAnyOf';
import { insertRows } from '../database/writeRows';
import { loadReceiptsWithReversals } from '../receipts/receiptQueries';
import type { Booking } from '../sync/Booking';

/** Returns the current conflicts of each order and receipt that the booking touches. */
async function detectConflicts(booking: Booking): Promise<Map<string, ReviewItem[]>> {
  const itemsBySubjectId = new Map<string, ReviewItem[]>();
  const bundlesByOrderId = keyBy(booking.bundles, (bundle) => bundle.orderId);
  for (const state of booking.orders) {
    itemsBySubjectId.set(state.order.id, detectOrderConflicts(state, bundlesByOrderId[state.order.id]?.records ?? []));
  }

  const receipts = await loadReceiptsWithReversals(
    booking,
    filterRecords(booking.records, 'receipt').map(getOriginalId),
  );
  for (const original of receipts.filter((receipt) => !receipt.reversal)) {
    itemsBySubjectId.set(original.id, detectExcessRefund(original, receipts));
  }
  return itemsBySubjectId;
}

export async function projectReview(booking: Booking): Promise<void> {
  const { db, clubId, festivalId, records, newOrderIds } = booking;
  const reviewRows = filterRecords(records, 'review').map((review) => ({
    clubId,
    festivalId,
    ...pick(review, ['id', 'itemKey', 'authorId', 'createdAt']),
  }));
  await insertRows(db, 'reviews', reviewRows);

  const itemsBySubjectId = await detectConflicts(booking);
  const conflictRows = [...itemsBySubjectId].flatMap(([subjectId, items]) =>
    items.map((item) => ({ clubId, festivalId, subjectId, key: item.key, occurredAt: item.occurredAt, item })),
  );
  const knownSubjectIds = [...itemsBySubjectId.keys()].filter((id) => !newOrderIds.has(id));
  if (knownSubjectIds.length > 0) {
    await db
      .deleteFrom('conflicts')
      .where((builder) => builder.and({ clubId, festivalId }))
      .where(isAnyOf('subjectId', knownSubjectIds))
      .execute();
  }
  await insertRows(db, 'conflicts', conflictRows);
}
