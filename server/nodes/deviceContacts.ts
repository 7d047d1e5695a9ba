import type { DeviceContact } from '@wimpel/domain/nodes/nodes';
import { MAX_DEVICE_CONTACTS } from '@wimpel/domain/nodes/replication';
import { uniqBy } from 'es-toolkit';
import type { ClubScope } from '../database/tables';

/** Returns the latest contacts first. */
export function listDeviceContacts(
  { db, clubId }: ClubScope,
  { festivalId, since }: { festivalId?: string; since?: string },
): Promise<DeviceContact[]> {
  let query = db
    .selectFrom('deviceContacts')
    .select(['festivalId', 'deviceId', 'userId', 'lastContactAt'])
    .where('clubId', '=', clubId);
  if (festivalId) query = query.where('festivalId', '=', festivalId);
  if (since) query = query.where('lastContactAt', '>', since);
  return query.orderBy('lastContactAt', 'desc').limit(MAX_DEVICE_CONTACTS).execute();
}

/** Keeps each device's latest contact with either node. */
export async function mergeDeviceContacts({ db, clubId }: ClubScope, contacts: DeviceContact[]): Promise<void> {
  if (contacts.length === 0) return;
  const distinctContacts = uniqBy(contacts, ({ festivalId, deviceId }) => `${festivalId}/${deviceId}`);
  await db
    .insertInto('deviceContacts')
    .values(distinctContacts.map((contact) => ({ ...contact, clubId })))
    .onConflict((conflict) =>
      conflict
        .columns(['festivalId', 'deviceId', 'clubId'])
        .doUpdateSet(({ ref }) => ({ userId: ref('excluded.userId'), lastContactAt: ref('excluded.lastContactAt') }))
        .whereRef('excluded.lastContactAt', '>', 'deviceContacts.lastContactAt'),
    )
    .execute();
}
