import { randomUUID } from 'node:crypto';
import { CLUB_DEFAULTS } from '@wimpel/domain/accounts/accountSettings';
import type { RegisterRequest } from '@wimpel/domain/accounts/authSchemas';
import { LIMITS } from '@wimpel/domain/common/limits';
import { runClubWrite } from '../changes/runClubWrite';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { findHeldClubId } from '../nodes/findHeldClubId';
import { saveSettings } from '../settings/writeSettings';
import { hashPassword } from './passwords';
import { saveCredential } from './saveCredential';
import type { UserKey } from './signIn';

function getDefaultDisplayName(email: string): string {
  const localPart = email.slice(0, email.indexOf('@'));
  return localPart.length <= LIMITS.nameLength ? localPart : 'Admin';
}

/** Creates a club and its first user, who is admin of the whole club. */
export async function registerClub(context: ServerContext, request: RegisterRequest): Promise<UserKey> {
  const { email, password, clubName, displayName = getDefaultDisplayName(email) } = request;
  const clubId = randomUUID();
  const userId = randomUUID();
  const passwordHash = await hashPassword(password);
  const clubWide = { festivalId: null, isArchived: false };

  await runClubWrite(context, { clubId }, async (write) => {
    if (context.nodeKind === 'onSite' && (await findHeldClubId(write.db))) {
      throw new HttpError('nodeHasClub', 'this on-site node already holds a club');
    }
    await saveCredential(write, userId, { email, passwordHash });
    await saveSettings(write, [
      { ...clubWide, ...CLUB_DEFAULTS, type: 'club', id: clubId, name: clubName },
      { ...clubWide, type: 'user', id: userId, displayName },
      { ...clubWide, type: 'roleGrant', id: randomUUID(), userId, role: 'admin' },
    ]);
  });
  return { clubId, userId };
}
