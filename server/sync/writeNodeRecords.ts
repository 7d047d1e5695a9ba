import { randomUUID } from 'node:crypto';
import { toTimestamp } from '@wimpel/domain/common/time';
import { recordSchema, type ImmutableRecord } from '@wimpel/domain/sync/records';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { bookOperations } from './bookOperations';

/** Books records that the node itself writes, as one operation, so that they replicate like a device's. */
export async function writeNodeRecords(write: FestivalWrite, records: ImmutableRecord[]): Promise<void> {
  const { node, clock } = write.context;
  const now = toTimestamp(clock.now());
  await bookOperations(write, [
    {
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
    },
  ]);
}
