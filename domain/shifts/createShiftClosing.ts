import type { Club } from '../accounts/accountSettings';
import { RuleError } from '../common/RuleError';
import type { Festival } from '../festivals/festival';
import { sellerSchema } from '../receipts/receiptContent';
import type { RegisterContext } from '../registers/registerState';
import type { ShiftClosing } from './shiftRecords';
import type { ShiftSummary } from './shiftSummary';

export const DSFINVK_VERSION = '2.4';

export type CashCount = Pick<ShiftClosing, 'countedCents' | 'denominationCounts'>;

interface ClosingInput extends CashCount {
  summary: ShiftSummary;
  club: Club;
  festival: Festival;
}

/** Closes the register's own shift, or that of another register. Throws if the shift is already closed. */
export function createShiftClosing(
  { summary, club, festival, countedCents, denominationCounts }: ClosingInput,
  { register, registerId, createId }: RegisterContext & { registerId: string },
): ShiftClosing {
  const { shift } = summary;
  const isRemote = shift.registerId !== registerId;
  const isOpen = isRemote ? summary.closing === null : register.openShift?.id === shift.id;
  if (!isOpen) throw new RuleError('shiftNotOpen', `shift ${shift.id} is closed`);

  return {
    type: 'shiftClosing',
    id: createId(),
    shift,
    isRemote,
    totals: isRemote ? summary.totals : register.shiftTotals,
    countedCents,
    denominationCounts: denominationCounts.filter(({ count }) => count > 0),
    seller: sellerSchema.parse(club),
    festivalName: festival.name,
    venueAddress: festival.venueAddress,
    dsfinvkVersion: DSFINVK_VERSION,
  };
}
