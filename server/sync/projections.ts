import { activateFestival } from '../festivals/activateFestival';
import { projectOrders } from '../orders/projectOrders';
import { projectReceipts } from '../receipts/projectReceipts';
import { projectShifts } from '../shifts/projectShifts';
import { projectStock } from '../stock/projectStock';
import type { Booking } from './Booking';

/** Keep the typed tables up to date. They run in this sequence, for pushed and replicated records alike. */
export const PROJECTIONS: ((booking: Booking) => Promise<void>)[] = [
  projectOrders,
  projectReceipts,
  projectShifts,
  projectStock,
  activateFestival,
];
