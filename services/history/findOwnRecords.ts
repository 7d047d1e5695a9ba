import { compareStrings } from '@wimpel/domain/common/compareStrings';
import { stampRecords, type Operation } from '@wimpel/domain/sync/operation';
import type { StampedRecord } from '@wimpel/domain/sync/records';
import { sumBy } from 'es-toolkit';
import type { FestivalReplica } from '../sync/FestivalReplica';
import type { OperationLog } from '../sync/OperationLog';
import type { Register } from '../sync/Register';

const READ_WINDOW_SIZE = 100;

interface RecordSearch {
  matches: (record: StampedRecord) => boolean;
  /** Receives one register's matches so far. Older operations are read only while it returns false. */
  isComplete: (records: StampedRecord[]) => boolean;
}

async function readOperations(log: OperationLog, afterSequence: number, lastSequence: number): Promise<Operation[]> {
  const operations = (await log.readAfter(afterSequence)).filter(({ sequence }) => sequence <= lastSequence);
  const reachedSequence = operations.at(-1)?.sequence ?? lastSequence;
  return reachedSequence < lastSequence
    ? [...operations, ...(await readOperations(log, reachedSequence, lastSequence))]
    : operations;
}

async function searchRegister(
  { log, identity, refusals }: Register,
  { matches, isComplete }: RecordSearch,
): Promise<StampedRecord[]> {
  const refusedIds = new Set(refusals.map(({ operation }) => operation.id));
  const found: StampedRecord[] = [];
  for (let sequence = log.lastSequence; sequence > 0 && !isComplete(found); sequence -= READ_WINDOW_SIZE) {
    const operations = await readOperations(log, Math.max(0, sequence - READ_WINDOW_SIZE), sequence);
    const records = operations
      .filter(({ id }) => !refusedIds.has(id))
      .flatMap((operation) => stampRecords(operation, identity.registerId, null))
      .filter((record) => record.registerId === identity.registerId);
    found.push(...records.filter(matches).reverse());
  }
  return found;
}

/** Searches what this device wrote, newest first, without refused operations and guest orders. It needs no connection. */
export async function findOwnRecords(
  { registers, identity }: FestivalReplica,
  search: RecordSearch,
): Promise<StampedRecord[]> {
  const found = await Promise.all(
    registers.listFestivalRegisters(identity).map((register) => searchRegister(register, search)),
  );
  return found.flat().sort((left, right) => compareStrings(right.createdAt, left.createdAt));
}

export function countOwnOperations({ registers, identity }: FestivalReplica): number {
  return sumBy(registers.listFestivalRegisters(identity), ({ log }) => log.lastSequence);
}
