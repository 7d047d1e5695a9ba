import type { AdmittedOperation } from '@wimpel/domain/sync/admitOperations';
import type { RecordType, StampedRecord } from '@wimpel/domain/sync/records';
import type { FestivalColumns } from '../database/tables';

export interface RegisterRow extends FestivalColumns {
  id: string;
  deviceId: string;
  acknowledgedSequence: number;
  acknowledgedOperationId: string | null;
}

export interface SyncTables {
  operations: FestivalColumns & AdmittedOperation;
  registers: RegisterRow;
  records: FestivalColumns & { id: string; type: RecordType; createdAt: string; body: StampedRecord };
  orderRecords: FestivalColumns & { orderId: string; recordId: string };
  deviceContacts: FestivalColumns & { deviceId: string; userId: string; lastContactAt: string };
}
