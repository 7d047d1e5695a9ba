import { randomUUID } from 'node:crypto';
import { toTimestamp } from '@wimpel/domain/common/time';
import type { AdmittedOperation } from '@wimpel/domain/sync/admitOperations';
import { recordSchema, type ImmutableRecord } from '@wimpel/domain/sync/records';
import type { FestivalWrite } from '../changes/runFestivalWrite';

export function createNodeOperation(write: FestivalWrite, records: ImmutableRecord[]): AdmittedOperation {
  const { node, clock } = write.context;
  const now = toTimestamp(clock.now());
  return {
    id: randomUUID(),
    festivalId: write.festivalId,
    registerId: node.id,
    sequence: null,
    deviceId: null,
    authorId: null,
    uploadedBy: null,
    createdAt: now,
    receivedAt: now,
    // The other node validates what it receives, so an invalid record would stall replication.
    records: records.map((record) => recordSchema.parse(record)),
    flags: [],
    refusal: null,
    refusedBody: null,
  };
}
