import { z } from 'zod';
import type { GrantScope } from '../accounts/permissions';
import { counterSchema, idSchema, timestampSchema } from '../common/schemas';
import { DAY_MS, MINUTE_MS, toTimestamp } from '../common/time';
import type { Festival } from '../festivals/festival';
import { checkOperation } from './checkOperation';
import {
  MAX_REFUSAL_LENGTH,
  operationFlagSchema,
  operationSchema,
  refusalSchema,
  type Operation,
  type OperationFlag,
  type Refusal,
} from './operation';
import type { PushRequest } from './protocol';
import { recordSchema, type ImmutableRecord } from './records';

const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;
const MAX_QUEUE_AGE_MS = 30 * DAY_MS;

/** An operation as nodes store and replicate it, with the decision of the first node that received it. */
export interface AdmittedOperation {
  id: string;
  festivalId: string;
  /** The node's id if a node wrote the operation. `sequence`, `deviceId` and `uploadedBy` are then `null`. */
  registerId: string;
  sequence: number | null;
  deviceId: string | null;
  authorId: string | null;
  uploadedBy: string | null;
  createdAt: string;
  receivedAt: string;
  /** Empty if refused. */
  records: ImmutableRecord[];
  flags: OperationFlag[];
  refusal: Refusal | null;
  /** If refused: the operation as the device sent it, as JSON text. */
  refusedBody: string | null;
}

export const admittedOperationSchema: z.ZodType<AdmittedOperation> = z
  .object({
    id: idSchema,
    festivalId: idSchema,
    registerId: idSchema,
    sequence: counterSchema.nullable(),
    deviceId: idSchema.nullable(),
    authorId: idSchema.nullable(),
    uploadedBy: idSchema.nullable(),
    createdAt: timestampSchema,
    receivedAt: timestampSchema,
    records: z.array(recordSchema),
    flags: z.array(operationFlagSchema),
    refusal: refusalSchema.nullable(),
    refusedBody: z.string().nullable(),
  })
  .refine(({ refusal, records }) => refusal === null || records.length === 0, 'a refused operation has no records');

export interface AdmissionContext {
  festival: Festival;
  uploadedBy: string;
  getGrants: (userId: string) => GrantScope[];
  nowMs: number;
}

type Decision = Pick<AdmittedOperation, 'authorId' | 'createdAt' | 'records' | 'flags' | 'refusal'>;

function getUploadFlags(operation: Operation, { uploadedBy, nowMs }: AdmissionContext): OperationFlag[] {
  const flags: OperationFlag[] = [];
  const ageMs = nowMs - Date.parse(operation.createdAt);
  if (operation.authorId !== uploadedBy) flags.push('uploadedByOtherUser');
  if (ageMs < -MAX_CLOCK_LEAD_MS || ageMs > MAX_QUEUE_AGE_MS) flags.push('implausibleClock');
  return flags;
}

function decideOperation(body: unknown, context: AdmissionContext): Decision {
  const parsed = operationSchema.safeParse(body);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    const message = `${issue?.path.join('.')}: ${issue?.message}`.slice(0, MAX_REFUSAL_LENGTH);
    const refusal: Refusal = { code: 'invalidInput', message };
    return { authorId: null, createdAt: toTimestamp(context.nowMs), records: [], flags: [], refusal };
  }

  const { authorId, createdAt, records } = parsed.data;
  const { refusal, flags } = checkOperation(parsed.data, {
    festival: context.festival,
    authorGrants: context.getGrants(authorId),
  });
  if (refusal) return { authorId, createdAt, records: [], flags: [], refusal };
  return { authorId, createdAt, records, flags: [...flags, ...getUploadFlags(parsed.data, context)], refusal };
}

/** Validates and checks each operation of a push on its own, so that a bad one never blocks the queue. */
export function admitOperations(push: PushRequest, context: AdmissionContext): AdmittedOperation[] {
  return push.operations.map((body) => {
    const decision = decideOperation(body, context);
    return {
      id: body.id,
      festivalId: push.festivalId,
      registerId: push.registerId,
      sequence: body.sequence,
      deviceId: push.deviceId,
      uploadedBy: context.uploadedBy,
      receivedAt: toTimestamp(context.nowMs),
      refusedBody: decision.refusal ? JSON.stringify(body) : null,
      ...decision,
    };
  });
}
