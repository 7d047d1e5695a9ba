import { activateFestival } from '../festivals/activateFestival';
import { projectSignatures } from '../fiscal/projectSignatures';
import { projectHistory } from '../history/projectHistory';
import { projectOrders } from '../orders/projectOrders';
import { projectReceipts } from '../receipts/projectReceipts';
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
  activateFestival,
];
