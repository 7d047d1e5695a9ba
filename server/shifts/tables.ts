import type { CashBookEntry, Shift, ShiftClosing } from '@wimpel/domain/shifts/shiftRecords';
import type { ShiftTotals } from '@wimpel/domain/shifts/shiftTotals';
import type { Stamped } from '@wimpel/domain/sync/records';
import type { FestivalColumns } from '../database/tables';

export const SHIFT_CLOSING_FIELDS = [
  'id',
  'registerId',
  'authorId',
  'createdAt',
  'isRemote',
  'totals',
  'countedCents',
  'denominationCounts',
  'seller',
  'festivalName',
  'venueAddress',
  'dsfinvkVersion',
] as const satisfies (keyof Stamped<ShiftClosing>)[];

export const CASH_BOOK_ENTRY_FIELDS = [
  'id',
  'shiftId',
  'registerId',
  'authorId',
  'createdAt',
  'kind',
  'amountCents',
  'reason',
  'correctedEntryId',
] as const satisfies (keyof Stamped<CashBookEntry>)[];

interface ShiftRow extends FestivalColumns, Shift {
  /** The one closing that counts, if two devices closed the shift. */
  closingId: string | null;
  closedAt: string | null;
  countedCents: number | null;
}

export interface ShiftTables {
  shifts: ShiftRow;
  shiftTotals: FestivalColumns & { shiftId: string; totals: ShiftTotals; depositBalanceCents: number };
  shiftClosings: FestivalColumns &
    Pick<Stamped<ShiftClosing>, (typeof SHIFT_CLOSING_FIELDS)[number]> & { shiftId: string };
  cashBookEntries: FestivalColumns & Pick<Stamped<CashBookEntry>, (typeof CASH_BOOK_ENTRY_FIELDS)[number]>;
}
