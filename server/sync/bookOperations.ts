import type { AdmittedOperation } from '@wimpel/domain/sync/admitOperations';
import { stampRecords } from '@wimpel/domain/sync/operation';
import type { OperationResult } from '@wimpel/domain/sync/protocol';
import { filterRecords, getOrderIds, type StampedRecord } from '@wimpel/domain/sync/records';
import { union, uniq, uniqBy } from 'es-toolkit';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { isAnyOf } from '../database/isAnyOf';
import { buildUpsert } from '../database/rowWrites';
import { decideHolds } from '../plans/decideHolds';
import { advanceRegisters, buildRegisterWrite, type AcknowledgementsByRegister } from './advanceRegisters';
import { bookRecords } from './bookRecords';
import { createNodeOperation } from './createNodeOperation';
import { flagDuplicateNumbers } from './flagDuplicateNumbers';
import { loadRegisterStates } from './registerQueries';

export interface BookingOutcome {
  resultsById: Map<string, OperationResult>;
  acknowledgements: AcknowledgementsByRegister;
}

async function loadKnownResults(
  { db, clubId }: FestivalWrite,
  operations: AdmittedOperation[],
): Promise<Map<string, OperationResult>> {
  const rows = await db
    .selectFrom('operations')
    .select(['id as operationId', 'refusal', 'flags'])
    .where('clubId', '=', clubId)
    .where(
      isAnyOf(
        'id',
        operations.map((operation) => operation.id),
      ),
    )
    .execute();
  return new Map(rows.map((row) => [row.operationId, { ...row, isKnown: true }]));
}

/** After a failover both nodes have admitted the same operation. It needs a review if either of them flagged it. */
async function mergeFlags(
  write: FestivalWrite,
  operations: AdmittedOperation[],
  resultsById: Map<string, OperationResult>,
): Promise<void> {
  const { db, clubId, festivalId } = write;
  for (const { id, flags: peerFlags } of operations) {
    const storedFlags = resultsById.get(id)?.flags ?? [];
    if (peerFlags.every((flag) => storedFlags.includes(flag))) continue;
    await db
      .updateTable('operations')
      .set({ flags: union(storedFlags, peerFlags) })
      .where('clubId', '=', clubId)
      .where('id', '=', id)
      .execute();
    write.logChange({ festivalId, entityType: 'operation', entityId: id, orderIds: [] });
  }
}

function listStampedRecords(operations: AdmittedOperation[]): StampedRecord[] {
  return operations.flatMap((operation) => stampRecords(operation, operation.registerId, operation.receivedAt));
}

/** Merges operations of one festival by id. Pushes, replication and the node's own writes all end here. */
export async function bookOperations(write: FestivalWrite, operations: AdmittedOperation[]): Promise<BookingOutcome> {
  const { clubId, festivalId } = write;
  const resultsById = await loadKnownResults(write, operations);
  const candidates = uniqBy(operations, (operation) => operation.id).filter((operation) => {
    const known = resultsById.get(operation.id);
    const wasAcceptedByOtherNode = write.sourceNodeId !== null && operation.refusal === null;
    return !known || (known.refusal !== null && wasAcceptedByOtherNode);
  });

  const registers = await loadRegisterStates(write, operations, candidates);
  const newOperations = await flagDuplicateNumbers(write, candidates, registers);
  const holdRecords = await decideHolds(write, listStampedRecords(newOperations));
  const overLimitIds = new Set(filterRecords(holdRecords, 'orderHold').map((hold) => hold.orderId));
  // First in the log, so that the other node never receives an order before its hold.
  if (holdRecords.length > 0) newOperations.unshift(createNodeOperation(write, holdRecords));

  for (const { id, records, refusal, flags } of newOperations) {
    write.logChange({
      festivalId,
      entityType: 'operation',
      entityId: id,
      orderIds: uniq(records.flatMap(getOrderIds)),
    });
    const isOverLimit = records.some((record) => overLimitIds.has(record.id));
    resultsById.set(id, { operationId: id, isKnown: false, refusal, flags, ...(isOverLimit && { isOverLimit }) });
  }

  const acknowledgements = advanceRegisters(registers);
  const operationRows = newOperations.map((operation) => ({ clubId, ...operation, festivalId }));
  await bookRecords(write, listStampedRecords(newOperations), [
    buildUpsert('operations', ['id', 'clubId'], operationRows),
    buildRegisterWrite(write, operations, acknowledgements),
  ]);
  if (write.sourceNodeId !== null) await mergeFlags(write, operations, resultsById);
  return { resultsById, acknowledgements };
}
