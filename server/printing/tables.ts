import type { Slip } from '@wimpel/domain/printing/deriveSlip';
import type { Generated, Selectable } from 'kysely';
import type { FestivalColumns } from '../database/tables';

/** Identifies one printer's queue. */
export interface QueueKey extends FestivalColumns {
  printerId: string;
}

interface PrintJobRow extends QueueKey {
  slipId: string;
  position: Generated<number>;
  /** The end of the lease or of the retry delay. The time for which nobody claimed the job counts from here. */
  availableAt: string;
  /** Until this time, later jobs of the queue go first. */
  deferredUntil: string | null;
  /** Set from a claim until its report. */
  leaseId: string | null;
  failureCount: Generated<number>;
  mayHavePrinted: Generated<boolean>;
  /** Set if the other node may have printed the slip before this time. */
  takenOverAt: string | null;
}

export type QueuedJob = Selectable<PrintJobRow>;

export interface PrintingTables {
  slips: FestivalColumns & Slip;
  printJobs: PrintJobRow;
}
