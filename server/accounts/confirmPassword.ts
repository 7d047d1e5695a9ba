import { sql } from 'kysely';
import { HttpError } from '../http/HttpError';
import { findSetting } from '../settings/settingQueries';
import type { AuthenticatedUser } from './authentication';
import { verifyPassword } from './passwords';

const MAX_ATTEMPTS = 10;
const WINDOW_START = sql<string>`now() - interval '15 minutes'`;

/** Counted in the database, so that all routes and server processes share one limit per user. */
async function countAttempt({ db, clubId, userId }: AuthenticatedUser): Promise<number> {
  await db
    .deleteFrom('passwordAttempts')
    .where((builder) => builder.and({ clubId, userId }))
    .where('firstAttemptAt', '<', WINDOW_START)
    .execute();
  const { attemptCount } = await db
    .insertInto('passwordAttempts')
    .values({ clubId, userId })
    .onConflict((conflict) =>
      conflict
        .columns(['clubId', 'userId'])
        .doUpdateSet((builder) => ({ attemptCount: builder('passwordAttempts.attemptCount', '+', 1) })),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  return attemptCount;
}

/**
 * Guards actions that an unattended phone must not allow. Throws 403 if `password` is not the user's or
 * the user has none, and 429 after too many wrong ones. Call it before the transaction of the action.
 */
export async function confirmPassword(user: AuthenticatedUser, password: string): Promise<void> {
  const { db, clubId, userId } = user;
  if ((await countAttempt(user)) > MAX_ATTEMPTS) {
    throw new HttpError('rateLimited', `userId ${userId} exceeded ${MAX_ATTEMPTS} password attempts`);
  }
  const credential = await findSetting(user, 'credential', userId);
  if (!(await verifyPassword(credential?.passwordHash, password))) {
    throw new HttpError('wrongPassword', 'password is wrong', 'password');
  }
  await db
    .deleteFrom('passwordAttempts')
    .where((builder) => builder.and({ clubId, userId }))
    .execute();
}

/** Like `confirmPassword`, but passes a volunteer without a password, whose sign-in is the only proof there is. */
export async function confirmPasswordIfSet(user: AuthenticatedUser, password: string | null): Promise<void> {
  const credential = await findSetting(user, 'credential', user.userId);
  if (credential?.passwordHash) await confirmPassword(user, password ?? '');
}
