import { getOriginalId } from '@wimpel/domain/receipts/reversedQuantities';
import { filterRecords } from '@wimpel/domain/sync/records';
import { encodeUsage, listVoucherUseChanges, type VoucherUseChange } from '@wimpel/domain/vouchers/voucherUses';
import { groupBy, range, sumBy } from 'es-toolkit';
import { upsertRows } from '../database/writeRows';
import { loadReceiptsWithReversals } from '../receipts/receiptQueries';
import type { Booking } from '../sync/Booking';
import { loadUseCounts } from './voucherQueries';

function applyChanges(useCounts: number[], changes: VoucherUseChange[]): number[] {
  const length = Math.max(useCounts.length, ...changes.map((change) => change.index + 1));
  const changesByIndex = groupBy(changes, (change) => change.index);
  return range(length).map(
    (index) => (useCounts[index] ?? 0) + sumBy(changesByIndex[index] ?? [], (change) => change.delta),
  );
}

export async function projectVoucherUses(booking: Booking): Promise<void> {
  const { db, clubId, festivalId, records } = booking;
  const receipts = filterRecords(records, 'receipt').filter((receipt) => receipt.promotionId !== null);
  if (receipts.length === 0) return;

  const relatedReceipts = await loadReceiptsWithReversals(booking, receipts.map(getOriginalId));
  const changesByPromotionId = groupBy(
    listVoucherUseChanges(receipts, relatedReceipts),
    (change) => change.promotionId,
  );
  const storedCounts = await loadUseCounts(booking, Object.keys(changesByPromotionId));
  const rows = Object.entries(changesByPromotionId).map(([promotionId, changes]) => {
    const useCounts = applyChanges(storedCounts.get(promotionId) ?? [], changes);
    return { clubId, festivalId, promotionId, useCounts, usage: encodeUsage(useCounts) };
  });
  await upsertRows(db, 'promotionUses', ['festivalId', 'promotionId', 'clubId'], rows);
}
