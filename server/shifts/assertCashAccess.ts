import { hasPermission } from '@wimpel/domain/accounts/permissions';
import type { Member } from '../accounts/authentication';
import { HttpError } from '../http/HttpError';

/** Throws 403 unless the member is the user `ownerId` or may see everyone's receipts, shifts and history. */
export function assertCashAccess({ userId, roles }: Member, ownerId: string | null): void {
  if (ownerId !== userId && !hasPermission(roles, 'manageCash')) {
    throw new HttpError('forbidden', `userId ${userId} needs permission manageCash to read records of other users`);
  }
}
