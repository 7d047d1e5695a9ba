import { RuleError } from '@wimpel/domain/common/RuleError';
import { checkOperation, type OperationContext } from '@wimpel/domain/sync/checkOperation';
import { operationSchema, type Operation } from '@wimpel/domain/sync/operation';
import { getByteLength, MAX_BATCH_BYTES } from './takeBatch';

/** Returns the normalized operation. Throws a `RuleError` for anything that a node would refuse. */
export function createOperation(draft: Operation, context: OperationContext): Operation {
  const parsed = operationSchema.safeParse(draft);
  if (!parsed.success) throw new RuleError('invalidInput', parsed.error.message);

  const { refusal } = checkOperation(parsed.data, context);
  if (refusal) throw new RuleError(refusal.code, refusal.message);
  if (getByteLength(parsed.data) > MAX_BATCH_BYTES) {
    throw new RuleError('payloadTooLarge', `operation exceeds ${MAX_BATCH_BYTES} bytes`);
  }
  return parsed.data;
}
