import { sumBy } from 'es-toolkit';
import { RuleError } from '../common/RuleError';
import { normalizeShortCode } from '../common/shortCodes';
import type { OrderState } from '../orders/orderState';
import type { SettingsIndex } from '../settings/settingsIndex';
import type { Operation } from '../sync/operation';
import { filterRecords } from '../sync/records';
import type { FestivalTotals } from '../sync/totals';
import { isVoucherBatch, type Voucher } from './promotion';
import { isCodeUsed, listVoucherUseChanges, type VoucherUseChange } from './voucherUses';

/** The part of a device's state that decides whether a code is valid. */
interface VoucherSources {
  settings: Pick<SettingsIndex, 'promotion'>;
  totals: FestivalTotals;
  queue: Operation[];
  orders: OrderState[];
}

function countKnownUses({ promotion, index }: Voucher, { totals, queue, orders }: VoucherSources): number {
  const sumChanges = (changes: VoucherUseChange[]): number =>
    sumBy(changes, (change) => (change.promotionId === promotion.id && change.index === index ? change.delta : 0));
  const usage = totals.usageByPromotionId[promotion.id];
  const pulledCount = isVoucherBatch(promotion) ? Number(isCodeUsed(usage, index)) : (usage?.useCount ?? 0);
  const queuedReceipts = queue.flatMap((operation) => filterRecords(operation.records, 'receipt'));
  const cachedReceipts = orders.flatMap((order) => order.receipts);

  // Between a push and the next pull, a use is in neither the queue nor the totals, but its order is cached.
  return Math.max(
    pulledCount + sumChanges(listVoucherUseChanges(queuedReceipts, cachedReceipts)),
    sumChanges(listVoucherUseChanges(cachedReceipts, [])),
  );
}

/** Returns the voucher for a scanned or typed code. Throws if it is unknown, switched off or used up. */
export function getRedeemableVoucher(text: string, sources: VoucherSources): Voucher {
  const code = normalizeShortCode(text);
  const matches = Object.values(sources.settings.promotion).filter(
    ({ isArchived, codes }) => !isArchived && codes.includes(code),
  );
  if (matches.length === 0) throw new RuleError('voucherUnknown', 'no promotion has the code');

  const promotion = matches.find(({ isActive }) => isActive);
  if (!promotion) throw new RuleError('voucherInactive', `the promotion of code ${code} is not active`);

  const voucher = { promotion, code, index: promotion.codes.indexOf(code) };
  if (promotion.maxUses !== null && countKnownUses(voucher, sources) >= promotion.maxUses) {
    throw new RuleError('voucherUsedUp', `code ${code} has reached maxUses (${promotion.maxUses})`);
  }
  return voucher;
}
