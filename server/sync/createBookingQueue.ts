import type { AdmittedOperation } from '@wimpel/domain/sync/admitOperations';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import type { FestivalColumns } from '../database/tables';
import { bookOperations, type BookingOutcome } from './bookOperations';

const MAX_BATCH_SIZE = 200;

export type BookingQueue = (festival: FestivalColumns, operations: AdmittedOperation[]) => Promise<BookingOutcome>;

interface Batch {
  operations: AdmittedOperation[];
  isStarted: boolean;
  outcome: Promise<BookingOutcome>;
}

/**
 * Group commit. The club's lock admits one transaction at a time, so the pushes that arrive while one
 * runs share the next one. A push that arrives alone starts at once.
 */
export function createBookingQueue(context: ServerContext): BookingQueue {
  const lastBatches = new Map<string, Batch>();

  function addBatch(key: string, festival: FestivalColumns): Batch {
    const batch: Batch = {
      operations: [],
      isStarted: false,
      outcome: Promise.allSettled([lastBatches.get(key)?.outcome])
        .then(() => {
          batch.isStarted = true;
          return runFestivalWrite(context, festival, (write) => bookOperations(write, batch.operations));
        })
        .finally(() => {
          if (lastBatches.get(key) === batch) lastBatches.delete(key);
        }),
    };
    lastBatches.set(key, batch);
    return batch;
  }

  return (festival, operations) => {
    const key = `${festival.clubId}/${festival.festivalId}`;
    const lastBatch = lastBatches.get(key);
    const hasCapacity =
      lastBatch && !lastBatch.isStarted && lastBatch.operations.length + operations.length <= MAX_BATCH_SIZE;
    const batch = hasCapacity ? lastBatch : addBatch(key, festival);
    batch.operations.push(...operations);
    return batch.outcome;
  };
}
