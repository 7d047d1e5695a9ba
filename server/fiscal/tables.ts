import type { Signature } from '@wimpel/domain/fiscal/fiscalSignature';
import type { Period } from '@wimpel/domain/fiscal/signingPeriods';
import type { ColumnType, Generated } from 'kysely';
import type { FestivalColumns } from '../database/tables';
import type { StartedTransaction } from './FiscalSigner';

interface SigningStateRow extends FestivalColumns {
  scannedVersion: Generated<number>;
  scannedPeriods: Generated<Period[]>;
  leaseId: string | null;
  leasedUntil: Generated<string>;
}

interface SigningQueueRow extends FestivalColumns {
  recordId: string;
  createdAt: string;
  position: Generated<number>;
  orderId: string | null;
  lineId: string | null;
  /** Updated as JSON text, because `pg` would send an array as a PostgreSQL array. */
  startedTransactions: ColumnType<StartedTransaction[], undefined, string>;
}

export interface FiscalTables {
  fiscalSignatures: FestivalColumns & Signature;
  signingStates: SigningStateRow;
  signingQueue: SigningQueueRow;
}
