import type { Account } from '@wimpel/domain/accounts/authSchemas';

export interface Session {
  /** `null` while nobody is signed in. */
  account: Account | null;
  festivalId: string | null;
  /** The server ended the last session, rather than the user. */
  wasRevoked: boolean;
}
