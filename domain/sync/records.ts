import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { compareStrings } from '../common/compareStrings';
import { fiscalSignatureSchema } from '../fiscal/fiscalSignature';
import { guestOrderCopySchema, type GuestOrderCopy } from '../guests/guestOrderCopy';
import {
  cancellationSchema,
  deliverySchema,
  deliveryUndoSchema,
  lineReplacementSchema,
  orderSchema,
  tableMoveSchema,
} from '../orders/orderRecords';
import { orderHoldSchema, orderReleaseSchema } from '../plans/holdRecords';
import { slipRecordSchema, slipResultSchema } from '../printing/slipRecords';
import { receiptSchema } from '../receipts/receipt';
import { reviewSchema } from '../review/reviewItem';
import { cashBookEntrySchema, shiftClosingSchema, shiftOpeningSchema } from '../shifts/shiftRecords';
import { stockMovementSchema } from '../stock/stockMovement';

export const recordSchema = z.discriminatedUnion('type', [
  orderSchema,
  guestOrderCopySchema,
  lineReplacementSchema,
  deliverySchema,
  deliveryUndoSchema,
  cancellationSchema,
  tableMoveSchema,
  orderHoldSchema,
  orderReleaseSchema,
  receiptSchema,
  shiftOpeningSchema,
  shiftClosingSchema,
  cashBookEntrySchema,
  reviewSchema,
  stockMovementSchema,
  slipRecordSchema,
  slipResultSchema,
  fiscalSignatureSchema,
]);

export type ImmutableRecord = z.infer<typeof recordSchema>;
export type RecordType = ImmutableRecord['type'];

/** What a record inherits from its operation. */
export interface RecordStamp {
  operationId: string;
  registerId: string;
  /** `null` if a node wrote the record. */
  authorId: string | null;
  createdAt: string;
  /** When the first node received it, or `null` while only the device holds it. */
  receivedAt: string | null;
}

export type Stamped<Body> = Body & RecordStamp;
export type StampedRecord = Stamped<Exclude<ImmutableRecord, GuestOrderCopy>>;

export function filterRecords<Item extends { type: RecordType }, Type extends RecordType>(
  records: readonly Item[],
  type: Type,
): Extract<Item, { type: Type }>[] {
  return records.filter((record): record is Extract<Item, { type: Type }> => record.type === type);
}

/** Sorts by time and id, which gives every device and node the same sequence. */
export function sortRecords<Item extends { id: string; createdAt: string }>(records: Item[]): Item[] {
  return [...records].sort(
    (left, right) => compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id),
  );
}

/** Returns the ids of the orders whose state depends on `record`. */
export function getOrderIds(record: ImmutableRecord): string[] {
  if (record.type === 'order') return [record.id];
  if (record.type === 'receipt') return uniq(record.lines.map((line) => line.orderId));
  return 'orderId' in record ? [record.orderId] : [];
}

/** All known records of one order. */
export interface OrderBundle {
  orderId: string;
  records: StampedRecord[];
}

export function groupIntoBundles(records: StampedRecord[]): OrderBundle[] {
  const bundles = new Map<string, OrderBundle>();
  for (const record of records) {
    for (const orderId of getOrderIds(record)) {
      const bundle = bundles.get(orderId) ?? { orderId, records: [] };
      bundle.records.push(record);
      bundles.set(orderId, bundle);
    }
  }
  return [...bundles.values()];
}
