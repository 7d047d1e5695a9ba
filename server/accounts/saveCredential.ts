import { DatabaseError } from 'pg';
import type { ClubWrite } from '../changes/runClubWrite';
import { HttpError } from '../http/HttpError';
import { saveSetting } from '../settings/writeSettings';

interface CredentialFields {
  email: string | null;
  passwordHash: string | null;
}

/** Throws 409 if another account has the e-mail address. */
export async function saveCredential(
  write: ClubWrite,
  userId: string,
  { email, passwordHash }: CredentialFields,
): Promise<void> {
  try {
    await saveSetting(write, {
      type: 'credential',
      id: userId,
      festivalId: null,
      isArchived: false,
      email,
      passwordHash,
    });
  } catch (error) {
    if (error instanceof DatabaseError && error.constraint === 'credentials_email_key') {
      throw new HttpError('emailTaken', 'email belongs to an existing account', 'email');
    }
    throw error;
  }
}
