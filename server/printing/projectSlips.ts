import { toTimestamp } from '@wimpel/domain/common/time';
import { deriveSlip, type Slip } from '@wimpel/domain/printing/deriveSlip';
import { filterRecords } from '@wimpel/domain/sync/records';
import { difference, groupBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { isAnyOf } from '../database/isAnyOf';
import { insertRows, upsertRows } from '../database/writeRows';
import type { Booking } from '../sync/Booking';

async function deriveSlips({ db, clubId, festivalId }: Booking, slipIds: string[]): Promise<Slip[]> {
  const rows = await db
    .selectFrom('records')
    .select(['body', sql<string>`body ->> 'slipId'`.as('slipId')])
    .where((builder) => builder.and({ clubId, festivalId }))
    .where(sql<boolean>`body ->> 'slipId' = any(${slipIds}::text[])`)
    .execute();
  return Object.values(groupBy(rows, (row) => row.slipId)).flatMap(
    (slipRows) => deriveSlip(slipRows.map((row) => row.body)) ?? [],
  );
}

/** Keeps `slips` current, and gives exactly the pending ones a row in this node's queue. */
export async function projectSlips(booking: Booking): Promise<void> {
  const { db, clubId, festivalId, records, context } = booking;
  const slipIds = uniq(records.flatMap((record) => ('slipId' in record ? record.slipId : [])));
  if (slipIds.length === 0) return;

  const slips = await deriveSlips(booking, slipIds);
  const slipRows = slips.map((slip) => ({ clubId, festivalId, ...slip }));
  await upsertRows(db, 'slips', ['id', 'clubId'], slipRows);

  const pendingIds = slips.filter((slip) => slip.state === 'pending').map((slip) => slip.id);
  const finishedIds = difference(slipIds, pendingIds);
  if (finishedIds.length > 0) {
    await db.deleteFrom('printJobs').where('clubId', '=', clubId).where(isAnyOf('slipId', finishedIds)).execute();
  }

  const now = toTimestamp(context.clock.now());
  const jobRows = filterRecords(records, 'slip')
    .filter(({ slipId }) => pendingIds.includes(slipId))
    .map(({ slipId, printerId, printingNodeId }) => ({
      clubId,
      festivalId,
      slipId,
      printerId,
      availableAt: now,
      takenOverAt: printingNodeId === context.node.id ? null : now,
    }));
  await insertRows(db, 'printJobs', jobRows);
  for (const row of jobRows) booking.afterCommit(() => context.printDispatcher.runQueue(row));
}
