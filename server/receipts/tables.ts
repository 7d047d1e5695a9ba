import type { Receipt } from '@wimpel/domain/receipts/receipt';
import type { DepositReturn, ReceiptLine } from '@wimpel/domain/receipts/receiptContent';
import type { Stamped } from '@wimpel/domain/sync/records';
import type { FestivalColumns } from '../database/tables';

export const RECEIPT_FIELDS = [
  'id',
  'registerId',
  'number',
  'shiftId',
  'tableNo',
  'authorId',
  'createdAt',
  'totalCents',
  'tipCents',
  'cashGivenCents',
  'vatTotals',
  'paymentType',
  'promotionId',
  'voucherCode',
] as const satisfies (keyof Stamped<Receipt>)[];

export interface ReceiptTables {
  receipts: FestivalColumns &
    Pick<Stamped<Receipt>, (typeof RECEIPT_FIELDS)[number]> & { reversedReceiptId: string | null };
  receiptLines: FestivalColumns & ReceiptLine & { receiptId: string; createdAt: string };
  /** `count` is negative on a reversal. */
  depositReturns: FestivalColumns &
    DepositReturn & { receiptId: string; position: number; shiftId: string; createdAt: string };
}
