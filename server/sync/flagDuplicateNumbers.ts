import type { AdmittedOperation } from '@wimpel/domain/sync/admitOperations';
import { filterRecords } from '@wimpel/domain/sync/records';
import { union } from 'es-toolkit';
import { sql } from 'kysely';
import type { FestivalScope } from '../database/tables';

/** The row `id` uses `number` of a register, on behalf of an operation. */
interface NumberUse {
  operationId: string;
  id: string;
  registerId: string;
  number: number;
}

/** Returns the ids of the operations that use a number which a stored row or an earlier use already has. */
async function findDuplicates(
  { db, clubId, festivalId }: FestivalScope,
  numberColumn: 'operations.sequence' | 'receipts.number',
  uses: NumberUse[],
): Promise<Set<string>> {
  if (uses.length === 0) return new Set();
  const table = sql.table(numberColumn === 'receipts.number' ? 'receipts' : 'operations');
  const { rows } = await sql<{ operationId: string }>`
    select "operationId" from json_to_recordset(${JSON.stringify(uses)})
      as uses ("operationId" uuid, id uuid, "registerId" uuid, number integer)
    cross join lateral (
      select from ${table}
      where register_id = uses."registerId" and ${sql.ref(numberColumn)} = uses.number and ${table}.id <> uses.id
        and club_id = ${clubId} and festival_id = ${festivalId}
      limit 1
    ) as stored`.execute(db);

  const duplicateIds = new Set(rows.map((row) => row.operationId));
  const usedKeys = new Set<string>();
  for (const { operationId, registerId, number } of uses) {
    const key = `${registerId}/${number}`;
    if (usedKeys.has(key)) duplicateIds.add(operationId);
    usedKeys.add(key);
  }
  return duplicateIds;
}

/** Flags operations that reuse a sequence or receipt number, as those of a cloned device do. */
export async function flagDuplicateNumbers(
  scope: FestivalScope,
  operations: AdmittedOperation[],
): Promise<AdmittedOperation[]> {
  const sequenceUses = operations.flatMap(({ id, registerId, sequence }) =>
    sequence === null ? [] : [{ operationId: id, id, registerId, number: sequence }],
  );
  const receiptNumberUses = operations.flatMap(({ id: operationId, registerId, records }) =>
    filterRecords(records, 'receipt').map(({ id, number }) => ({ operationId, id, registerId, number })),
  );
  const duplicateSequenceIds = await findDuplicates(scope, 'operations.sequence', sequenceUses);
  const duplicateReceiptIds = await findDuplicates(scope, 'receipts.number', receiptNumberUses);

  return operations.map((operation) => {
    let { flags } = operation;
    if (duplicateSequenceIds.has(operation.id)) flags = union(flags, ['duplicateSequence']);
    if (duplicateReceiptIds.has(operation.id)) flags = union(flags, ['duplicateReceiptNumber']);
    return { ...operation, flags };
  });
}
