import type { AdmittedOperation } from '@wimpel/domain/sync/admitOperations';
import { EMPTY_ACKNOWLEDGEMENT, type Acknowledgement } from '@wimpel/domain/sync/protocol';
import { groupBy, minBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { PREPARED } from '../database/preparedStatements';
import type { FestivalScope } from '../database/tables';

export interface DeviceOperation extends AdmittedOperation {
  deviceId: string;
  sequence: number;
}

export interface RegisterState {
  registerId: string;
  acknowledged: Acknowledgement;
  /** From the first unacknowledged sequence or the first new one, whichever is lower. */
  storedOperations: Pick<DeviceOperation, 'id' | 'sequence'>[];
  newOperations: DeviceOperation[];
}

/** False for the operations that a node writes. */
export function isDeviceOperation(operation: AdmittedOperation): operation is DeviceOperation {
  return operation.deviceId !== null && operation.sequence !== null;
}

export async function getAcknowledgement(
  { db, clubId, festivalId }: FestivalScope,
  registerId: string,
): Promise<Acknowledgement> {
  const acknowledgement = await db
    .selectFrom('registers')
    .select(['acknowledgedSequence as sequence', 'acknowledgedOperationId as operationId'])
    .where((builder) => builder.and({ clubId, festivalId, id: registerId }))
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  return acknowledgement ?? EMPTY_ACKNOWLEDGEMENT;
}

/** Returns the state of each register in `operations`, before `newOperations` are stored. */
export async function loadRegisterStates(
  { db, clubId, festivalId }: FestivalScope,
  operations: AdmittedOperation[],
  newOperations: AdmittedOperation[],
): Promise<RegisterState[]> {
  const registerIds = uniq(operations.filter(isDeviceOperation).map((operation) => operation.registerId));
  if (registerIds.length === 0) return [];
  const newByRegister = groupBy(newOperations.filter(isDeviceOperation), (operation) => operation.registerId);
  const firstNewSequences = registerIds.map(
    (id) => minBy(newByRegister[id] ?? [], (operation) => operation.sequence)?.sequence ?? null,
  );

  const { rows } = await sql<Omit<RegisterState, 'newOperations'>>`
    select requested.id as register_id,
      json_build_object('sequence', coalesce(acknowledged_sequence, 0), 'operationId', acknowledged_operation_id)
        as acknowledged,
      (select coalesce(json_agg(json_build_object('id', id, 'sequence', sequence)), '[]') from operations
        where register_id = requested.id and sequence >= least(coalesce(acknowledged_sequence, 0) + 1, first_new_sequence)
          and club_id = ${clubId} and festival_id = ${festivalId}) as stored_operations
    from unnest(${registerIds}::uuid[], ${firstNewSequences}::integer[]) as requested (id, first_new_sequence)
    left join registers on registers.id = requested.id and club_id = ${clubId} and festival_id = ${festivalId}
  `.execute(db);
  return rows.map((row) => ({ ...row, newOperations: newByRegister[row.registerId] ?? [] }));
}
