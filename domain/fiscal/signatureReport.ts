import { z } from 'zod';
import { idSchema } from '../common/schemas';
import type { HistoryEntry } from '../history/historyEntry';
import type { OutageCause } from './fiscalSettings';
import type { OutageReason } from './fiscalSignature';

/** The response of `GET /festivals/:festivalId/fiscal/summary`. It counts receipts. */
export interface SignatureSummary {
  signedCount: number;
  signedLateCount: number;
  /** Without the receipts that are being signed right now. */
  unsignedCount: number;
  /** The receipts that have neither a signature nor a recorded cause. */
  unexplainedCount: number;
  isModuleDown: boolean;
}

/** `beforeId` is the id of the previous page's last receipt. */
export const affectedReceiptsQuerySchema = z.object({
  status: z.enum(['unsigned', 'signedLate']),
  beforeId: idSchema.optional(),
});

export type AffectedReceiptsQuery = z.infer<typeof affectedReceiptsQuerySchema>;

export interface AffectedReceipt extends Pick<
  HistoryEntry,
  'id' | 'registerId' | 'authorId' | 'createdAt' | 'receiptNumber' | 'amountCents'
> {
  signedAt: string | null;
}

/** The response of `GET /festivals/:festivalId/fiscal/receipts`, newest first. */
export interface AffectedReceiptsPage {
  receipts: AffectedReceipt[];
  hasMore: boolean;
}

export interface OutageLogEntry {
  reason: OutageReason;
  /** Set if the outage affected one register. */
  registerId: string | null;
  startedAt: string;
  endedAt: string | null;
}

/** The response of `GET /festivals/:festivalId/fiscal/outages`, newest first. */
export interface OutageLog {
  outages: OutageLogEntry[];
  /** Older outages exist. The tax audit export has them all. */
  hasMore: boolean;
  causes: OutageCause[];
}

export interface FiscalRegister {
  registerId: string;
  /** Who used it first, or `null` for the register of guest orders. */
  userId: string | null;
  firstUsedAt: string;
  lastUsedAt: string;
}

/** The response of `GET /festivals/:festivalId/fiscal/registers`. */
export interface RegisterList {
  registers: FiscalRegister[];
  tseSerials: string[];
}
