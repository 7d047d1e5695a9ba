import type { AdmittedOperation } from '@wimpel/domain/sync/admitOperations';
import { filterRecords } from '@wimpel/domain/sync/records';
import { groupBy, union } from 'es-toolkit';
import { sql } from 'kysely';
import type { FestivalScope } from '../database/tables';
import { isDeviceOperation, type RegisterState } from './registerQueries';

/** The operation or receipt `id` uses `number` of a register. */
interface NumberUse {
  id: string;
  registerId: string;
  number: number;
}

interface NewNumberUse extends NumberUse {
  operationId: string;
}

function getKey({ registerId, number }: NumberUse): string {
  return `${registerId}/${number}`;
}

/** Returns the ids of the operations that use a number which another stored row or an earlier new use already has. */
function findDuplicates(newUses: NewNumberUse[], storedUses: NumberUse[]): Set<string> {
  const storedUsesByKey = groupBy(storedUses, getKey);
  const duplicateIds = new Set<string>();
  const newKeys = new Set<string>();
  for (const use of newUses) {
    const key = getKey(use);
    if (newKeys.has(key) || storedUsesByKey[key]?.some(({ id }) => id !== use.id)) duplicateIds.add(use.operationId);
    newKeys.add(key);
  }
  return duplicateIds;
}

function findDuplicateSequences(operations: AdmittedOperation[], registers: RegisterState[]): Set<string> {
  const newUses = operations
    .filter(isDeviceOperation)
    .map(({ id, registerId, sequence }) => ({ operationId: id, id, registerId, number: sequence }));
  const storedUses = registers.flatMap(({ registerId, storedOperations }) =>
    storedOperations.map(({ id, sequence }) => ({ id, registerId, number: sequence })),
  );
  return findDuplicates(newUses, storedUses);
}

async function findDuplicateReceiptNumbers(
  { db, clubId, festivalId }: FestivalScope,
  operations: AdmittedOperation[],
): Promise<Set<string>> {
  const newUses = operations.flatMap(({ id: operationId, registerId, records }) =>
    filterRecords(records, 'receipt').map(({ id, number }) => ({ operationId, id, registerId, number })),
  );
  if (newUses.length === 0) return new Set();
  const { rows: storedUses } = await sql<NumberUse>`
    select stored.* from json_to_recordset(${JSON.stringify(newUses)})
      as uses (id uuid, "registerId" uuid, number integer)
    cross join lateral (
      select id, register_id, number from receipts
      where register_id = uses."registerId" and number = uses.number and id <> uses.id
        and club_id = ${clubId} and festival_id = ${festivalId}
      limit 1
    ) as stored`.execute(db);
  return findDuplicates(newUses, storedUses);
}

/** Flags operations that reuse a sequence or receipt number, as those of a cloned device do. */
export async function flagDuplicateNumbers(
  scope: FestivalScope,
  operations: AdmittedOperation[],
  registers: RegisterState[],
): Promise<AdmittedOperation[]> {
  const duplicateSequenceIds = findDuplicateSequences(operations, registers);
  const duplicateReceiptIds = await findDuplicateReceiptNumbers(scope, operations);

  return operations.map((operation) => {
    let { flags } = operation;
    if (duplicateSequenceIds.has(operation.id)) flags = union(flags, ['duplicateSequence']);
    if (duplicateReceiptIds.has(operation.id)) flags = union(flags, ['duplicateReceiptNumber']);
    return { ...operation, flags };
  });
}
