import { randomUUID } from 'node:crypto';
import type { ClubWrite } from '../changes/runClubWrite';
import { saveSetting } from '../settings/writeSettings';

/** Signs the user out on every device. */
export async function revokeTokens(write: ClubWrite, userId: string): Promise<void> {
  await saveSetting(write, { type: 'tokenRevocation', id: randomUUID(), festivalId: null, isArchived: false, userId });
}
