import { LIMITS } from '../common/limits';
import { RuleError } from '../common/RuleError';
import { calculateChange } from '../money/calculateChange';
import { ensureOpenShift, type RegisterContext } from '../registers/registerState';
import type { ImmutableRecord } from '../sync/records';
import { calculateReceiptTotals } from './calculateReceiptTotals';
import type { Receipt } from './receipt';

type CalculatedField = 'type' | 'id' | 'number' | 'shiftId' | 'totalCents' | 'vatTotals' | 'paymentType';

export interface ReceiptDraft extends Omit<Receipt, CalculatedField | 'cashGivenCents'> {
  /** `null` means the exact amount. */
  cashGivenCents: number | null;
}

/** Totals and numbers a receipt. The records start with a shift opening if the register has no open shift. */
export function issueReceipt(draft: ReceiptDraft, context: RegisterContext): ImmutableRecord[] {
  const { totalCents, vatTotals } = calculateReceiptTotals(draft);
  if (draft.lines.length > LIMITS.linesPerReceipt) {
    throw new RuleError('tooManyReceiptLines', `line count (${draft.lines.length}) exceeds ${LIMITS.linesPerReceipt}`);
  }
  if (Math.abs(totalCents + draft.tipCents) > LIMITS.amountCents) {
    throw new RuleError('amountTooLarge', `totalCents (${totalCents}) plus tipCents exceeds ${LIMITS.amountCents}`);
  }

  const { shiftId, records } = ensureOpenShift(context);
  const isCoveredByVoucher =
    draft.promotionId !== null && calculateReceiptTotals({ ...draft, depositReturns: [] }).totalCents === 0;
  const receipt: Receipt = {
    ...draft,
    type: 'receipt',
    id: context.createId(),
    number: context.register.lastReceiptNumber + 1,
    shiftId,
    totalCents,
    vatTotals,
    cashGivenCents: draft.cashGivenCents ?? totalCents + draft.tipCents,
    paymentType: isCoveredByVoucher ? 'voucher' : 'cash',
  };
  // Throws if the cash does not cover the receipt.
  calculateChange(receipt);
  return [...records, receipt];
}
