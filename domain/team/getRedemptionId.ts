import { v5 as createNameBasedUuid } from 'uuid';

/**
 * Identifies one use of an invitation, and is the id of the user that it creates. It is a hash, so that
 * members, who see each other's user ids, cannot repeat each other's requests.
 */
export function getRedemptionId(invitationId: string, requestId: string): string {
  return createNameBasedUuid(requestId, invitationId);
}
