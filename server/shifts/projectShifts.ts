import { filterRecords } from '@wimpel/domain/sync/records';
import { insertRows } from '../database/writeRows';
import type { Booking } from '../sync/Booking';

export async function projectShifts({ db, clubId, festivalId, records }: Booking): Promise<void> {
  const rows = filterRecords(records, 'shiftOpening').map(({ id, registerId, authorId, createdAt, floatCents }) => ({
    clubId,
    festivalId,
    id,
    registerId,
    userId: authorId,
    openedAt: createdAt,
    floatCents,
  }));
  await insertRows(db, 'shifts', rows);
}
