import type { AdmittedOperation } from '@wimpel/domain/sync/admitOperations';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { getFestivalKey } from '../database/getFestivalKey';
import type { FestivalColumns } from '../database/tables';
import { bookOperations, type BookingOutcome } from './bookOperations';

const MAX_BATCH_SIZE = 200;

interface Batch {
  operations: AdmittedOperation[];
  isStarted: boolean;
  outcome: Promise<BookingOutcome>;
}

/**
 * Group commit. The club's lock admits one transaction at a time, so the pushes that arrive while one
 * runs share the next one. A push that arrives alone starts at once.
 */
export class BookingQueue {
  private readonly lastBatches = new Map<string, Batch>();

  enqueue(context: ServerContext, festival: FestivalColumns, operations: AdmittedOperation[]): Promise<BookingOutcome> {
    const lastBatch = this.lastBatches.get(getFestivalKey(festival));
    const hasCapacity =
      lastBatch && !lastBatch.isStarted && lastBatch.operations.length + operations.length <= MAX_BATCH_SIZE;
    const batch = hasCapacity ? lastBatch : this.addBatch(context, festival);
    batch.operations.push(...operations);
    return batch.outcome;
  }

  /** Resolves after the pushes that are queued now. Polled routes call it, so that they do not slow down a sale. */
  async waitForBookings(festival: FestivalColumns): Promise<void> {
    await Promise.allSettled([this.lastBatches.get(getFestivalKey(festival))?.outcome]);
  }

  private addBatch(context: ServerContext, festival: FestivalColumns): Batch {
    const key = getFestivalKey(festival);
    const batch: Batch = {
      operations: [],
      isStarted: false,
      outcome: this.waitForBookings(festival)
        .then(() => {
          batch.isStarted = true;
          return runFestivalWrite(context, festival, (write) => bookOperations(write, batch.operations));
        })
        .finally(() => {
          if (this.lastBatches.get(key) === batch) this.lastBatches.delete(key);
        }),
    };
    this.lastBatches.set(key, batch);
    return batch;
  }
}
