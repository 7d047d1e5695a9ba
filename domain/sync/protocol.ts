import { z } from 'zod';
import { LIMITS } from '../common/limits';
import { idSchema } from '../common/schemas';
import type { KnownNode } from '../nodes/nodes';
import type { Setting } from '../settings/setting';
import { operationKeySchema, type OperationFlag, type Refusal } from './operation';
import type { OrderBundle } from './records';
import type { FestivalTotals } from './totals';

/** The envelope only. `admitOperations` validates the content of each operation. */
export const pushRequestSchema = z.object({
  festivalId: idSchema,
  registerId: idSchema,
  deviceId: idSchema,
  operations: z.array(operationKeySchema.loose()).max(LIMITS.operationsPerPush),
});

export const pullQuerySchema = z.object({
  festivalId: idSchema,
  since: z.string().max(300).optional(),
  registerId: idSchema.optional(),
  deviceId: idSchema.optional(),
});

export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;

/** The last operation of the gapless run, from sequence 1, that a node holds for a register. */
export interface Acknowledgement {
  sequence: number;
  operationId: string | null;
}

export const EMPTY_ACKNOWLEDGEMENT: Acknowledgement = { sequence: 0, operationId: null };

export interface OperationResult {
  operationId: string;
  /** The node held the operation before this push. */
  isKnown: boolean;
  refusal: Refusal | null;
  flags: OperationFlag[];
  /** Set if this push booked an order of the operation beyond the free limit. */
  isOverLimit?: true;
}

export interface PushResponse {
  acknowledged: Acknowledgement;
  results: OperationResult[];
}

export interface PullResponse {
  /** Opaque. The `since` of the next pull. */
  cursor: string;
  /** The club version that `cursor` stands for. Events up to this version are already included. */
  version: number;
  hasMore: boolean;
  nodeTime: string;
  /** The club's nodes, starting with the one that answered. */
  nodes: KnownNode[];
  acknowledged: Acknowledgement;
  settings: Setting[];
  orders: OrderBundle[];
  /** `null` if nothing changed or more pages follow. */
  totals: FestivalTotals | null;
}

/** Returns the HTTP status of a push. With each of them the body is a `PushResponse`. */
export function getPushStatus(results: OperationResult[]): 200 | 402 | 403 | 409 | 422 {
  if (results.length > 0 && results.every((result) => result.isKnown)) return 409;
  const refusal = results.find((result) => result.refusal && !result.isKnown)?.refusal;
  if (!refusal) return results.some((result) => result.isOverLimit) ? 402 : 200;
  return refusal.code === 'invalidInput' ? 422 : 403;
}
