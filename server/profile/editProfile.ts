import type { TokenPair } from '@wimpel/domain/accounts/authSchemas';
import type { CredentialRequest, PasswordChangeRequest } from '@wimpel/domain/accounts/profileSchemas';
import type { AuthenticatedUser } from '../accounts/authentication';
import { confirmPassword, confirmPasswordIfSet } from '../accounts/confirmPassword';
import { hashPassword } from '../accounts/passwords';
import { revokeTokens } from '../accounts/revokeTokens';
import { saveCredential } from '../accounts/saveCredential';
import { issueTokens } from '../accounts/signIn';
import { runClubWrite } from '../changes/runClubWrite';
import type { ServerContext } from '../context';
import { getSetting } from '../settings/settingQueries';
import { saveSetting } from '../settings/writeSettings';

export async function renameUser(context: ServerContext, user: AuthenticatedUser, displayName: string): Promise<void> {
  await runClubWrite(context, user, async (write) => {
    await saveSetting(write, { ...(await getSetting(write, 'user', user.userId)), displayName });
  });
}

/** Gives a volunteer an e-mail address and password. It never replaces a password with a different one. */
export async function setCredential(
  context: ServerContext,
  user: AuthenticatedUser,
  { email, password }: CredentialRequest,
): Promise<void> {
  await confirmPasswordIfSet(user, password);
  const passwordHash = await hashPassword(password);
  await runClubWrite(context, user, async (write) => {
    // Throws if the account was deleted while the password was being hashed.
    await getSetting(write, 'user', user.userId);
    await saveCredential(write, user.userId, { email, passwordHash });
  });
}

/** Ends all of the user's sign-ins and returns new tokens for the calling device. */
export async function changePassword(
  context: ServerContext,
  user: AuthenticatedUser,
  { password, newPassword }: PasswordChangeRequest,
): Promise<TokenPair> {
  await confirmPassword(user, password);
  const passwordHash = await hashPassword(newPassword);
  await runClubWrite(context, user, async (write) => {
    const { email } = await getSetting(write, 'credential', user.userId);
    await saveCredential(write, user.userId, { email, passwordHash });
    await revokeTokens(write, user.userId);
  });
  return issueTokens(context, user);
}
