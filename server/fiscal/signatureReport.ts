import { toTimestamp } from '@wimpel/domain/common/time';
import type { Festival } from '@wimpel/domain/festivals/festival';
import type {
  AffectedReceipt,
  AffectedReceiptsPage,
  AffectedReceiptsQuery,
  SignatureSummary,
} from '@wimpel/domain/fiscal/signatureReport';
import { SIGNING_TIMEOUT_MS } from '@wimpel/domain/fiscal/signatureStatus';
import { listSigningPeriods, MAX_TIMESTAMP, type Period } from '@wimpel/domain/fiscal/signingPeriods';
import { sql, type RawBuilder } from 'kysely';
import type { FestivalScope } from '../database/tables';
import { listFestivalSettings } from '../settings/settingQueries';
import { findOpenOutage } from './moduleOutages';

const PAGE_SIZE = 50;

export interface ReportScope extends FestivalScope {
  festival: Festival;
}

type SignatureCounts = Omit<SignatureSummary, 'isModuleDown'>;

function isCreatedIn(periods: Period[]): RawBuilder<unknown> {
  const conditions = periods.map(({ startedAt, endedAt }) => sql`created_at between ${startedAt} and ${endedAt}`);
  return sql`(${sql.join([sql`false`, ...conditions], sql` or `)})`;
}

/** A subquery for the records that need a signature, with `signed_at` and `is_late` where they have one. */
export function selectSignableRecords({ clubId, festivalId, festival }: ReportScope): RawBuilder<unknown> {
  return sql`(
    select entries.*, signed_at, is_late from history_entries as entries
    left join lateral (
      select finished_at as signed_at, outage is not null as is_late from fiscal_signatures
      where record_id = entries.id and club_id = ${clubId} and festival_id = ${festivalId} limit 1
    ) as signature on true
    where club_id = ${clubId} and festival_id = ${festivalId} and ${isCreatedIn(listSigningPeriods(festival))}
      and not (kind = 'shiftOpening' and amount_cents = 0)
  )`;
}

/** The condition of `getSignatureState` for the status `unsigned`. */
function isUnsigned(isModuleDown: boolean, nowMs: number): RawBuilder<unknown> {
  const overdueBefore = isModuleDown ? MAX_TIMESTAMP : toTimestamp(nowMs - SIGNING_TIMEOUT_MS);
  return sql`(signed_at is null and created_at < ${overdueBefore})`;
}

export async function getSignatureSummary(scope: ReportScope, nowMs: number): Promise<SignatureSummary> {
  const isModuleDown = (await findOpenOutage(scope)) !== undefined;
  const causes = await listFestivalSettings(scope, 'outageCause');
  const countRows = (condition: RawBuilder<unknown>): RawBuilder<number> => sql`count(*) filter (where ${condition})`;
  const counts: SignatureCounts = await scope.db
    .selectFrom(selectSignableRecords(scope).as('signable'))
    .select([
      countRows(sql`not is_late`).as('signedCount'),
      countRows(sql`is_late`).as('signedLateCount'),
      countRows(isUnsigned(isModuleDown, nowMs)).as('unsignedCount'),
      countRows(sql`signed_at is null and not ${isCreatedIn(causes)}`).as('unexplainedCount'),
    ])
    .where(sql<boolean>`receipt_number is not null`)
    .executeTakeFirstOrThrow();
  return { ...counts, isModuleDown };
}

export async function listAffectedReceipts(
  scope: ReportScope,
  { status, beforeId }: AffectedReceiptsQuery,
  nowMs: number,
): Promise<AffectedReceiptsPage> {
  const isModuleDown = (await findOpenOutage(scope)) !== undefined;
  const hasStatus = status === 'signedLate' ? sql`is_late` : isUnsigned(isModuleDown, nowMs);
  const isOnPage = beforeId
    ? sql`(created_at, id) < (select created_at, id from history_entries where id = ${beforeId} and club_id = ${scope.clubId})`
    : sql`true`;
  const { rows } = await sql<AffectedReceipt>`
    select id, register_id, author_id, created_at, receipt_number, amount_cents, signed_at
    from ${selectSignableRecords(scope)} as signable
    where receipt_number is not null and ${hasStatus} and ${isOnPage}
    order by created_at desc, id desc limit ${PAGE_SIZE + 1}`.execute(scope.db);
  return { receipts: rows.slice(0, PAGE_SIZE), hasMore: rows.length > PAGE_SIZE };
}
