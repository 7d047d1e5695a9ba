import type { RowWrite } from '../database/rowWrites';
import { activateFestival } from '../festivals/activateFestival';
import { projectSignatures } from '../fiscal/projectSignatures';
import { buildHistoryWrites } from '../history/buildHistoryWrites';
import { buildOrderWrites } from '../orders/buildOrderWrites';
import { projectSlips } from '../printing/projectSlips';
import { writeKitchenSlips } from '../printing/writeKitchenSlips';
import { buildReceiptWrites } from '../receipts/buildReceiptWrites';
import { buildReportWrites } from '../reports/buildReportWrites';
import { projectReview } from '../review/projectReview';
import { projectShifts } from '../shifts/projectShifts';
import { projectVoucherUses } from '../vouchers/projectVoucherUses';
import { projectStock } from '../stock/projectStock';
import type { Booking } from './Booking';

/** The projections that need no query. Their writes share one statement, which runs before `PROJECTIONS`. */
export const WRITE_BUILDERS: ((booking: Booking) => RowWrite[])[] = [
  buildOrderWrites,
  buildReceiptWrites,
  buildHistoryWrites,
  buildReportWrites,
];

/** Keep the other typed tables up to date. They run in this sequence, for pushed and replicated records alike. */
export const PROJECTIONS: ((booking: Booking) => Promise<void>)[] = [
  projectShifts,
  projectSignatures,
  projectVoucherUses,
  projectReview,
  projectStock,
  activateFestival,
  projectSlips,
  // Last, so that it sees the holds that other projections write.
  writeKitchenSlips,
];
