import { z } from 'zod';
import { roleSchema } from '../accounts/permissions';
import { LIMITS } from '../common/limits';
import { counterSchema, idSchema, timestampSchema } from '../common/schemas';
import { restoreGuestOrder } from '../guests/guestOrderCopy';
import { recordSchema, type ImmutableRecord, type StampedRecord } from './records';

/** The fields that a node needs in order to store even an invalid operation. */
export const operationKeySchema = z.object({ id: idSchema, sequence: counterSchema });

/** One user action. Its records are booked together or not at all. */
export const operationSchema = operationKeySchema.extend({
  authorId: idSchema,
  createdAt: timestampSchema,
  /** The author's roles and the festival version that the device knew when it wrote the operation. */
  knownRoles: z.array(roleSchema).max(roleSchema.options.length),
  knownFestivalUpdatedAt: timestampSchema,
  records: z.array(recordSchema).min(1).max(LIMITS.recordsPerOperation),
});

export const MAX_REFUSAL_LENGTH = 1000;

export const refusalSchema = z.object({
  code: z.enum(['invalidInput', 'forbidden', 'moduleDisabled', 'festivalClosed']),
  message: z.string().max(MAX_REFUSAL_LENGTH),
});

/** Reasons for which a booked operation needs a person's review. */
export const operationFlagSchema = z.enum([
  'roleRevoked',
  'moduleDisabled',
  'festivalClosed',
  'uploadedByOtherUser',
  'implausibleClock',
  'duplicateSequence',
  'duplicateReceiptNumber',
]);

export type Operation = z.infer<typeof operationSchema>;
export type Refusal = z.infer<typeof refusalSchema>;
export type OperationFlag = z.infer<typeof operationFlagSchema>;

interface StampSource {
  id: string;
  authorId: string | null;
  createdAt: string;
  records: ImmutableRecord[];
}

export function stampRecords(operation: StampSource, registerId: string, receivedAt: string | null): StampedRecord[] {
  const { id: operationId, authorId, createdAt } = operation;
  const stamp = { operationId, registerId, authorId, createdAt, receivedAt };
  return operation.records.map((record) =>
    // Not a spread, because V8 is many times slower at adding properties after one.
    record.type === 'guestOrderCopy' ? restoreGuestOrder(record) : Object.assign({}, record, stamp),
  );
}
