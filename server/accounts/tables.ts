export interface AccountTables {
  resetCodes: { emailHash: string; codeHash: string; expiresAt: string; attemptCount: number };
}
