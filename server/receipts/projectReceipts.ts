import { filterRecords } from '@wimpel/domain/sync/records';
import { pick } from 'es-toolkit';
import { buildInsert } from '../database/rowWrites';
import { executeWrites } from '../database/writeRows';
import type { Booking } from '../sync/Booking';
import { RECEIPT_FIELDS } from './tables';

export async function projectReceipts({ db, clubId, festivalId, records }: Booking): Promise<void> {
  const receipts = filterRecords(records, 'receipt');
  const receiptRows = receipts.map((receipt) => ({
    clubId,
    festivalId,
    ...pick(receipt, RECEIPT_FIELDS),
    reversedReceiptId: receipt.reversal?.receiptId ?? null,
  }));
  const lineRows = receipts.flatMap(({ id, createdAt, lines }) =>
    lines.map((line) => ({ clubId, festivalId, receiptId: id, createdAt, ...line })),
  );

  const depositRows = receipts.flatMap(({ id, shiftId, createdAt, depositReturns }) =>
    depositReturns.map((fields, position) => ({
      clubId,
      festivalId,
      receiptId: id,
      position,
      shiftId,
      createdAt,
      ...fields,
    })),
  );
  await executeWrites(db, [
    buildInsert('receipts', receiptRows),
    buildInsert('receiptLines', lineRows),
    buildInsert('depositReturns', depositRows),
  ]);
}
