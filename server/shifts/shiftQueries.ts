import { countLateMovements, type ShiftListItem, type ShiftSummary } from '@wimpel/domain/shifts/shiftSummary';
import { calculateExpectedCash, EMPTY_SHIFT_TOTALS, type ShiftTotals } from '@wimpel/domain/shifts/shiftTotals';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from '../database/isAnyOf';
import type { FestivalScope } from '../database/tables';
import { HttpError } from '../http/HttpError';

const MAX_LISTED_SHIFTS = 2000;

export async function loadShiftTotals(
  { db, clubId, festivalId }: FestivalScope,
  shiftIds: string[],
): Promise<Map<string, ShiftTotals>> {
  if (shiftIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('shiftTotals')
    .select(['shiftId', 'totals'])
    .where((builder) => builder.and({ clubId, festivalId }))
    .where(isAnyOf('shiftId', shiftIds))
    .execute();
  return new Map(rows.map(({ shiftId, totals }) => [shiftId, totals]));
}

/** Returns the festival's shifts that match `filter`, each with the closing that counts. */
export async function listShiftSummaries(scope: FestivalScope, filter: { id?: string } = {}): Promise<ShiftSummary[]> {
  const { db, clubId, festivalId } = scope;
  const rows = await db
    .selectFrom('shifts')
    .select(['id', 'number', 'registerId', 'userId', 'openedAt', 'floatCents', 'softwareVersion'])
    .select((builder) =>
      builder
        .selectFrom('records')
        .select('body')
        .where('records.clubId', '=', clubId)
        .whereRef('records.id', '=', 'shifts.closingId')
        .as('body'),
    )
    .where((builder) => builder.and({ ...filter, clubId, festivalId }))
    .execute();
  const totalsByShiftId = await loadShiftTotals(
    scope,
    rows.map((row) => row.id),
  );
  return rows.map(({ body, ...shift }) => ({
    shift,
    totals: totalsByShiftId.get(shift.id) ?? EMPTY_SHIFT_TOTALS,
    closing: body?.type === 'shiftClosing' ? body : null,
  }));
}

/** Throws 404 if the festival has no such shift. */
export async function getShiftSummary(scope: FestivalScope, id: string): Promise<ShiftSummary> {
  const [summary] = await listShiftSummaries(scope, { id });
  if (!summary) throw new HttpError('notFound', `shift ${id} does not exist`);
  return summary;
}

/** Returns the open shifts, then the closed ones, each newest first. */
export async function listShifts(scope: FestivalScope): Promise<ShiftListItem[]> {
  const { db, clubId, festivalId } = scope;
  const rows = await db
    .selectFrom('shifts')
    .select((builder) => [
      'id',
      'registerId',
      'userId',
      'openedAt',
      'closedAt',
      'floatCents',
      'countedCents',
      builder
        .selectFrom('shiftClosings')
        .select('totals')
        .where('shiftClosings.clubId', '=', clubId)
        .whereRef('shiftClosings.id', '=', 'shifts.closingId')
        .as('closedTotals'),
      builder
        .selectFrom('registers')
        .innerJoin('deviceContacts', 'deviceContacts.deviceId', 'registers.deviceId')
        .select('lastContactAt')
        .where((inner) => inner.and({ 'registers.clubId': clubId, 'registers.festivalId': festivalId }))
        .where((inner) => inner.and({ 'deviceContacts.clubId': clubId, 'deviceContacts.festivalId': festivalId }))
        .whereRef('registers.id', '=', 'shifts.registerId')
        .as('lastContactAt'),
    ])
    .where((builder) => builder.and({ clubId, festivalId }))
    .orderBy(sql`closed_at is not null`)
    .orderBy('openedAt', 'desc')
    .limit(MAX_LISTED_SHIFTS)
    .execute();
  const totalsByShiftId = await loadShiftTotals(
    scope,
    rows.map((row) => row.id),
  );

  return rows.map(({ floatCents, closedTotals, ...shift }) => {
    const totals = totalsByShiftId.get(shift.id) ?? EMPTY_SHIFT_TOTALS;
    return {
      ...shift,
      expectedCents: calculateExpectedCash(floatCents, totals),
      lateMovementCount: countLateMovements(totals, closedTotals ?? totals),
    };
  });
}

/** A subquery that reads one row per shift, however many sales it has. */
export function selectDepositOutstanding({ clubId, festivalId }: FestivalScope): RawBuilder<number> {
  return sql`(
    select coalesce(sum(deposit_balance_cents), 0)::bigint from shift_totals
    where club_id = ${clubId} and festival_id = ${festivalId}
  )`;
}

export function selectRemotelyClosedShiftIds({ clubId, festivalId }: FestivalScope): RawBuilder<string[]> {
  return sql`array(
    select shift_id from shift_closings where club_id = ${clubId} and festival_id = ${festivalId} and is_remote
  )`;
}
