import { HttpError } from '../http/HttpError';
import { findSetting } from '../settings/settingQueries';
import type { AuthenticatedUser } from './authentication';
import { verifyPassword } from './passwords';

/** Guards actions that an unattended phone must not allow. Throws 403 if `password` is not the user's. */
export async function confirmPassword(user: AuthenticatedUser, password: string): Promise<void> {
  const credential = await findSetting(user, 'credential', user.userId);
  if (!(await verifyPassword(credential?.passwordHash, password))) {
    throw new HttpError('wrongPassword', 'password is wrong', 'password');
  }
}
