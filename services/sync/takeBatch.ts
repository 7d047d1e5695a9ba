import { LIMITS } from '@wimpel/domain/common/limits';
import type { Operation } from '@wimpel/domain/sync/operation';

/** Well below both the push limit and the largest value that Android can read back. */
export const MAX_BATCH_BYTES = LIMITS.pushBytes / 2;

export function getByteLength(operation: Operation): number {
  return new TextEncoder().encode(JSON.stringify(operation)).length;
}

/** Returns the longest prefix of `operations` that fits into one push or one storage chunk. */
export function takeBatch(operations: Operation[]): Operation[] {
  const batch: Operation[] = [];
  let byteLength = 0;
  for (const operation of operations.slice(0, LIMITS.operationsPerPush)) {
    byteLength += getByteLength(operation);
    if (byteLength > MAX_BATCH_BYTES && batch.length > 0) break;
    batch.push(operation);
  }
  return batch;
}
