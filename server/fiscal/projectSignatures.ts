import { filterRecords } from '@wimpel/domain/sync/records';
import { omit, sortBy, uniqBy } from 'es-toolkit';
import { upsertRows } from '../database/writeRows';
import type { Booking } from '../sync/Booking';
import { loadSignatures } from './signatureQueries';

/** A node that was restored or replaced can sign a record again. The earliest signature counts. */
export async function projectSignatures(booking: Booking): Promise<void> {
  const { db, clubId, festivalId } = booking;
  const added = filterRecords(booking.records, 'fiscalSignature').map((record) =>
    omit(record, ['type', 'operationId', 'registerId', 'authorId', 'createdAt', 'receivedAt']),
  );
  if (added.length === 0) return;

  const stored = await loadSignatures(
    booking,
    added.map((signature) => signature.recordId),
  );
  const rows = uniqBy(
    sortBy([...stored, ...added], ['finishedAt', 'id']),
    ({ recordId, processType }) => `${recordId}/${processType}`,
  ).map((signature) => ({ ...signature, clubId, festivalId }));
  await upsertRows(db, 'fiscalSignatures', ['recordId', 'processType', 'festivalId', 'clubId'], rows);
}
