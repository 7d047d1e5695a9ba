import type { AdmittedOperation } from '@wimpel/domain/sync/admitOperations';
import { EMPTY_ACKNOWLEDGEMENT, type Acknowledgement } from '@wimpel/domain/sync/protocol';
import { sql } from 'kysely';
import type { FestivalScope } from '../database/tables';
import { upsertRows } from '../database/writeRows';
import type { RegisterRow } from './tables';

export type AcknowledgementsByRegister = Map<string, Acknowledgement>;

interface RegisterProgress extends Acknowledgement {
  registerId: string;
  /** The stored operations after the acknowledged one, by sequence. */
  following: Acknowledgement[];
}

export async function getAcknowledgement(
  { db, clubId, festivalId }: FestivalScope,
  registerId: string,
): Promise<Acknowledgement> {
  const acknowledgement = await db
    .selectFrom('registers')
    .select(['acknowledgedSequence as sequence', 'acknowledgedOperationId as operationId'])
    .where((builder) => builder.and({ clubId, festivalId, id: registerId }))
    .executeTakeFirst();
  return acknowledgement ?? EMPTY_ACKNOWLEDGEMENT;
}

async function listRegisterProgress(
  { db, clubId, festivalId }: FestivalScope,
  registerIds: string[],
): Promise<RegisterProgress[]> {
  const { rows } = await sql<RegisterProgress>`
    select requested.id as register_id, coalesce(acknowledged_sequence, 0) as sequence,
      acknowledged_operation_id as operation_id,
      (select coalesce(json_agg(json_build_object('sequence', sequence, 'operationId', id) order by sequence), '[]')
        from operations
        where register_id = requested.id and sequence > coalesce(acknowledged_sequence, 0)
          and club_id = ${clubId} and festival_id = ${festivalId}) as following
    from unnest(${registerIds}::uuid[]) as requested (id)
    left join registers on registers.id = requested.id and club_id = ${clubId} and festival_id = ${festivalId}
  `.execute(db);
  return rows;
}

function advanceAcknowledgement({ sequence, operationId, following }: RegisterProgress): Acknowledgement {
  let current = { sequence, operationId };
  for (const next of following) {
    if (next.sequence === current.sequence + 1) current = next;
  }
  return current;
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

  const progress = await listRegisterProgress(scope, registerIds);
  const acknowledgements = new Map(progress.map((row) => [row.registerId, advanceAcknowledgement(row)]));
  const registerRows = [...deviceIdsByRegister].map(([id, deviceId]): RegisterRow => {
    const { sequence, operationId } = acknowledgements.get(id) ?? EMPTY_ACKNOWLEDGEMENT;
    return { clubId, festivalId, id, deviceId, acknowledgedSequence: sequence, acknowledgedOperationId: operationId };
  });
  await upsertRows(db, 'registers', ['id', 'festivalId', 'clubId'], registerRows);
  return acknowledgements;
}
