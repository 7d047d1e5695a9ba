import { z } from 'zod';
import { idSchema } from '../common/schemas';
import type { Slip } from './deriveSlip';
import type { PrintBlock } from './PrintBlock';
import type { Printer } from './printer';
import { documentContentSchema, printerFaultSchema } from './slipRecords';

export const reprintRequestSchema = z.object({
  /** The id of the new slip. A request with a known id has no effect. */
  slipId: idSchema,
  printerId: idSchema,
});

export const printRequestSchema = reprintRequestSchema.extend({ content: documentContentSchema });

/** A claim that is repeated with the same `leaseId` returns the same job. */
export const claimRequestSchema = z.object({ leaseId: idSchema });

const attemptResultSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.enum(['printed', 'unconfirmed']) }),
  z.object({ outcome: z.literal('failed'), cause: printerFaultSchema, mayHavePrinted: z.boolean() }),
]);

export const attemptReportSchema = claimRequestSchema.extend({ slipId: idSchema, result: attemptResultSchema });

export type ReprintRequest = z.infer<typeof reprintRequestSchema>;
export type PrintRequest = z.infer<typeof printRequestSchema>;
export type AttemptResult = z.infer<typeof attemptResultSchema>;
export type AttemptReport = z.infer<typeof attemptReportSchema>;

/** Everything that one attempt needs, on a node or on a relaying device. */
export interface PrintJob extends Pick<Printer, 'host' | 'port' | 'columnCount' | 'codePage'> {
  slipId: string;
  leaseId: string;
  /** `optional` asks for the status and prints without a reply too, which is how a test print detects such a model. */
  statusCheck: 'required' | 'optional' | 'none';
  blocks: PrintBlock[];
}

export interface ClaimResponse {
  job: PrintJob | null;
}

export interface PrintingOverview {
  /** The newest slip that tells something about each printer's state. */
  lastSlipByPrinterId: Record<string, Slip>;
  failedSlips: Slip[];
  recentSlips: Slip[];
}
