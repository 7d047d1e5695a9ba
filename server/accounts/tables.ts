import type { Generated } from 'kysely';

export interface AccountTables {
  resetCodes: { emailHash: string; codeHash: string; expiresAt: string; attemptCount: number };
  passwordAttempts: {
    clubId: string;
    userId: string;
    attemptCount: Generated<number>;
    firstAttemptAt: Generated<string>;
  };
}
