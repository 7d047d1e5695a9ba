import { uniq } from 'es-toolkit';
import type { Club } from '../accounts/accountSettings';
import { RuleError } from '../common/RuleError';
import type { Menu } from '../menu/buildMenu';
import type { RegisterContext } from '../registers/registerState';
import { addMovement, calculateDepositBalance, EMPTY_SHIFT_TOTALS, isCashMovement } from '../shifts/shiftTotals';
import type { Operation } from '../sync/operation';
import type { ImmutableRecord } from '../sync/records';
import type { FestivalTotals } from '../sync/totals';
import { issueReceipt } from './issueReceipt';
import { sellerSchema, type DepositReturn } from './receiptContent';

/** A deposit value that guests can return. The VAT rate is part of it, because a return lowers revenue at that rate. */
export interface DepositOption extends Omit<DepositReturn, 'count'> {
  articleNames: string[];
}

/** Includes archived and inactive articles, because their glasses still come back. */
export function listDepositOptions(menu: Menu): DepositOption[] {
  const options = new Map<string, DepositOption>();
  for (const { depositCents, article } of Object.values(menu.itemsById)) {
    if (depositCents === 0) continue;
    for (const vatRate of uniq([article.vatRate, article.takeAwayVatRate])) {
      const key = `${depositCents}/${vatRate}`;
      const articleNames = uniq([...(options.get(key)?.articleNames ?? []), article.name]);
      options.set(key, { depositCents, vatRate, articleNames });
    }
  }
  return [...options.values()].sort((left, right) => right.depositCents - left.depositCents);
}

/** Returns the records of a receipt that only pays out deposit. */
export function createDepositReturn(
  club: Club,
  depositReturns: DepositReturn[],
  context: RegisterContext,
): ImmutableRecord[] {
  if (depositReturns.length === 0) throw new RuleError('invalidInput', 'depositReturns is empty');
  return issueReceipt(
    {
      seller: sellerSchema.parse(club),
      tableNo: null,
      firstOrderAt: null,
      lines: [],
      depositReturns,
      tipCents: 0,
      cashGivenCents: null,
      promotionId: null,
      voucherCode: null,
      voucherIndex: null,
      reversal: null,
    },
    context,
  );
}

/** Returns the deposit that the festival's guests have paid and not got back, including this device's queue. */
export function calculateDepositOutstanding({ totals, queue }: { totals: FestivalTotals; queue: Operation[] }): number {
  const queuedTotals = queue
    .flatMap((operation) => operation.records)
    .filter(isCashMovement)
    .reduce(addMovement, EMPTY_SHIFT_TOTALS);
  return totals.depositOutstandingCents + calculateDepositBalance(queuedTotals);
}
