import { pick } from 'es-toolkit';
import type { RegisterState } from '../registers/registerState';
import type { Stamped } from '../sync/records';
import type { Shift, ShiftClosing, ShiftOpening } from './shiftRecords';
import type { ShiftTotals } from './shiftTotals';

/** The response of `GET /festivals/:festivalId/shifts/:id`. */
export interface ShiftSummary {
  shift: Shift;
  /** Includes the movements that arrived after the closing. */
  totals: ShiftTotals;
  closing: Stamped<ShiftClosing> | null;
}

/** An element of `GET /festivals/:festivalId/shifts`. */
export interface ShiftListItem extends Pick<Shift, 'id' | 'registerId' | 'userId' | 'openedAt'> {
  closedAt: string | null;
  expectedCents: number;
  countedCents: number | null;
  /** The number of movements that the closing does not contain. */
  lateMovementCount: number;
  /** When the shift's device last reached this node. */
  lastContactAt: string | null;
}

export function toShift(opening: Stamped<ShiftOpening>): Shift {
  return {
    ...pick(opening, ['id', 'number', 'floatCents', 'softwareVersion', 'registerId']),
    userId: opening.authorId,
    openedAt: opening.createdAt,
  };
}

export function summarizeOpenShift({ openShift, shiftTotals }: RegisterState): ShiftSummary | null {
  return openShift && { shift: toShift(openShift), totals: shiftTotals, closing: null };
}

export function countLateMovements(totals: ShiftTotals, closedTotals: ShiftTotals): number {
  const countMovements = (sums: ShiftTotals): number => sums.receiptCount + sums.cashBookEntryCount;
  return Math.max(0, countMovements(totals) - countMovements(closedTotals));
}
