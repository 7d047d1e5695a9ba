import type { AdmittedOperation } from '@wimpel/domain/sync/admitOperations';
import { EMPTY_ACKNOWLEDGEMENT, type Acknowledgement } from '@wimpel/domain/sync/protocol';
import { sortBy } from 'es-toolkit';
import { buildUpsert, type RowWrite } from '../database/rowWrites';
import type { FestivalColumns } from '../database/tables';
import { isDeviceOperation, type RegisterState } from './registerQueries';
import type { RegisterRow } from './tables';

export type AcknowledgementsByRegister = Map<string, Acknowledgement>;

function advanceAcknowledgement(register: RegisterState): Acknowledgement {
  let { acknowledged } = register;
  for (const { id, sequence } of sortBy([...register.storedOperations, ...register.newOperations], ['sequence'])) {
    if (sequence === acknowledged.sequence + 1) acknowledged = { sequence, operationId: id };
  }
  return acknowledged;
}

/** Moves each register's acknowledgement over the stored and new operations that follow it without a gap. */
export function advanceRegisters(registers: RegisterState[]): AcknowledgementsByRegister {
  return new Map(registers.map((register) => [register.registerId, advanceAcknowledgement(register)]));
}

export function buildRegisterWrite(
  { clubId, festivalId }: FestivalColumns,
  operations: AdmittedOperation[],
  acknowledgements: AcknowledgementsByRegister,
): RowWrite {
  const deviceIdsByRegister = new Map(
    operations.filter(isDeviceOperation).map(({ registerId, deviceId }) => [registerId, deviceId]),
  );
  const rows = [...deviceIdsByRegister].map(([id, deviceId]): RegisterRow => {
    const { sequence, operationId } = acknowledgements.get(id) ?? EMPTY_ACKNOWLEDGEMENT;
    return { clubId, festivalId, id, deviceId, acknowledgedSequence: sequence, acknowledgedOperationId: operationId };
  });
  return buildUpsert('registers', ['id', 'festivalId', 'clubId'], rows);
}
