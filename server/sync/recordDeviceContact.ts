import { SECOND_MS, toTimestamp } from '@wimpel/domain/common/time';
import type { Member } from '../accounts/authentication';
import { PREPARED } from '../database/preparedStatements';
import { upsertRows } from '../database/writeRows';

/** Devices pull every few seconds. Writing less often keeps most pulls read-only. */
const CONTACT_RESOLUTION_MS = 15 * SECOND_MS;

/** A device pushes before it pulls, so at its last contact it held nothing unsent. */
export async function recordDeviceContact(
  { db, clubId, festivalId, userId }: Member,
  deviceId: string,
  nowMs: number,
): Promise<void> {
  const recentContact = await db
    .selectFrom('deviceContacts')
    .select('deviceId')
    .where((builder) => builder.and({ clubId, festivalId, deviceId, userId }))
    .where('lastContactAt', '>', toTimestamp(nowMs - CONTACT_RESOLUTION_MS))
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  if (recentContact) return;
  await upsertRows(
    db,
    'deviceContacts',
    ['festivalId', 'deviceId', 'clubId'],
    [{ clubId, festivalId, deviceId, userId, lastContactAt: toTimestamp(nowMs) }],
  );
}
