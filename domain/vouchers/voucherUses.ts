import { chunk, sum, uniqBy } from 'es-toolkit';
import type { Receipt } from '../receipts/receipt';
import { sumDiscounts } from '../receipts/receiptContent';
import { findReversals } from '../receipts/reversedQuantities';

const BITS_PER_DIGIT = 4;

/** A promotion's uses as each pull carries them. */
export interface PromotionUsage {
  /** Summed over all codes. */
  useCount: number;
  /** One bit per code as hexadecimal digits, so that 500 codes take 125 bytes. */
  usedCodeBitmap: string;
}

export interface VoucherUseChange {
  promotionId: string;
  index: number;
  delta: number;
}

/** `useCounts` has one element per code index. */
export function encodeUsage(useCounts: number[]): PromotionUsage {
  const digits = chunk(useCounts, BITS_PER_DIGIT).map((counts) =>
    sum(counts.map((count, bit) => (count > 0 ? 1 << bit : 0))).toString(16),
  );
  return { useCount: sum(useCounts), usedCodeBitmap: digits.join('') };
}

export function isCodeUsed(usage: PromotionUsage | undefined, index: number): boolean {
  const digit = usage?.usedCodeBitmap[Math.floor(index / BITS_PER_DIGIT)] ?? '0';
  return (parseInt(digit, 16) & (1 << (index % BITS_PER_DIGIT))) !== 0;
}

/** A receipt uses its voucher until reversals have taken back the whole discount. */
function countUses(original: Receipt, receipts: Receipt[]): number {
  if (!receipts.includes(original)) return 0;
  const lines = [original, ...findReversals(original, receipts)].flatMap((receipt) => receipt.lines);
  return sumDiscounts(lines) > 0 ? 1 : 0;
}

/**
 * Returns how `newReceipts` change the use counts. `relatedReceipts` holds their originals and the other
 * reversals of those. The changes add up to the same counts for any arrival order.
 */
export function listVoucherUseChanges(newReceipts: Receipt[], relatedReceipts: Receipt[]): VoucherUseChange[] {
  const newIds = new Set(newReceipts.map((receipt) => receipt.id));
  const after = uniqBy([...newReceipts, ...relatedReceipts], (receipt) => receipt.id);
  const before = after.filter((receipt) => !newIds.has(receipt.id));

  return after.flatMap((receipt) => {
    const { promotionId, voucherIndex: index, reversal } = receipt;
    if (reversal || promotionId === null || index === null) return [];
    const delta = countUses(receipt, after) - countUses(receipt, before);
    return delta === 0 ? [] : [{ promotionId, index, delta }];
  });
}
