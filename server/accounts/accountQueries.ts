import type { GrantScope } from '@wimpel/domain/accounts/permissions';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from '../database/isAnyOf';
import { PREPARED } from '../database/preparedStatements';
import type { ClubScope, Database } from '../database/tables';

export interface UserAccess {
  userId: string;
  /** Revoked grants included. */
  grants: GrantScope[];
  revocationCount: number;
  isArchived: boolean;
  /** The club's. It is read here to save each request a statement. */
  settingsRevision: string;
}

export interface StoredCredential {
  clubId: string;
  userId: string;
  passwordHash: string | null;
}

async function selectUserAccess({ db, clubId }: ClubScope, condition: RawBuilder<unknown>): Promise<UserAccess[]> {
  const { rows } = await sql<UserAccess>`${PREPARED}
    select id as user_id, is_archived,
      (select coalesce(json_agg(json_build_object('festivalId', festival_id, 'role', role, 'isArchived', is_archived)), '[]')
        from role_grants where club_id = users.club_id and user_id = users.id) as grants,
      (select count(*) from token_revocations where club_id = users.club_id and user_id = users.id) as revocation_count,
      (select settings_revision from club_versions where club_id = users.club_id)
    from users where club_id = ${clubId} and ${condition}`.execute(db);
  return rows;
}

export function listUserAccess(scope: ClubScope, userIds: string[]): Promise<UserAccess[]> {
  return selectUserAccess(scope, isAnyOf('id', userIds));
}

export async function findUserAccess(scope: ClubScope, userId: string): Promise<UserAccess | undefined> {
  const [access] = await selectUserAccess(scope, sql`id = ${userId}`);
  return access;
}

export function findCredential(db: Database, email: string): Promise<StoredCredential | undefined> {
  return db
    .selectFrom('credentials')
    .select(['clubId', 'id as userId', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}
