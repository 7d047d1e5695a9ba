import { sql } from 'kysely';
import { hashCode } from '../accounts/hashCode';
import { revokeTokens } from '../accounts/revokeTokens';
import type { UserKey } from '../accounts/signIn';
import { runClubWrite, type ClubWrite } from '../changes/runClubWrite';
import type { ServerContext } from '../context';
import { findSetting, listClubSettings } from '../settings/settingQueries';
import { mergeVersionedSettings, saveSettings } from '../settings/writeSettings';
import { archiveInvitations } from '../team/archiveInvitations';
import { isLastAdmin, listActiveGrants, revokeGrants } from '../team/roleGrants';

/** Later than any edit, so that a concurrent change on the other node cannot bring personal data back. */
const FINAL_UPDATED_AT = '2999-01-01T00:00:00.000Z';
const ERASED_NAME = '–';

/** A club without an admin takes no new orders or members. Sales that devices still hold are booked. */
async function closeClub(write: ClubWrite): Promise<void> {
  const festivals = await listClubSettings(write, 'festival');
  const openFestivals = festivals.filter(({ status }) => status !== 'closed');
  await saveSettings(
    write,
    openFestivals.map((festival) => ({ ...festival, status: 'closed' })),
  );
  await archiveInvitations(write, () => true);
}

async function eraseEmailCopies(write: ClubWrite, email: string): Promise<void> {
  const emailHash = hashCode(write.context.secret, email);
  await write.db.deleteFrom('resetCodes').where('emailHash', '=', emailHash).execute();
  await sql`select graphile_worker.remove_job(${emailHash})`.execute(write.db);
  await archiveInvitations(write, (invitation) => invitation.email === email);
}

/** Erases the name, e-mail address and password hash. Records keep the user's id, which then names nobody. */
export function deleteAccount(context: ServerContext, { clubId, userId }: UserKey): Promise<void> {
  return runClubWrite(context, { clubId }, async (write) => {
    if (await isLastAdmin(write, userId)) await closeClub(write);
    await revokeGrants(write, await listActiveGrants(write, userId));
    await revokeTokens(write, userId);
    await archiveInvitations(
      write,
      (invitation) => invitation.kind !== 'join' && [invitation.userId, invitation.createdBy].includes(userId),
    );

    const credential = await findSetting(write, 'credential', userId);
    if (credential?.email) await eraseEmailCopies(write, credential.email);
    const erased = {
      id: userId,
      festivalId: null,
      isArchived: true,
      updatedAt: FINAL_UPDATED_AT,
      nodeId: context.node.id,
    };
    await mergeVersionedSettings(write, [
      { ...erased, type: 'user', displayName: ERASED_NAME },
      { ...erased, type: 'credential', email: null, passwordHash: null },
    ]);
  });
}
