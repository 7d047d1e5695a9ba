import { randomInt } from 'node:crypto';
import { forgotRequestSchema, RESET_CODE_LENGTH, type ResetRequest } from '@wimpel/domain/accounts/authSchemas';
import { MINUTE_MS, toTimestamp } from '@wimpel/domain/common/time';
import { runClubWrite } from '../changes/runClubWrite';
import type { ServerContext } from '../context';
import { upsertRows } from '../database/writeRows';
import { HttpError } from '../http/HttpError';
import { defineJob } from '../jobs/defineJob';
import { findCredential } from './accountQueries';
import { hashCode } from './hashCode';
import { hashPassword } from './passwords';
import { createResetMail } from './resetMail';
import { revokeTokens } from './revokeTokens';
import { saveCredential } from './saveCredential';

export const VALIDITY_MINUTES = 30;
const MAX_ATTEMPTS = 5;

function createInvalidCodeError(): HttpError {
  return new HttpError('invalidResetCode', 'code is wrong, used or expired', 'code');
}

/** Stores and returns a reset code, which replaces any earlier one. Returns `null` for an unknown `email`. */
export async function createResetCode(
  { db, clock, secret }: Pick<ServerContext, 'db' | 'clock' | 'secret'>,
  email: string,
): Promise<string | null> {
  if (!(await findCredential(db, email))) return null;
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const expiresAt = toTimestamp(clock.now() + VALIDITY_MINUTES * MINUTE_MS);
  await upsertRows(
    db,
    'resetCodes',
    ['emailHash'],
    [{ emailHash: hashCode(secret, email), codeHash: hashCode(secret, code), expiresAt, attemptCount: 0 }],
  );
  return code;
}

/** The job looks the address up, so the route does the same work for known and unknown addresses. */
export const sendResetCodeJob = defineJob({
  name: 'sendResetCode',
  payloadSchema: forgotRequestSchema,
  maxAttempts: 5,
  async run(context, { email, language }) {
    const code = await createResetCode(context, email);
    if (code) await context.mailer?.send({ to: email, ...createResetMail(code, VALIDITY_MINUTES, language) });
  },
});

/** Counts the attempt outside any transaction, so that a failed one is not rolled back. */
async function checkResetCode({ db, clock, secret }: ServerContext, emailHash: string, code: string): Promise<void> {
  const stored = await db
    .updateTable('resetCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('attemptCount', '<', MAX_ATTEMPTS)
    .where('expiresAt', '>', toTimestamp(clock.now()))
    .returning('codeHash')
    .executeTakeFirst();
  if (stored?.codeHash !== hashCode(secret, code)) throw createInvalidCodeError();
}

/** Sets the password, consumes the code and signs the user out everywhere. */
export async function resetPassword(context: ServerContext, { email, code, password }: ResetRequest): Promise<void> {
  const emailHash = hashCode(context.secret, email);
  await checkResetCode(context, emailHash, code);
  const credential = await findCredential(context.db, email);
  if (!credential) throw createInvalidCodeError();
  const passwordHash = await hashPassword(password);

  await runClubWrite(context, credential, async (write) => {
    const { numDeletedRows } = await write.db
      .deleteFrom('resetCodes')
      .where('emailHash', '=', emailHash)
      .executeTakeFirstOrThrow();
    if (Number(numDeletedRows) === 0) throw createInvalidCodeError();
    await saveCredential(write, credential.userId, { email, passwordHash });
    await revokeTokens(write, credential.userId);
  });
}
