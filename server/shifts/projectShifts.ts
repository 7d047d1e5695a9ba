import { toShift } from '@wimpel/domain/shifts/shiftSummary';
import {
  addMovement,
  calculateDepositBalance,
  EMPTY_SHIFT_TOTALS,
  isCashMovement,
} from '@wimpel/domain/shifts/shiftTotals';
import { filterRecords } from '@wimpel/domain/sync/records';
import { groupBy, pick } from 'es-toolkit';
import { sql } from 'kysely';
import { isAnyOf } from '../database/isAnyOf';
import { insertRows, upsertRows } from '../database/writeRows';
import type { Booking } from '../sync/Booking';
import { loadShiftTotals } from './shiftQueries';
import { CASH_BOOK_ENTRY_FIELDS, SHIFT_CLOSING_FIELDS } from './tables';

/** The closing of the shift's own register counts, because only it is complete. Otherwise the earliest one does. */
async function linkClosings({ db, clubId, festivalId }: Booking, shiftIds: string[]): Promise<void> {
  if (shiftIds.length === 0) return;
  await sql`
    update shifts set (closing_id, closed_at, counted_cents) = (
      select id, created_at, counted_cents from shift_closings
      where shift_id = shifts.id and club_id = ${clubId} and festival_id = ${festivalId}
        and (is_remote or register_id = shifts.register_id)
      order by is_remote, created_at, id
      limit 1
    )
    where ${isAnyOf('id', shiftIds)} and club_id = ${clubId} and festival_id = ${festivalId}`.execute(db);
}

async function addToShiftTotals(booking: Booking): Promise<void> {
  const { db, clubId, festivalId, records } = booking;
  const movementsByShiftId = groupBy(records.filter(isCashMovement), (movement) => movement.shiftId);
  const storedTotals = await loadShiftTotals(booking, Object.keys(movementsByShiftId));
  const rows = Object.entries(movementsByShiftId).map(([shiftId, movements]) => {
    const totals = movements.reduce(addMovement, storedTotals.get(shiftId) ?? EMPTY_SHIFT_TOTALS);
    return { clubId, festivalId, shiftId, totals, depositBalanceCents: calculateDepositBalance(totals) };
  });
  await upsertRows(db, 'shiftTotals', ['festivalId', 'shiftId', 'clubId'], rows);
}

export async function projectShifts(booking: Booking): Promise<void> {
  const { db, clubId, festivalId, records } = booking;
  const closings = filterRecords(records, 'shiftClosing');
  // A closing repeats its shift, so a refused opening leaves no gap in the closing numbers.
  const shifts = [...filterRecords(records, 'shiftOpening').map(toShift), ...closings.map((closing) => closing.shift)];
  const shiftRows = shifts.map((shift) => ({ clubId, festivalId, ...shift }));
  const closingRows = closings.map((closing) => ({
    clubId,
    festivalId,
    shiftId: closing.shift.id,
    ...pick(closing, SHIFT_CLOSING_FIELDS),
  }));
  const entryRows = filterRecords(records, 'cashBookEntry').map((entry) => ({
    clubId,
    festivalId,
    ...pick(entry, CASH_BOOK_ENTRY_FIELDS),
  }));

  await insertRows(db, 'shifts', shiftRows);
  await insertRows(db, 'shiftClosings', closingRows);
  await insertRows(db, 'cashBookEntries', entryRows);
  await linkClosings(
    booking,
    shifts.map((shift) => shift.id),
  );
  await addToShiftTotals(booking);
}
