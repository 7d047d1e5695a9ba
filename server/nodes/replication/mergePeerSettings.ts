import { canWriteSetting } from '@wimpel/domain/nodes/cloudOnlySettings';
import type { Setting, SettingOf } from '@wimpel/domain/settings/setting';
import { isNewerVersion } from '@wimpel/domain/settings/settingVersion';
import { partition } from 'es-toolkit';
import { findCredential } from '../../accounts/accountQueries';
import type { ClubWrite } from '../../changes/runClubWrite';
import { findSetting } from '../../settings/settingQueries';
import { mergeVersionedSettings } from '../../settings/writeSettings';

/** A hash names its own cost. Without a bound, one sign-in could exhaust the cloud's memory. */
const BOUNDED_HASH_PATTERN = /^\$argon2id\$v=19\$m=\d{1,5}(,[tp]=\d){2}\$/;

function isAllowedFromOnSite(setting: Setting, clubId: string): boolean {
  if (setting.type === 'club') return setting.id === clubId;
  if (setting.type === 'credential')
    return setting.passwordHash === null || BOUNDED_HASH_PATTERN.test(setting.passwordHash);
  return canWriteSetting('onSite', setting.type);
}

/** Whoever holds an address in the cloud keeps it. The other account stays without one, and replication goes on. */
async function assignEmail(write: ClubWrite, credential: SettingOf<'credential'>): Promise<void> {
  const { db, clubId, context } = write;
  const { id, email } = credential;
  const stored = await findSetting(write, 'credential', id);
  if (email === null || !stored || stored.email !== null || isNewerVersion(stored, credential)) return;

  if (context.nodeKind === 'onSite') {
    await db
      .updateTable('credentials')
      .set({ email: null })
      .where('clubId', '=', clubId)
      .where('email', '=', email)
      .execute();
  }
  if (await findCredential(db, email)) {
    context.log.warn({ clubId, userId: id }, 'replicated email belongs to another account');
    return;
  }
  await db.updateTable('credentials').set({ email }).where('clubId', '=', clubId).where('id', '=', id).execute();
}

/** Merges the other node's settings. E-mail addresses are unique across clubs, so they are assigned one by one. */
export async function mergePeerSettings(write: ClubWrite, settings: Setting[]): Promise<void> {
  const { clubId, context } = write;
  const [allowed, ignored] = partition(
    settings,
    (setting) => context.nodeKind === 'onSite' || isAllowedFromOnSite(setting, clubId),
  );
  for (const { type, id } of ignored) context.log.warn({ clubId, type, id }, 'ignored a setting from an on-site node');

  await mergeVersionedSettings(
    write,
    allowed.map((setting) => (setting.type === 'credential' ? { ...setting, email: null } : setting)),
  );
  for (const setting of allowed) {
    if (setting.type === 'credential') await assignEmail(write, setting);
  }
}
