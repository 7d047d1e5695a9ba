import type { ImmutableRecord } from '@wimpel/domain/sync/records';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { bookOperations } from './bookOperations';
import { createNodeOperation } from './createNodeOperation';

/** Books records that the node itself writes, as one operation, so that they replicate like a device's. */
export async function writeNodeRecords(write: FestivalWrite, records: ImmutableRecord[]): Promise<void> {
  // They are this node's own, even if merging the other node's changes has caused them.
  await bookOperations({ ...write, sourceNodeId: null }, [createNodeOperation(write, records)]);
}
