import { filterRecords } from '@wimpel/domain/sync/records';
import { pick } from 'es-toolkit';
import { buildInsert, type RowWrite } from '../database/rowWrites';
import type { Booking } from '../sync/Booking';
import { RECEIPT_FIELDS } from './tables';

export function buildReceiptWrites({ clubId, festivalId, records }: Booking): RowWrite[] {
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
  return [
    buildInsert('receipts', receiptRows),
    buildInsert('receiptLines', lineRows),
    buildInsert('depositReturns', depositRows),
  ];
}
