import type { Club } from '@wimpel/domain/accounts/accountSettings';
import type { Festival } from '@wimpel/domain/festivals/festival';
import { isFiscalRecord } from '@wimpel/domain/fiscal/listTransactions';
import { isSigningRequired, listSigningPeriods } from '@wimpel/domain/fiscal/signingPeriods';
import type { AdmittedOperation } from '@wimpel/domain/sync/admitOperations';
import { stampRecords } from '@wimpel/domain/sync/operation';
import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';
import type { FestivalScope } from '../database/tables';
import { insertRows, upsertRows } from '../database/writeRows';
import type { StartedTransaction } from './FiscalSigner';
import { loadJournal } from './loadJournal';

/** In changes of the club's log. */
export const SCAN_PAGE_SIZE = 1000;

export interface SigningScope extends FestivalScope {
  festival: Festival;
  club: Club;
}

export interface QueuedRecord {
  recordId: string;
  /** Those of all attempts at the record's next signature, oldest first. */
  startedTransactions: StartedTransaction[];
}

async function enqueuePage(scope: SigningScope, afterVersion: number, lastVersion: number): Promise<void> {
  const { db, clubId, festivalId, festival, club } = scope;
  const { rows: operations } = await sql<
    Pick<AdmittedOperation, 'id' | 'registerId' | 'authorId' | 'createdAt' | 'records'>
  >`
    select operation.* from changes
    cross join lateral (
      select id, register_id, author_id, created_at, records from operations
      where id = changes.entity_id and club_id = ${clubId} offset 0
    ) as operation
    where club_id = ${clubId} and version > ${afterVersion} and version <= ${lastVersion}
      and festival_id = ${festivalId} and entity_type = 'operation'
    order by version`.execute(db);
  const recordIds = operations
    .flatMap((operation) => stampRecords(operation, operation.registerId, null))
    .filter((record) => isFiscalRecord(record) && isSigningRequired(festival, record.createdAt))
    .map((record) => record.id);
  if (recordIds.length === 0) return;

  const { entries } = await loadJournal(scope, recordIds, club.isSmallBusiness);
  const rows = entries
    .filter((entry) => !entry.signature)
    .map(({ record }) => ({
      clubId,
      festivalId,
      recordId: record.id,
      createdAt: record.createdAt,
      orderId: record.type === 'cancellation' ? record.orderId : null,
      lineId: record.type === 'cancellation' ? record.lineId : null,
    }));
  await insertRows(db, 'signingQueue', rows);
}

/** Finds unsigned records in the change log, however they arrived. A push therefore does no work for signing. */
export async function enqueueNewRecords(scope: SigningScope, headVersion: number): Promise<void> {
  const { db, clubId, festivalId, festival } = scope;
  const scannedPeriods = listSigningPeriods(festival);
  const state = await db
    .selectFrom('signingStates')
    .select(['scannedVersion', 'scannedPeriods'])
    .where((builder) => builder.and({ clubId, festivalId }))
    .executeTakeFirst();

  // A record can arrive before the festival version that switches the module on, so other periods restart the scan.
  let scannedVersion = state && isEqual(state.scannedPeriods, scannedPeriods) ? state.scannedVersion : 0;
  while (scannedVersion < headVersion) {
    const lastVersion = Math.min(scannedVersion + SCAN_PAGE_SIZE, headVersion);
    await enqueuePage(scope, scannedVersion, lastVersion);
    scannedVersion = lastVersion;
    const row = { clubId, festivalId, scannedVersion, scannedPeriods };
    await upsertRows(db, 'signingStates', ['festivalId', 'clubId'], [row]);
  }
}

/** Returns the oldest record that can be signed. */
export async function findNextRecord({ db, clubId, festivalId }: FestivalScope): Promise<QueuedRecord | undefined> {
  const { rows } = await sql<QueuedRecord>`
    select record_id, started_transactions from signing_queue as queued
    where club_id = ${clubId} and festival_id = ${festivalId} and (line_id is null or exists (
      select from order_lines where order_id = queued.order_id and id = queued.line_id and club_id = ${clubId} offset 0
    ))
    order by created_at, position limit 1`.execute(db);
  return rows[0];
}

export async function saveStartedTransactions(
  { db, clubId }: FestivalScope,
  recordId: string,
  transactions: StartedTransaction[],
): Promise<void> {
  await db
    .updateTable('signingQueue')
    .set({ startedTransactions: JSON.stringify(transactions) })
    .where((builder) => builder.and({ clubId, recordId }))
    .execute();
}

export async function dequeueRecord({ db, clubId }: FestivalScope, recordId: string): Promise<void> {
  await db
    .deleteFrom('signingQueue')
    .where((builder) => builder.and({ clubId, recordId }))
    .execute();
}
