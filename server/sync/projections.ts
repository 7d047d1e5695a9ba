import { activateFestival } from '../festivals/activateFestival';
import { projectSignatures } from '../fiscal/projectSignatures';
import { projectHistory } from '../history/projectHistory';
import { projectOrders } from '../orders/projectOrders';
import { projectSlips } from '../printing/projectSlips';
import { writeKitchenSlips } from '../printing/writeKitchenSlips';
import { projectReceipts } from '../receipts/projectReceipts';
import { projectReports } from '../reports/projectReports';
import { projectReview } from '../review/projectReview';
import { projectShifts } from '../shifts/projectShifts';
import { projectVoucherUses } from '../vouchers/projectVoucherUses';
import { projectStock } from '../stock/projectStock';
import type { Booking } from './Booking';

/** Keep the typed tables up to date. They run in this sequence, for pushed and replicated records alike. */
export const PROJECTIONS: ((booking: Booking) => Promise<void>)[] = [
  projectOrders,
  projectReceipts,
  projectShifts,
  projectSignatures,
  projectVoucherUses,
  projectHistory,
  projectReview,
  projectStock,
  projectReports,
  activateFestival,
  projectSlips,
  // Last, so that it sees the holds that other projections write.
  writeKitchenSlips,
];
