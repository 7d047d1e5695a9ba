import type { Invitation } from '@wimpel/domain/team/invitation';
import type { ClubWrite } from '../changes/runClubWrite';
import { listClubSettings } from '../settings/settingQueries';
import { saveSettings } from '../settings/writeSettings';

/** Invalidates the club's invitations that match `predicate` and erases their codes and e-mail addresses. */
export async function archiveInvitations(
  write: ClubWrite,
  predicate: (invitation: Invitation) => boolean,
): Promise<void> {
  const invitations = await listClubSettings(write, 'invitation');
  await saveSettings(
    write,
    invitations.filter(predicate).map((invitation) => ({ ...invitation, isArchived: true, code: null, email: null })),
  );
}
