import type { LoginRequest, TokenPair } from '@wimpel/domain/accounts/authSchemas';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { findCredential, findUserAccess } from './accountQueries';
import { verifyPassword } from './passwords';
import { signTokenPair } from './tokens';

export interface UserKey {
  clubId: string;
  userId: string;
}

/** Issues tokens to a user whose identity the caller has verified. */
export async function issueTokens(context: ServerContext, { clubId, userId }: UserKey): Promise<TokenPair> {
  const access = await findUserAccess({ db: context.db, clubId }, userId);
  if (!access || access.isArchived) throw new HttpError('unauthorized', `userId ${userId} does not exist`);
  return signTokenPair(context, { clubId, userId, revocationCount: access.revocationCount });
}

export async function signIn(context: ServerContext, { email, password }: LoginRequest): Promise<TokenPair> {
  const credential = await findCredential(context.db, email);
  const isPasswordValid = await verifyPassword(credential?.passwordHash, password);
  if (!credential || !isPasswordValid) throw new HttpError('invalidCredentials', 'email or password is wrong');
  return issueTokens(context, credential);
}
