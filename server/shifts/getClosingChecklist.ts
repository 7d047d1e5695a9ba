import { getGrantedRoles, hasPermission } from '@wimpel/domain/accounts/permissions';
import { MINUTE_MS, toTimestamp } from '@wimpel/domain/common/time';
import type { ClosingChecklist, UnreachableDevice } from '@wimpel/domain/shifts/closingChecklist';
import { filterRecords } from '@wimpel/domain/sync/records';
import { listUserAccess } from '../accounts/accountQueries';
import type { FestivalScope } from '../database/tables';
import { getSignatureSummary, type ReportScope } from '../fiscal/signatureReport';
import { listReviewItems } from '../review/listReviewItems';
import { listShifts } from './shiftQueries';

/** A running app makes contact several times within this period. */
const CONTACT_TIMEOUT_MS = MINUTE_MS;

/** Returns the devices whose last uploaded operation closed their own shift. */
async function listSettledDeviceIds({ db, clubId, festivalId }: FestivalScope): Promise<string[]> {
  const rows = await db
    .selectFrom('registers')
    .select((builder) => [
      'deviceId',
      builder
        .selectFrom('operations')
        .select('records')
        .where('operations.clubId', '=', clubId)
        .whereRef('operations.id', '=', 'registers.acknowledgedOperationId')
        .as('records'),
    ])
    .where((builder) => builder.and({ clubId, festivalId }))
    .execute();
  return rows
    .filter(({ records }) => filterRecords(records ?? [], 'shiftClosing').some((closing) => !closing.isRemote))
    .map((row) => row.deviceId);
}

export async function listUnreachableDevices(scope: FestivalScope, nowMs: number): Promise<UnreachableDevice[]> {
  const { db, clubId, festivalId } = scope;
  const contacts = await db
    .selectFrom('deviceContacts')
    .select(['deviceId', 'userId', 'lastContactAt'])
    .where((builder) => builder.and({ clubId, festivalId }))
    .where('lastContactAt', '<', toTimestamp(nowMs - CONTACT_TIMEOUT_MS))
    .orderBy('lastContactAt', 'desc')
    .execute();
  const settledDeviceIds = await listSettledDeviceIds(scope);
  const users = await listUserAccess(
    scope,
    contacts.map((contact) => contact.userId),
  );
  const sellerIds = users
    .filter(({ grants }) => hasPermission(getGrantedRoles(grants, festivalId), 'takeCash'))
    .map((user) => user.userId);
  return contacts.filter(({ deviceId, userId }) => sellerIds.includes(userId) && !settledDeviceIds.includes(deviceId));
}

export async function getClosingChecklist(scope: ReportScope, nowMs: number): Promise<ClosingChecklist> {
  return {
    openShifts: (await listShifts(scope)).filter((shift) => shift.closedAt === null),
    unreachableDevices: await listUnreachableDevices(scope, nowMs),
    unreviewedCount: (await listReviewItems(scope)).length,
    unexplainedCount: (await getSignatureSummary(scope, nowMs)).unexplainedCount,
  };
}
