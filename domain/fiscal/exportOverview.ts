import { z } from 'zod';
import type { ShiftListItem } from '../shifts/shiftSummary';
import type { AccountKind } from './datevSettings';

export type ExportFormat = 'dsfinvk' | 'datev';

/** An open shift has no closing. A request is refused while one exists, unless it asks to omit it. */
export const exportQuerySchema = z.object({ openShifts: z.enum(['refuse', 'omit']).default('refuse') });

export type ExportQuery = z.infer<typeof exportQuerySchema>;

/** The response of `GET /festivals/:festivalId/exports`. */
export interface ExportOverview {
  openShifts: ShiftListItem[];
  closingCount: number;
  bookingCount: number;
  /** The balance of the booking batch on the cash account. */
  cashCents: number;
  usedAccounts: AccountKind[];
}
