import type { AdmittedOperation } from '@wimpel/domain/sync/admitOperations';
import { EMPTY_ACKNOWLEDGEMENT, type Acknowledgement } from '@wimpel/domain/sync/protocol';
import { sql } from 'kysely';
import { isAnyOf } from '../database/isAnyOf';
import type { FestivalScope } from '../database/tables';
import { upsertRows } from '../database/writeRows';
import type { RegisterRow } from './tables';

export type AcknowledgementsByRegister = Map<string, Acknowledgement>;

async function loadAcknowledgements(
  { db, clubId, festivalId }: FestivalScope,
  registerIds: string[],
): Promise<AcknowledgementsByRegister> {
  const rows = await db
    .selectFrom('registers')
    .select(['id', 'acknowledgedSequence as sequence', 'acknowledgedOperationId as operationId'])
    .where('clubId', '=', clubId)
    .where('festivalId', '=', festivalId)
    .where(isAnyOf('id', registerIds))
    .execute();
  return new Map(rows.map(({ id, ...acknowledgement }) => [id, acknowledgement]));
}

export async function getAcknowledgement(scope: FestivalScope, registerId: string): Promise<Acknowledgement> {
  return (await loadAcknowledgements(scope, [registerId])).get(registerId) ?? EMPTY_ACKNOWLEDGEMENT;
}

/** Moves the acknowledgement of each register in `operations` over the stored operations that follow it without a gap. */
export async function advanceRegisters(
  scope: FestivalScope,
  operations: AdmittedOperation[],
): Promise<AcknowledgementsByRegister> {
  const { db, clubId, festivalId } = scope;
  const deviceIdsByRegister = new Map(
    operations.flatMap(({ registerId, deviceId }) => (deviceId ? [[registerId, deviceId]] : [])),
  );
  const registerIds = [...deviceIdsByRegister.keys()];
  if (registerIds.length === 0) return new Map();

  const acknowledgements = await loadAcknowledgements(scope, registerIds);
  const getCurrent = (registerId: string): Acknowledgement => acknowledgements.get(registerId) ?? EMPTY_ACKNOWLEDGEMENT;
  const { rows: following } = await sql<{ registerId: string; sequence: number; operationId: string }>`
    select acknowledged.register_id, following.sequence, following.id as operation_id
    from unnest(${registerIds}::uuid[], ${registerIds.map((id) => getCurrent(id).sequence)}::integer[])
      as acknowledged (register_id, sequence)
    cross join lateral (
      select id, sequence from operations
      where register_id = acknowledged.register_id and sequence > acknowledged.sequence
        and club_id = ${clubId} and festival_id = ${festivalId}
      order by sequence
    ) as following
    order by following.sequence`.execute(db);

  for (const { registerId, sequence, operationId } of following) {
    if (sequence === getCurrent(registerId).sequence + 1) acknowledgements.set(registerId, { sequence, operationId });
  }
  const registerRows = [...deviceIdsByRegister].map(([id, deviceId]): RegisterRow => {
    const { sequence, operationId } = getCurrent(id);
    return { clubId, festivalId, id, deviceId, acknowledgedSequence: sequence, acknowledgedOperationId: operationId };
  });
  await upsertRows(db, 'registers', ['id', 'festivalId', 'clubId'], registerRows);
  return acknowledgements;
}
